import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/helpers/contacts/contact';
import { formatContactSubtitle, formatContactTitle } from '@/helpers/contacts/contactText';
import { useEvent } from '@/providers/contexts';

import { SyncPill } from './SyncPill';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ProfileHeading } from '../ui/ProfileHeading';

export function ContactHeading({ contact }: { contact: Contact }): ReactNode {
  const title = formatContactTitle(contact);
  const subtitle = formatContactSubtitle(contact, useEvent());
  const syncPill = <SyncPill contact={contact} />;

  if (contact.person)
    return <ProfileHeading kind="person" name={title} imageUrl={null} subtitle={subtitle} pills={syncPill} />;
  return (
    <View className="items-center gap-2">
      <IconTile icon="badge" tone="secondary" size="large" />
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {subtitle}
      </AppText>
      {syncPill}
    </View>
  );
}
