import { t } from '@/i18n';
import type { Event, ScheduleItem } from '@/types/api';

import type { ScheduleChange } from './scheduleChanges';
import { joinDetails } from '../text/joinDetails';
import { getLocalDate } from '../time/eventTime';
import { formatDay, formatTimeRange, formatZoneLabel } from '../time/formatTime';

export interface NoticeText {
  heading: string;
  /** The item's time and location. */
  details: string;
  /** For a move, the former values of the details that changed. */
  previousDetails: string | null;
}

export function formatNotice(change: ScheduleChange, event: Event, now: Date): NoticeText {
  const { item, previousItem } = change;
  const today = getLocalDate(event, now);
  const showsDay = [item, previousItem ?? item].some(
    ({ startsAt }) => getLocalDate(event, startsAt) !== today,
  );

  function listDetails(version: ScheduleItem): string[] {
    const time = [formatTimeRange(event, version), formatZoneLabel(event, version.startsAt)];
    return [
      showsDay ? formatDay(event, version.startsAt) : '',
      time.filter(Boolean).join(' '),
      version.location,
    ];
  }

  const details = listDetails(item);
  const replacedDetails =
    previousItem && joinDetails(...listDetails(previousItem).filter((detail) => !details.includes(detail)));
  return {
    heading: formatHeading(change),
    details: previousItem ? t('updates.now', { details: joinDetails(...details) }) : joinDetails(...details),
    previousDetails: replacedDetails ? t('updates.was', { details: replacedDetails }) : null,
  };
}

function formatHeading({ kind, item }: ScheduleChange): string {
  const subject = t(item.sessionId ? 'updates.session' : 'updates.meeting');
  return t(`updates.heading.${kind}`, { subject });
}
