import { MS_PER_MINUTE } from '@/constants/time';
import type { Session } from '@/types/api';

import { getLocalDate, type TimeZone } from '../time/eventTime';
import { hasEnded, sortByStartTime } from '../time/timeRange';

/** People start to arrive for the next session this long before the current one ends. */
const PROMPT_LEAD_MS = 15 * MS_PER_MINUTE;

export interface SessionPrompt {
  session: Session;
  reason: 'ending' | 'ended' | 'cancelled';
  /** Staff answer each key once. It changes when the session moves or is cancelled, and each day. */
  key: string;
}

/** Returns why the kiosk should ask which session people are entering, or null while that is `session`. */
export function getSessionPrompt(zone: TimeZone, session: Session, now: Date): SessionPrompt | null {
  const key = [session.id, session.status, session.endsAt, getLocalDate(zone, now)].join('/');
  if (session.status === 'cancelled') return { session, reason: 'cancelled', key };
  if (now.getTime() < Date.parse(session.endsAt) - PROMPT_LEAD_MS) return null;
  return { session, reason: hasEnded(session, now) ? 'ended' : 'ending', key };
}

/** Returns the sessions that are not cancelled by start time, with those that have ended last. */
export function listDoorSessions(sessions: Session[], now: Date): Session[] {
  const scheduledSessions = sortByStartTime(sessions.filter(({ status }) => status === 'scheduled'));
  return [
    ...scheduledSessions.filter((session) => !hasEnded(session, now)),
    ...scheduledSessions.filter((session) => hasEnded(session, now)),
  ];
}

/** Considers only the sessions that start today. */
export function findNextSessionInRoom(
  zone: TimeZone,
  sessions: Session[],
  current: Session,
  now: Date,
): Session | undefined {
  return listDoorSessions(sessions, now).find(
    (session) =>
      session.id !== current.id &&
      session.room === current.room &&
      Date.parse(session.startsAt) >= Date.parse(current.startsAt) &&
      getLocalDate(zone, session.startsAt) === getLocalDate(zone, now) &&
      !hasEnded(session, now),
  );
}
