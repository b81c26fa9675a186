import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useHasEventEnded } from '@/hooks/events/useHasEventEnded';
import { useContactRequest } from '@/hooks/leads/useContactRequest';
import { useOwnExhibitorId } from '@/hooks/leads/useOwnExhibitorId';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Exhibitor } from '@/types/api';

import { SharedDetails } from './SharedDetails';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';

export function RequestContactButton({ exhibitor }: { exhibitor: Exhibitor }): ReactNode {
  const event = useEvent();
  const hasEventEnded = useHasEventEnded();
  const isOwnExhibitor = useOwnExhibitorId() === exhibitor.id;
  const { data: registration } = useActiveRegistration();
  const { isRequested, isPending, requestContact } = useContactRequest(exhibitor.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isOwnExhibitor)
    return (
      <Button variant="tonal" icon="hot" label={t('leads.viewLeads')} onPress={() => router.push('/leads')} />
    );
  if (isRequested) return <RequestStatus isPending={isPending} />;
  if (!registration && hasEventEnded) return <Banner icon="history" message={t('leads.request.ended')} />;

  function confirmSheet(): void {
    setIsSheetOpen(false);
    if (registration) void requestContact();
    else router.push(`/events/${event.id}/register`);
  }

  const textKey = registration ? 'leads.request.share' : 'leads.request.register';
  return (
    <>
      <Button icon="send" label={t('leads.request.action')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, { name: exhibitor.name })}
        confirmLabel={t(`${textKey}.confirm`)}
        onConfirm={confirmSheet}
        onClose={() => setIsSheetOpen(false)}
      >
        {registration && <SharedDetails registration={registration} />}
      </ConfirmSheet>
    </>
  );
}

function RequestStatus({ isPending }: { isPending: boolean }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile
        icon={isPending ? 'clock' : 'checkCircle'}
        tone={isPending ? 'warning' : 'success'}
        size="medium"
      />
      <View className="flex-1">
        <AppText variant="strong">{t('leads.request.requested')}</AppText>
        <AppText variant="detail" color="secondary">
          {t(isPending ? 'leads.request.pending' : 'leads.request.sent')}
        </AppText>
      </View>
    </View>
  );
}
