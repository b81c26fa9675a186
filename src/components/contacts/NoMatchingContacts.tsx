import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { StatusView } from '../ui/StatusView';

export function NoMatchingContacts({ onReset }: { onReset: () => void }): ReactNode {
  return (
    <StatusView
      icon="search"
      tone="secondary"
      title={t('connections.noResultsTitle')}
      message={t('connections.noResultsMessage')}
      action={{ label: t('connections.showAll'), onPress: onReset }}
    />
  );
}
