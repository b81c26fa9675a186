import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { SpeakerSessions } from './SpeakerSessions';
import { OfflineBanner } from '../ui/LastUpdated';
import { MissingItem } from '../ui/MissingItem';
import { Pill } from '../ui/Pill';
import { ProfileHeading } from '../ui/ProfileHeading';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { TextSection } from '../ui/TextSection';

export function SpeakerDetailScreen(): ReactNode {
  const { speakerId } = useLocalSearchParams<{ speakerId: string }>();
  const { data: speakers, loadState } = useContent('speakers');
  const speaker = speakers.find(({ id }) => id === speakerId);
  if (!speaker)
    return (
      <MissingItem
        loadState={loadState}
        title={t('speakers.missingTitle')}
        message={t('speakers.missingMessage')}
      />
    );

  return (
    <ScrollFrame
      headerPanel={
        <ProfileHeading
          kind="person"
          name={speaker.name}
          imageUrl={speaker.photoUrl}
          subtitle={speaker.title}
          pills={speaker.expertise.map((topic) => (
            <Pill key={topic} tone="primary" label={topic} />
          ))}
        />
      }
    >
      <ScreenHeader background="card" />
      <OfflineBanner loadState={loadState} />
      <TextSection title={t('speakers.about')} text={speaker.bio} />
      <SpeakerSessions speakerId={speaker.id} />
    </ScrollFrame>
  );
}
