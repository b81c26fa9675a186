import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { useAppScope, useUserScope } from '@/providers/contexts';
import { deleteAccountAndSignOut } from '@/sync/accountDeletion';

interface AccountDeletion {
  deleteAccount: () => void;
  isDeleting: boolean;
  errorMessage: string | null;
}

export function useAccountDeletion(): AccountDeletion {
  const { auth } = useAppScope();
  const scope = useUserScope();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteAccountAndSignOut(auth, scope),
  });
  return {
    deleteAccount: mutate,
    isDeleting: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
