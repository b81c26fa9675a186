import { type ReactNode, useState } from 'react';

import type { Contact } from '@/helpers/contacts/contact';
import { formatLeadsCsv } from '@/helpers/leads/formatLeadsCsv';
import { LEAD_RATINGS, matchesRating, type RatingFilter } from '@/helpers/leads/leadList';
import { formatFullName } from '@/helpers/text/names';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useLeads } from '@/hooks/contacts/useContacts';
import { useContactSearch } from '@/hooks/contacts/useContactSearch';
import { useLeadsRefetchOnFocus } from '@/hooks/leads/useLeadsRefetchOnFocus';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { LeadRow } from './LeadRow';
import { LeadSummary } from './LeadSummary';
import { StaffOnlyView } from './StaffOnlyView';
import { ContactList } from '../contacts/ContactList';
import { CsvExportButton } from '../contacts/CsvExportButton';
import { NoMatchingContacts } from '../contacts/NoMatchingContacts';
import { PendingScansLabel } from '../contacts/PendingScansLabel';
import { ChipGroup } from '../ui/ChipGroup';
import type { Option } from '../ui/option';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchField } from '../ui/SearchField';
import { StatusView } from '../ui/StatusView';

const FILTER_OPTIONS: Option<RatingFilter>[] = [
  { value: 'all', label: t('common.all') },
  ...LEAD_RATINGS.map((rating) => ({ value: rating, label: t(`leads.ratings.${rating}`) })),
  { value: 'unrated', label: t('leads.unrated') },
];

export function LeadsScreen(): ReactNode {
  const exhibitorId = useOwnExhibitorId();
  return exhibitorId ? (
    <TeamLeads exhibitorId={exhibitorId} />
  ) : (
    <StaffOnlyView screenTitle={t('leads.title')} message={t('leads.staffOnlyMessage')} />
  );
}

function TeamLeads({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const { data: contacts, loadState } = useLeads(exhibitorId);
  const { query, setQuery, results } = useContactSearch(contacts);
  const [ratingFilter, setRatingFilter] = useState<RatingFilter>('all');
  const hasLeads = contacts.length > 0;
  const isComplete = loadState.status === 'ready';
  useLeadsRefetchOnFocus(exhibitorId);

  function resetFilters(): void {
    setQuery('');
    setRatingFilter('all');
  }

  return (
    <>
      <ScreenHeader
        title={t('leads.title')}
        trailing={hasLeads && isComplete && <LeadsExportButton contacts={contacts} />}
      />
      <ContactList
        contacts={results.filter((contact) => matchesRating(contact, ratingFilter))}
        loadState={loadState}
        header={
          hasLeads && (
            <>
              {isComplete && <LeadSummary contacts={contacts} />}
              <SearchField placeholder={t('connections.search')} value={query} onChange={setQuery} />
              <ChipGroup options={FILTER_OPTIONS} value={ratingFilter} onChange={setRatingFilter} />
              <PendingScansLabel contacts={contacts} />
            </>
          )
        }
        renderRow={(contact) => <LeadRow contact={contact} />}
        emptyView={
          hasLeads ? (
            <NoMatchingContacts onReset={resetFilters} />
          ) : (
            <StatusView icon="hot" title={t('leads.emptyTitle')} message={t('leads.emptyMessage')} />
          )
        }
      />
    </>
  );
}

function LeadsExportButton({ contacts }: { contacts: Contact[] }): ReactNode {
  const event = useEvent();
  const user = useCurrentUser();
  const { data: registration } = useActiveRegistration();
  const userLabel = registration ? formatFullName(registration) : (user?.email ?? '');
  return <CsvExportButton listName="leads" createCsv={() => formatLeadsCsv(contacts, event, userLabel)} />;
}
