import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { SpeakerRow } from '../speakers/SpeakerRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function SessionSpeakers({ speakerIds }: { speakerIds: string[] }): ReactNode {
  const { data: allSpeakers } = useContent('speakers');
  const speakers = speakerIds.flatMap((speakerId) => allSpeakers.find(({ id }) => id === speakerId) ?? []);
  if (speakers.length === 0) return null;
  return (
    <Section title={t('program.speakers')}>
      <RowGroup>
        {speakers.map((speaker) => (
          <SpeakerRow key={speaker.id} speaker={speaker} />
        ))}
      </RowGroup>
    </Section>
  );
}
