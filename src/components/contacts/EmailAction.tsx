import type { ReactNode } from 'react';

import { createMailtoUrl } from '@/helpers/contacts/contactText';
import { useServices } from '@/hooks/device/useServices';
import { useToast } from '@/hooks/ui/useToast';
import { t } from '@/i18n';

import { RoundAction } from '../ui/RoundAction';

export function EmailAction({ email }: { email: string }): ReactNode {
  const { openUrl } = useServices();
  const showToast = useToast();

  function composeEmail(): void {
    openUrl(createMailtoUrl(email)).catch(() => showToast({ message: t('connections.emailFailed') }));
  }

  return <RoundAction icon="mail" label={t('connections.fields.email')} onPress={composeEmail} />;
}
