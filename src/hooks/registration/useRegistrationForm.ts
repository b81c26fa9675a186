import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useFormState, type UseFormSetFocus } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/api/errors';
import { patchRegistration, postRegistration } from '@/api/registrations';
import { findActiveRegistration } from '@/helpers/registration/findActiveRegistration';
import {
  getInitialValues,
  registrationSchema,
  type RegistrationValues,
} from '@/helpers/registration/registrationForm';

import { useRegistrationMutation } from './useRegistrationMutation';
import { useRegistrations } from './useRegistrations';

export type RegistrationMode = 'create' | 'edit';

interface RegistrationForm {
  control: Control<RegistrationValues>;
  setFocus: UseFormSetFocus<RegistrationValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  isSaved: boolean;
  errorMessage: string | null;
  submitForm: () => void;
}

export function useRegistrationForm(eventId: string, mode: RegistrationMode): RegistrationForm {
  const registrations = useRegistrations().data;
  const editedRegistration = mode === 'edit' ? findActiveRegistration(registrations, eventId) : undefined;
  const { control, handleSubmit, setError, setFocus } = useForm<RegistrationValues>({
    resolver: zodResolver(registrationSchema),
    // A new registration starts from the values of the latest one.
    defaultValues: getInitialValues(editedRegistration ?? registrations.at(-1)),
  });
  const { isDirty } = useFormState({ control });
  const { mutate, isPending, isSuccess, error } = useRegistrationMutation(
    (api, values: RegistrationValues) =>
      editedRegistration
        ? patchRegistration(api, editedRegistration.id, values)
        : postRegistration(api, { eventId, ...values }),
  );

  function showFieldErrors(requestError: Error): void {
    if (!(requestError instanceof ApiError)) return;
    for (const field of registrationSchema.keyof().options) {
      const message = requestError.fields[field];
      if (message) setError(field, { message });
    }
  }

  const hasFieldErrors = error instanceof ApiError && Object.keys(error.fields).length > 0;
  return {
    control,
    setFocus,
    isDirty,
    isSubmitting: isPending,
    isSaved: isSuccess,
    errorMessage: error && !hasFieldErrors ? getErrorMessage(error) : null,
    submitForm: handleSubmit((values) => mutate(values, { onError: showFieldErrors })),
  };
}
