import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createSessionEntry } from '@/helpers/calendar/calendarEntries';
import { useContent } from '@/hooks/content/useContent';
import { useSessionStar } from '@/hooks/schedule/useSessionStar';
import { t } from '@/i18n';
import type { Session } from '@/types/api';
import type { LoadState } from '@/types/loadState';

import { SessionFacts } from './SessionFacts';
import { SessionPills } from './SessionPills';
import { SessionSpeakers } from './SessionSpeakers';
import { ShareCalendarButton } from '../calendar/ShareCalendarButton';
import { AttendanceBanner } from '../cpd/AttendanceBanner';
import { ClashBanner } from '../schedule/ClashBanner';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { OfflineBanner } from '../ui/LastUpdated';
import { MissingItem } from '../ui/MissingItem';
import { Pill } from '../ui/Pill';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { TextSection } from '../ui/TextSection';

export function SessionDetailScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { data: sessions, loadState } = useContent('sessions');
  const session = sessions.find(({ id }) => id === sessionId);
  if (!session)
    return (
      <MissingItem
        loadState={loadState}
        title={t('program.missingTitle')}
        message={t('program.missingMessage')}
      />
    );
  return <SessionDetail session={session} loadState={loadState} />;
}

function SessionDetail({ session, loadState }: { session: Session; loadState: LoadState }): ReactNode {
  const { isStarred, toggleStar } = useSessionStar(session);
  const isCancelled = session.status === 'cancelled';

  return (
    <ScrollFrame
      headerPanel={
        <>
          <View className="flex-row flex-wrap gap-1.5">
            <SessionPills session={session} />
            {session.cpdCategory && !isCancelled && (
              <Pill label={t(`program.cpdCategory.${session.cpdCategory}`)} />
            )}
          </View>
          <AppText role="heading" variant="title">
            {session.title}
          </AppText>
        </>
      }
      footer={
        (isStarred || !isCancelled) && (
          <Button
            variant={isStarred ? 'tonal' : 'filled'}
            icon={isStarred ? 'starFilled' : 'star'}
            label={t(isStarred ? 'program.remove' : 'program.add')}
            onPress={toggleStar}
          />
        )
      }
    >
      <ScreenHeader
        background="card"
        trailing={<ShareCalendarButton baseName={session.title} entries={[createSessionEntry(session)]} />}
      />
      <OfflineBanner loadState={loadState} />
      {isCancelled && <Banner icon="cancel" tone="danger" message={t('program.cancelledNotice')} />}
      <SessionFacts session={session} />
      {!isCancelled && <AttendanceBanner session={session} />}
      {!isCancelled && <ClashBanner timeRange={session} ownKeys={[session.id]} />}
      <TextSection title={t('program.about')} text={session.description} />
      <SessionSpeakers speakerIds={session.speakerIds} />
    </ScrollFrame>
  );
}
