import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type BookableTime, filterByDate, groupByDayPart, listBookableTimes } from '@/helpers/meetings/slots';
import { formatDayHeading, formatTimeRange } from '@/helpers/time/formatTime';
import { useNow } from '@/hooks/device/useDeviceState';
import { useHasEventEnded } from '@/hooks/events/useHasEventEnded';
import { useDateParam } from '@/hooks/meetings/useDateParam';
import { useSlots } from '@/hooks/meetings/useSlots';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Exhibitor, Registration } from '@/types/api';

import { BookingSheet } from './BookingSheet';
import { EventDayControl } from './EventDayControl';
import { ExhibitorCard } from './ExhibitorCard';
import { TimeGrid } from './TimeGrid';
import { IconTile } from '../ui/IconTile';
import { ListFrame } from '../ui/ListFrame';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { StatusView } from '../ui/StatusView';

interface TimePickerProps {
  exhibitor: Exhibitor;
  registration: Registration;
}

export function TimePicker({ exhibitor, registration }: TimePickerProps): ReactNode {
  const event = useEvent();
  const now = useNow();
  const { data: slots, loadState } = useSlots(exhibitor.id);
  const times = listBookableTimes(slots, now);
  const [date, setDate] = useDateParam(times[0]?.startsAt ?? now);
  const [selectedTime, setSelectedTime] = useState<BookableTime | null>(null);

  return (
    <>
      <ListFrame
        items={groupByDayPart(event, filterByDate(event, times, date))}
        loadState={loadState}
        keyExtractor={({ dayPart }) => dayPart}
        header={
          <>
            <ExhibitorCard exhibitor={exhibitor} />
            <OwnMeetings exhibitorId={exhibitor.id} />
            {times.length > 0 && <EventDayControl value={date} onChange={setDate} />}
          </>
        }
        renderItem={({ item }) => <TimeGrid group={item} onSelect={setSelectedTime} />}
        emptyView={<NoTimes exhibitor={exhibitor} hasTimesOnOtherDays={times.length > 0} />}
      />
      {selectedTime && (
        <BookingSheet
          exhibitor={exhibitor}
          registration={registration}
          time={selectedTime}
          onClose={() => setSelectedTime(null)}
        />
      )}
    </>
  );
}

function OwnMeetings({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const items = useScheduleItems().data.filter((item) => item.exhibitorId === exhibitorId);
  if (items.length === 0) return null;
  return (
    <Section title={t('meetings.book.ownMeetings', { count: items.length })}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<IconTile icon="checkCircle" tone="success" />}
            title={formatTimeRange(event, item)}
            subtitle={formatDayHeading(event, item.startsAt, now)}
            onPress={() => router.push(`/meetings/${item.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface NoTimesProps {
  exhibitor: Exhibitor;
  hasTimesOnOtherDays: boolean;
}

function NoTimes({ exhibitor, hasTimesOnOtherDays }: NoTimesProps): ReactNode {
  const hasEventEnded = useHasEventEnded();
  if (hasEventEnded)
    return (
      <StatusView
        icon="history"
        title={t('registration.endedTitle')}
        message={t('meetings.book.endedMessage')}
      />
    );
  if (hasTimesOnOtherDays)
    return (
      <StatusView
        icon="calendar"
        title={t('meetings.book.emptyDayTitle')}
        message={t('meetings.book.emptyDayMessage')}
      />
    );
  return (
    <StatusView
      icon="meeting"
      title={t('meetings.book.emptyTitle')}
      message={t('meetings.book.emptyMessage', { name: exhibitor.name })}
    />
  );
}
