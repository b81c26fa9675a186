import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatConnectionsCsv } from '@/helpers/connections/connectionList';
import { useConnections } from '@/hooks/contacts/useContacts';
import { useContactSearch } from '@/hooks/contacts/useContactSearch';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { ContactList } from '../contacts/ContactList';
import { ContactRow } from '../contacts/ContactRow';
import { CsvExportButton } from '../contacts/CsvExportButton';
import { NoMatchingContacts } from '../contacts/NoMatchingContacts';
import { PendingScansLabel } from '../contacts/PendingScansLabel';
import { RowCaption } from '../contacts/RowCaption';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { StatusView } from '../ui/StatusView';

export function ConnectionsScreen(): ReactNode {
  const event = useEvent();
  const { data: contacts, loadState } = useConnections();
  const { query, setQuery, results } = useContactSearch(contacts);
  const hasContacts = contacts.length > 0;

  return (
    <>
      <ScreenHeader
        title={t('connections.title')}
        trailing={
          hasContacts &&
          loadState.status === 'ready' && (
            <CsvExportButton listName="connections" createCsv={() => formatConnectionsCsv(contacts, event)} />
          )
        }
      />
      <ContactList
        contacts={results}
        loadState={loadState}
        header={
          hasContacts && (
            <>
              <SearchField placeholder={t('connections.search')} value={query} onChange={setQuery} />
              <PendingScansLabel contacts={contacts} />
            </>
          )
        }
        renderRow={(contact) => (
          <ContactRow contact={contact} onPress={() => router.push(`/connections/${contact.id}`)}>
            {contact.note !== '' && <RowCaption icon="note" text={contact.note} />}
          </ContactRow>
        )}
        emptyView={
          hasContacts ? (
            <NoMatchingContacts onReset={() => setQuery('')} />
          ) : (
            <StatusView
              icon="people"
              title={t('connections.emptyTitle')}
              message={t('connections.emptyMessage')}
            />
          )
        }
      />
    </>
  );
}
