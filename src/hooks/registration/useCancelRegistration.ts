import { getErrorMessage } from '@/api/errors';
import { deleteRegistration } from '@/api/registrations';
import { t } from '@/i18n';

import { useRegistrationMutation } from './useRegistrationMutation';
import { useToast } from '../ui/useToast';

interface RegistrationCancellation {
  cancelRegistration: () => void;
  isCancelling: boolean;
  errorMessage: string | null;
}

export function useCancelRegistration(registrationId: string): RegistrationCancellation {
  const showToast = useToast();
  const { mutate, isPending, error } = useRegistrationMutation(async (api) => {
    const registration = await deleteRegistration(api, registrationId);
    showToast({ message: t('settings.cancelled') });
    return registration;
  });
  return {
    cancelRegistration: mutate,
    isCancelling: isPending,
    errorMessage: error && getErrorMessage(error),
  };
}
