import { getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';
import { useUserScope } from '@/providers/contexts';
import { cancelRegistrationAndMeetings } from '@/sync/registrationCancellation';
import type { Registration } from '@/types/api';

import { useRegistrationMutation } from './useRegistrationMutation';
import { useToast } from '../ui/useToast';

interface RegistrationCancellation {
  cancelRegistration: () => void;
  isCancelling: boolean;
  errorMessage: string | null;
}

export function useCancelRegistration(registration: Registration): RegistrationCancellation {
  const scope = useUserScope();
  const showToast = useToast();
  const { mutate, isPending, error } = useRegistrationMutation(async () => {
    const cancelledRegistration = await cancelRegistrationAndMeetings(scope, registration);
    showToast({ message: t('settings.cancelled') });
    return cancelledRegistration;
  });
  return {
    cancelRegistration: mutate,
    isCancelling: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
