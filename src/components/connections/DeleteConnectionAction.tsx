import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type Contact, isLead } from '@/helpers/contacts/contact';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { t } from '@/i18n';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RoundAction } from '../ui/RoundAction';

export function DeleteConnectionAction({ contact }: { contact: Contact }): ReactNode {
  const { deleteConnection } = useContactActions(contact);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    router.back();
    void deleteConnection();
  }

  return (
    <>
      <RoundAction
        icon="delete"
        tone="danger"
        label={t('connections.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('connections.deleteTitle')}
        message={t(isLead(contact) ? 'connections.deleteLeadMessage' : 'connections.deleteMessage')}
        confirmLabel={t('connections.confirmDelete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
