import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/helpers/contacts/contact';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';

export function ContactAvatar({ contact: { person } }: { contact: Contact }): ReactNode {
  if (person) return <Avatar name={person.name} />;
  return (
    <View className="size-11 items-center justify-center rounded-full bg-control">
      <Icon name="badge" size={20} color="secondary" />
    </View>
  );
}
