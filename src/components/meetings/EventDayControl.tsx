import type { ReactNode } from 'react';

import { listEventDates } from '@/helpers/events/eventDates';
import { formatShortDate } from '@/helpers/time/formatTime';
import { useEvent } from '@/providers/contexts';

import type { ChoiceProps } from '../ui/option';
import { SegmentedControl } from '../ui/SegmentedControl';

export function EventDayControl(props: Omit<ChoiceProps<string>, 'options'>): ReactNode {
  const options = listEventDates(useEvent()).map((date) => ({ value: date, label: formatShortDate(date) }));
  return <SegmentedControl options={options} {...props} />;
}
