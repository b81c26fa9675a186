import { t } from '@/i18n';
import type { ScheduleItem, Session } from '@/types/api';

import { isMeeting } from '../meetings/slots';
import { getItemKey } from '../schedule/scheduleItems';
import type { TimeRange } from '../time/timeRange';

export interface CalendarEntry extends TimeRange {
  /** The id of the session or meeting slot. */
  id: string;
  title: string;
  /** Room or booth. */
  location: string;
  status: Session['status'];
}

export function createSessionEntry(session: Session): CalendarEntry {
  return { ...session, location: session.room };
}

export function createItemEntry(item: ScheduleItem): CalendarEntry {
  const title = isMeeting(item) ? t('calendar.meetingTitle', { name: item.title }) : item.title;
  return { ...item, id: getItemKey(item), title };
}
