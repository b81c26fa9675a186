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
  const { sessionId, answeredPromptKey } = useStore(doorStore);
  const session = useContent('sessions').data.find(({ id }) => id === sessionId);
  const prompt = session ? getSessionPrompt(event, session, now) : null;

  return {
    session: session?.status === 'scheduled' ? session : null,
    prompt: prompt?.key === answeredPromptKey ? null : prompt,
    selectSession: (selection) =>
      doorStore.setState({
        sessionId: selection?.id ?? null,
        answeredPromptKey: (selection && getSessionPrompt(event, selection, now)?.key) ?? null,
      }),
  };
}
