import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type Contact, isSynced } from '@/helpers/contacts/contact';
import { formatContactSubtitle, formatContactTitle } from '@/helpers/contacts/contactText';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { useEvent } from '@/providers/contexts';

import { ContactAvatar } from './ContactAvatar';
import { RatingPill } from './Rating';
import { SyncPill } from './SyncPill';
import { ListRow } from '../ui/ListRow';

const MIN_WIDTH_FOR_TRAILING_PILLS = 360;

interface ContactRowProps {
  contact: Contact;
  onPress: () => void;
  /** Shown below the job role and company. */
  children: ReactNode;
}

export function ContactRow({ contact, onPress, children }: ContactRowProps): ReactNode {
  const event = useEvent();
  const { width } = useWindowDimensions();
  const isNarrow = useIsLargeText() || width < MIN_WIDTH_FOR_TRAILING_PILLS;
  const { leadRating } = contact;
  const pills = (leadRating || !isSynced(contact)) && (
    <View className={isNarrow ? 'mt-1 flex-row flex-wrap gap-1' : 'items-end gap-1'}>
      {!isSynced(contact) && <SyncPill contact={contact} />}
      {leadRating && <RatingPill rating={leadRating} />}
    </View>
  );

  return (
    <ListRow
      title={formatContactTitle(contact)}
      subtitle={formatContactSubtitle(contact, event)}
      leading={<ContactAvatar contact={contact} />}
      trailing={pills && !isNarrow ? pills : undefined}
      onPress={onPress}
    >
      {children}
      {isNarrow && pills}
    </ListRow>
  );
}
