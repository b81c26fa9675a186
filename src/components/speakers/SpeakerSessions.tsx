import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/helpers/text/joinDetails';
import { formatDayHeading } from '@/helpers/time/formatTime';
import { sortByStartTime } from '@/helpers/time/timeRange';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { SessionRow } from '../program/SessionRow';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';

export function SpeakerSessions({ speakerId }: { speakerId: string }): ReactNode {
  const event = useEvent();
  const now = useNow();
  const { data: allSessions, loadState } = useContent('sessions');
  if (loadState.status !== 'ready') return null;

  const sessions = sortByStartTime(allSessions.filter(({ speakerIds }) => speakerIds.includes(speakerId)));
  return (
    <Section title={t('speakers.sessions')}>
      <View className="gap-2">
        {sessions.length === 0 && <Banner icon="calendar" message={t('speakers.noSessions')} />}
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            subtitle={joinDetails(formatDayHeading(event, session.startsAt, now), session.room)}
          />
        ))}
      </View>
    </Section>
  );
}
