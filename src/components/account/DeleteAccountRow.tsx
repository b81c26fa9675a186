import { type ReactNode, useState } from 'react';

import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import { t } from '@/i18n';

import { CpdExportOffer } from '../cpd/CpdExportOffer';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RequestStatusBanner } from '../ui/RequestStatusBanner';

export function DeleteAccountRow(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();

  return (
    <>
      <ListRow
        title={t('account.delete')}
        titleColor="danger"
        leading={<IconTile icon="delete" tone="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('account.deleteConfirm')}
        cancelLabel={t(isDeleting ? 'common.close' : 'account.keep')}
        isLoading={isDeleting}
        onConfirm={deleteAccount}
        onClose={() => setIsConfirming(false)}
      >
        <Banner icon="people" message={t('account.sharedDetails')} />
        <CpdExportOffer />
        <RequestStatusBanner offlineMessage={t('account.deleteOffline')} errorMessage={errorMessage} />
      </ConfirmSheet>
    </>
  );
}
