import type { ReactNode } from 'react';

import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function SessionSpeakers({ speakerIds }: { speakerIds: string[] }): ReactNode {
  const { data: allSpeakers } = useContent('speakers');
  const speakers = speakerIds.flatMap((speakerId) => allSpeakers.find(({ id }) => id === speakerId) ?? []);
  if (speakers.length === 0) return null;
  return (
    <Section title={t('program.speakers')}>
      <RowGroup>
        {speakers.map(({ id, name, title, photoUrl }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={title}
            leading={<Avatar name={name} imageUrl={photoUrl} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
