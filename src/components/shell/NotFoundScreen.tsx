import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuthState } from '@/hooks/auth/useAuthState';
import { t } from '@/i18n';

import { ScrollFrame } from '../ui/ScrollFrame';
import { StatusView } from '../ui/StatusView';

export function NotFoundScreen(): ReactNode {
  const homeHref = useAuthState().status === 'signedIn' ? '/' : '/welcome';
  return (
    <ScrollFrame>
      <StatusView
        icon="search"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo(homeHref) }}
      />
    </ScrollFrame>
  );
}
