import { useStore } from 'zustand';

import { getSessionPrompt, type SessionPrompt } from '@/helpers/kiosk/doorSessions';
import { useEvent, useUserScope } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { useContent } from '../content/useContent';
import { useNow } from '../device/useDeviceState';

interface KioskDoor {
  /** The session for which scans record attendance. Null at the main entrance, and once it is cancelled. */
  session: Session | null;
  /** The question that staff have not answered yet. */
  prompt: SessionPrompt | null;
  selectSession: (session: Session | null) => void;
}

export function useKioskDoor(): KioskDoor {
  const event = useEvent();
  const now = useNow();
  const { doorStore } = useUserScope();
  const { selectedSession, answeredPromptKey } = useStore(doorStore);
  const { data: sessions } = useContent('sessions');
  const session = selectedSession?.eventId === event.id ? getCurrentVersion(selectedSession, sessions) : null;
  const prompt = session ? getSessionPrompt(event, session, now) : null;

  return {
    session: session?.status === 'scheduled' ? session : null,
    prompt: prompt?.key === answeredPromptKey ? null : prompt,
    selectSession: (selection) =>
      doorStore.setState({
        selectedSession: selection,
        answeredPromptKey: (selection && getSessionPrompt(event, selection, now)?.key) ?? null,
      }),
  };
}

/** A deleted session counts as cancelled, so that staff are asked for another. */
function getCurrentVersion(session: Session, sessions: Session[]): Session {
  return sessions.find(({ id }) => id === session.id) ?? { ...session, status: 'cancelled' };
}
