import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { findContact } from '@/helpers/contacts/contact';
import { useLeads } from '@/hooks/contacts/useContacts';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { t } from '@/i18n';

import { StaffOnlyView } from './StaffOnlyView';
import { ContactDetail } from '../contacts/ContactDetail';
import { MissingItem } from '../ui/MissingItem';

export function LeadDetailScreen(): ReactNode {
  const exhibitorId = useOwnExhibitorId();
  return exhibitorId ? (
    <LeadDetail exhibitorId={exhibitorId} />
  ) : (
    <StaffOnlyView screenTitle={t('leads.title')} message={t('leads.staffOnlyMessage')} />
  );
}

function LeadDetail({ exhibitorId }: { exhibitorId: string }): ReactNode {
  const { leadId } = useLocalSearchParams<{ leadId: string }>();
  const { data: contacts, loadState } = useLeads(exhibitorId);
  const contact = findContact(contacts, leadId);

  return contact ? (
    <ContactDetail contact={contact} loadState={loadState} />
  ) : (
    <MissingItem loadState={loadState} title={t('leads.missingTitle')} message={t('leads.missingMessage')} />
  );
}
