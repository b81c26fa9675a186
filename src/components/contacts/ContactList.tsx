import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/helpers/contacts/contact';
import { getLocalDate } from '@/helpers/time/eventTime';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { LoadState } from '@/types/loadState';

import { DayHeading } from '../program/DayHeading';
import { Button } from '../ui/Button';
import { ListFrame } from '../ui/ListFrame';
import { LoadBoundary } from '../ui/LoadBoundary';
import { RowGroupItem } from '../ui/RowGroup';

interface ContactListProps {
  contacts: Contact[];
  loadState: LoadState;
  header: ReactNode;
  emptyView: ReactNode;
  renderRow: (contact: Contact) => ReactNode;
}

/** Contacts grouped by day, above the button that opens the scanner. */
export function ContactList({
  contacts,
  loadState,
  header,
  emptyView,
  renderRow,
}: ContactListProps): ReactNode {
  const event = useEvent();

  function getDateAt(index: number): string | undefined {
    const contact = contacts[index];
    return contact && getLocalDate(event, contact.createdAt);
  }

  return (
    <ListFrame
      items={contacts}
      loadState={loadState}
      header={header}
      emptyView={emptyView}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const isLast = getDateAt(index) !== getDateAt(index + 1);
        return (
          <View className={isLast ? 'pb-2' : 'pb-0'}>
            <DayHeading instant={item.createdAt} previousInstant={contacts[index - 1]?.createdAt} />
            <RowGroupItem isFirst={getDateAt(index) !== getDateAt(index - 1)} isLast={isLast}>
              {renderRow(item)}
            </RowGroupItem>
          </View>
        );
      }}
      footer={<Button icon="scan" label={t('connections.scan')} onPress={() => router.push('/scan')} />}
    >
      {/* Shows the loading or error state while only pending scans are listed. */}
      {contacts.length > 0 && <LoadBoundary loadState={loadState}>{null}</LoadBoundary>}
    </ListFrame>
  );
}
