import type { ReactNode } from 'react';

import { useCheckInPhase } from '@/hooks/checkIn/useCheckInPhase';
import { useOwnCheckIn } from '@/hooks/checkIn/useSelfCheckIn';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';

import { HomeTile } from '../home/HomeTile';

export function CheckInTile(): ReactNode {
  return (
    <HomeTile
      title={t('checkIn.title')}
      subtitle={useSubtitle()}
      icon="checkIn"
      tone="success"
      href="/check-in"
    />
  );
}

function useSubtitle(): string {
  const phase = useCheckInPhase();
  const checkIn = useOwnCheckIn();
  const { data: registration } = useActiveRegistration();
  if (checkIn) return t(checkIn.isPending ? 'checkIn.tile.pending' : 'checkIn.tile.done');
  return t(registration || phase === 'ended' ? `checkIn.tile.${phase}` : 'home.registerFirst');
}
