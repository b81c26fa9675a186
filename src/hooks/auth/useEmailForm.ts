import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestSignInCode } from '@/api/auth';
import { ApiError, getErrorMessage } from '@/api/errors';
import { t } from '@/i18n';
import { useAppScope } from '@/providers/contexts';

const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(t('auth.emailInvalid'))),
});

type EmailValues = z.infer<typeof emailSchema>;

interface EmailForm {
  control: Control<EmailValues>;
  isSubmitting: boolean;
  errorMessage: string | null;
  submitForm: () => void;
  /** Set when the request was rate limited, because an earlier code may still be valid. */
  enterExistingCode: (() => void) | null;
}

function openCodeEntry({ email }: EmailValues): void {
  router.push({ pathname: '/verify', params: { email } });
}

export function useEmailForm(): EmailForm {
  const { publicApi } = useAppScope();
  const { control, handleSubmit } = useForm<EmailValues>({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: EmailValues) => requestSignInCode(publicApi, values),
    onSuccess: (_, values) => openCodeEntry(values),
  });

  return {
    control,
    isSubmitting: isPending,
    errorMessage: error && getErrorMessage(error),
    submitForm: handleSubmit((values) => mutate(values)),
    enterExistingCode: error instanceof ApiError && error.status === 429 ? handleSubmit(openCodeEntry) : null,
  };
}
