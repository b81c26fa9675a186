import { type ReactNode, useState } from 'react';

import { useQueuedScans } from '@/hooks/kiosk/useQueuedScans';
import { useRoster } from '@/hooks/kiosk/useRoster';
import { useRejectionActions } from '@/hooks/sync/useQueue';
import { t } from '@/i18n';

import { RejectedScanCard } from './RejectedScanCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListFrame } from '../ui/ListFrame';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusView } from '../ui/StatusView';

export function RejectedScansScreen(): ReactNode {
  const mutations = useQueuedScans('rejected');
  const { resendMutation, dismissRejection } = useRejectionActions();
  // The scans are local. Only the names come from the server.
  const { refreshData } = useRoster().loadState;
  const [removalId, setRemovalId] = useState<string | null>(null);

  function confirmRemoval(): void {
    if (removalId) void dismissRejection(removalId);
    setRemovalId(null);
  }

  return (
    <>
      <ScreenHeader title={t('kiosk.rejected.title')} />
      <ListFrame
        items={mutations}
        loadState={{ status: 'ready', updatedAt: 0, refreshData }}
        keyExtractor={({ id }) => id}
        header={
          mutations.length > 0 && (
            <AppText variant="detail" color="secondary">
              {t('kiosk.rejected.hint')}
            </AppText>
          )
        }
        renderItem={({ item }) => (
          <RejectedScanCard
            mutation={item}
            onResend={() => resendMutation(item.id)}
            onRemove={() => setRemovalId(item.id)}
          />
        )}
        emptyView={
          <StatusView
            icon="checkCircle"
            tone="success"
            title={t('kiosk.rejected.emptyTitle')}
            message={t('kiosk.rejected.emptyMessage')}
          />
        }
        footer={
          mutations.length > 1 && (
            <Button
              icon="refresh"
              label={t('kiosk.rejected.resendAll', { count: mutations.length })}
              onPress={() => mutations.forEach(({ id }) => resendMutation(id))}
            />
          )
        }
      />
      <ConfirmSheet
        isDestructive
        isOpen={removalId !== null}
        title={t('kiosk.rejected.removeTitle')}
        message={t('kiosk.rejected.removeMessage')}
        confirmLabel={t('kiosk.rejected.confirmRemove')}
        onConfirm={confirmRemoval}
        onClose={() => setRemovalId(null)}
      />
    </>
  );
}
