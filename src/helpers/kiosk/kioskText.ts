import { MS_PER_MINUTE } from '@/constants/time';
import { t } from '@/i18n';
import type { Session } from '@/types/api';
import type { LoadState } from '@/types/loadState';

import type { KioskScan } from './admissions';
import type { Roster } from './roster';
import type { Verdict } from './verdict';
import { isShortCode } from '../scanner/shortCode';
import { joinDetails } from '../text/joinDetails';
import { getLocalDate, type TimeZone } from '../time/eventTime';
import { formatRelativeToDay, formatShortDate, formatTimeRange } from '../time/formatTime';

const MINUTES_PER_HOUR = 60;

/** `Fri 19 · 10:00 – 11:00 am · Theatre A`; the date appears only when it is not today. */
export function formatSessionDetails(zone: TimeZone, session: Session, now: Date): string {
  const date = getLocalDate(zone, session.startsAt);
  return joinDetails(
    date !== getLocalDate(zone, now) && formatShortDate(date),
    formatTimeRange(zone, session),
    session.room,
  );
}

export function formatVerdictAnnouncement(verdict: Verdict): string {
  if (verdict.status !== 'checkedIn') return t(`kiosk.verdict.${verdict.status}.title`);
  return t(verdict.isRepeat ? 'kiosk.repeatAnnouncement' : 'kiosk.announcement', {
    name: verdict.attendee.name,
  });
}

export function formatRosterStatus(zone: TimeZone, { status, updatedAt }: LoadState, now: Date): string {
  if (status !== 'ready') return t(status === 'loading' ? 'kiosk.rosterLoading' : 'kiosk.rosterMissing');
  const minutes = Math.floor((now.getTime() - updatedAt) / MS_PER_MINUTE);
  if (minutes < 1) return t('kiosk.rosterJustUpdated');
  if (minutes < MINUTES_PER_HOUR) return t('kiosk.rosterUpdatedAgo', { minutes });
  return t('kiosk.rosterUpdatedAt', { time: formatRelativeToDay(zone, updatedAt, now) });
}

/** A queued scan holds no name, because the queue outlives sign-out and the roster must not. */
export function formatScannedAttendee(
  { entriesById }: Roster,
  { registrationId = '', badgeIdentifier = '' }: KioskScan,
): string {
  if (isShortCode(badgeIdentifier)) return t('badge.code', { code: badgeIdentifier });
  return entriesById.get(registrationId)?.name || t('kiosk.rejected.unknownAttendee');
}
