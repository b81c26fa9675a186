import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Speaker } from '@/types/api';

import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

export function SpeakerRow({ speaker }: { speaker: Speaker }): ReactNode {
  return (
    <ListRow
      title={speaker.name}
      subtitle={speaker.title}
      leading={<Avatar name={speaker.name} imageUrl={speaker.photoUrl} />}
      onPress={() => router.push(`/speakers/${speaker.id}`)}
    />
  );
}
