import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';
import { useAppScope, useUserScope } from '@/providers/contexts';
import { deleteAccountAndSignOut } from '@/sync/accountDeletion';

import { useIsOnline } from '../device/useDeviceState';

interface AccountDeletion {
  deleteAccount: () => void;
  isDeleting: boolean;
  /** Also set before any attempt while the phone is offline. */
  errorMessage: string | null;
}

export function useAccountDeletion(): AccountDeletion {
  const { auth } = useAppScope();
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAccountAndSignOut(auth, scope),
  });
  return {
    deleteAccount: mutate,
    isDeleting: isPending,
    errorMessage: isOnline ? error && getErrorMessage(error) : t('account.deleteOffline'),
  };
}
