import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createItemEntry } from '@/helpers/calendar/calendarEntries';
import { getLengthMinutes, isMeeting, type Meeting } from '@/helpers/meetings/slots';
import { formatRoleAndCompany } from '@/helpers/registration/jobRoleText';
import { hasEnded } from '@/helpers/time/timeRange';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useSlots } from '@/hooks/meetings/useSlots';
import { useScheduleItems } from '@/hooks/schedule/useScheduleItems';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { CancelMeetingSheet } from './CancelMeetingSheet';
import { ExhibitorCard } from './ExhibitorCard';
import { MeetingPill } from './MeetingPill';
import { MeetingTimeRow } from './MeetingTimeRow';
import { ShareCalendarButton } from '../calendar/ShareCalendarButton';
import { ClashBanner } from '../schedule/ClashBanner';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { OfflineBanner } from '../ui/LastUpdated';
import { ListRow } from '../ui/ListRow';
import { MissingItem } from '../ui/MissingItem';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { Section } from '../ui/Section';

export function MeetingDetailScreen(): ReactNode {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const navigation = useNavigation();
  const event = useEvent();
  const now = useNow();
  const ownExhibitorId = useOwnExhibitorId();
  const { data: items, loadState } = useScheduleItems();
  const [isConfirming, setIsConfirming] = useState(false);
  const meeting = items.filter(isMeeting).find(({ id }) => id === slotId);

  function closeScreen(): void {
    if (navigation.isFocused()) router.back();
  }

  if (!meeting)
    return (
      <MissingItem
        loadState={loadState}
        title={t('meetings.missingTitle')}
        message={t('meetings.missingMessage')}
      />
    );

  return (
    <ScrollFrame
      headerPanel={
        <>
          <View className="flex-row">
            <MeetingPill />
          </View>
          <AppText role="heading" variant="title">
            {meeting.title}
          </AppText>
        </>
      }
      footer={
        !hasEnded(meeting, now) && (
          <Button
            variant="tonal"
            icon="cancel"
            label={t('meetings.cancel.action')}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <ScreenHeader
        background="card"
        trailing={<ShareCalendarButton baseName={meeting.title} entries={[createItemEntry(meeting)]} />}
      />
      <OfflineBanner loadState={loadState} />
      <RowGroup>
        <MeetingTimeRow
          timeRange={meeting}
          detail={t('meetings.minutes', { count: getLengthMinutes(meeting) })}
        />
        <ListRow leading={<IconTile icon="location" />} title={meeting.location} subtitle={event.venueName} />
      </RowGroup>
      <ClashBanner timeRange={meeting} ownKeys={[meeting.id]} />
      {meeting.exhibitorId === ownExhibitorId ? (
        <AttendeeSection meeting={meeting} />
      ) : (
        <ExhibitorSection meeting={meeting} />
      )}
      {isConfirming && (
        <CancelMeetingSheet
          meeting={meeting}
          onClose={() => setIsConfirming(false)}
          onCancelled={closeScreen}
        />
      )}
    </ScrollFrame>
  );
}

function ExhibitorSection({ meeting }: { meeting: Meeting }): ReactNode {
  const exhibitor = useContent('exhibitors').data.find(({ id }) => id === meeting.exhibitorId);
  if (!exhibitor) return null;
  return (
    <Section title={t('meetings.exhibitor')}>
      <ExhibitorCard exhibitor={exhibitor} onPress={() => router.push(`/exhibitors/${exhibitor.id}`)} />
    </Section>
  );
}

function AttendeeSection({ meeting }: { meeting: Meeting }): ReactNode {
  const attendee = useSlots(meeting.exhibitorId).data.find(({ id }) => id === meeting.id)?.attendee;
  if (!attendee) return null;
  return (
    <Section title={t('meetings.attendee')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={attendee.name} />}
          title={attendee.name}
          subtitle={formatRoleAndCompany(attendee)}
        />
      </RowGroup>
    </Section>
  );
}
