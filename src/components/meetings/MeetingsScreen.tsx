import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { filterByDate, isBookable, type MeetingSlot } from '@/helpers/meetings/slots';
import { joinDetails } from '@/helpers/text/joinDetails';
import { formatZoneLabel } from '@/helpers/time/formatTime';
import { sortByStartTime } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { useHasEventEnded } from '@/hooks/events/useHasEventEnded';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useDateParam } from '@/hooks/meetings/useDateParam';
import { useSlots } from '@/hooks/meetings/useSlots';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { BookedSlotRow } from './BookedSlotRow';
import { EventDayControl } from './EventDayControl';
import { FreeSlotRow } from './FreeSlotRow';
import { StaffOnlyView } from '../leads/StaffOnlyView';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListFrame } from '../ui/ListFrame';
import { RowGroupItem } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/Section';
import { StatusView } from '../ui/StatusView';

export function MeetingsScreen(): ReactNode {
  const exhibitorId = useOwnExhibitorId();
  if (!exhibitorId)
    return <StaffOnlyView screenTitle={t('meetings.title')} message={t('meetings.team.staffOnlyMessage')} />;
  return (
    <>
      <ScreenHeader title={t('meetings.title')} />
      <SlotList exhibitorId={exhibitorId} />
    </>
  );
}

/** One day's bookings for the whole team, then the user's own free slots. */
function SlotList({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const { data: slots, loadState } = useSlots(exhibitorId);
  const [date, setDate] = useDateParam(now);

  const daySlots = sortByStartTime(filterByDate(event, slots, date));
  const bookedSlots = daySlots.filter(({ attendee }) => attendee);
  const freeSlots = daySlots.filter((slot) => isBookable(slot, now));
  const ownFreeSlots = freeSlots.filter(({ isOwnSlot }) => isOwnSlot);
  const teammateSlotCount = freeSlots.length - ownFreeSlots.length;
  const hasEventEnded = useHasEventEnded();

  return (
    <ListFrame
      items={[...bookedSlots, ...ownFreeSlots]}
      loadState={loadState}
      keyExtractor={({ id }) => id}
      header={
        <>
          <EventDayControl value={date} onChange={setDate} />
          {teammateSlotCount > 0 && (
            <Banner icon="people" message={t('meetings.team.teammatesFree', { count: teammateSlotCount })} />
          )}
        </>
      }
      renderItem={({ item: slot }) => (
        // The key stops a recycled row from inheriting another slot's open sheet or request.
        <View key={slot.id}>
          {slot === bookedSlots[0] && <GroupTitle title={t('meetings.team.booked')} firstSlot={slot} />}
          {slot === ownFreeSlots[0] && <GroupTitle title={t('meetings.team.ownFree')} firstSlot={slot} />}
          {slot.attendee ? (
            <BookedSlotRow slot={slot} attendee={slot.attendee} />
          ) : (
            <RowGroupItem isFirst={slot === ownFreeSlots[0]} isLast={slot === ownFreeSlots.at(-1)}>
              <FreeSlotRow slot={slot} />
            </RowGroupItem>
          )}
        </View>
      )}
      emptyView={
        <StatusView
          icon="meeting"
          title={t('meetings.team.emptyTitle')}
          message={t(hasEventEnded ? 'meetings.book.endedMessage' : 'meetings.team.emptyMessage')}
        />
      }
      footer={
        !hasEventEnded && (
          <Button
            icon="add"
            label={t('meetings.publish.title')}
            onPress={() => router.push({ pathname: '/meetings/publish', params: { date } })}
          />
        )
      }
    />
  );
}

function GroupTitle({ title, firstSlot }: { title: string; firstSlot: MeetingSlot }): ReactNode {
  return <SectionTitle title={joinDetails(title, formatZoneLabel(useEvent(), firstSlot.startsAt))} />;
}
