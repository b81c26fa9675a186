import { type ReactNode, useState } from 'react';

import { useUnsentCount } from '@/hooks/sync/useQueue';
import { t } from '@/i18n';
import { useAppScope, useUserScope } from '@/providers/contexts';

import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SignOutRow(): ReactNode {
  const { auth } = useAppScope();
  const userScope = useUserScope();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title={t('settings.signOut')}
        leading={<IconTile icon="signOut" tone="secondary" />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOutConfirm')}
        onConfirm={() => auth.signOut(userScope, 'requested')}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner
            icon="offline"
            tone="warning"
            message={t('settings.signOutUnsent', { count: unsentCount })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
