import { t } from '@/i18n';
import type { Event, ScheduleItem } from '@/types/api';

import type { ScheduleChange } from './scheduleChanges';
import { joinDetails } from '../text/joinDetails';
import { getLocalDate } from '../time/eventTime';
import { appendZoneLabel, formatDay, formatTimeRange } from '../time/formatTime';

export interface NoticeText {
  heading: string;
  /** Includes the day, unless every version of the item is today. */
  time: string;
  /** For a move, the former values of the details that changed. */
  previousDetails: string | null;
}

export function formatNotice(change: ScheduleChange, event: Event, now: Date): NoticeText {
  const { item, previousItem } = change;
  const today = getLocalDate(event, now);
  const showsDay = [item, previousItem ?? item].some(
    ({ startsAt }) => getLocalDate(event, startsAt) !== today,
  );

  function listTimeDetails(version: ScheduleItem): string[] {
    const range = appendZoneLabel(formatTimeRange(event, version), event, version.startsAt);
    return [showsDay ? formatDay(event, version.startsAt) : '', range];
  }

  const details = [...listTimeDetails(item), item.location];
  const previousDetails = previousItem ? [...listTimeDetails(previousItem), previousItem.location] : [];
  const replacedDetails = joinDetails(...previousDetails.filter((detail) => !details.includes(detail)));
  return {
    heading: formatHeading(change),
    time: joinDetails(...listTimeDetails(item)),
    previousDetails: replacedDetails ? t('updates.was', { details: replacedDetails }) : null,
  };
}

function formatHeading({ kind, item }: ScheduleChange): string {
  const subject = t(item.sessionId ? 'updates.session' : 'updates.meeting');
  return t(`updates.heading.${kind}`, { subject });
}
