import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Scan } from '@/helpers/scanner/scan';
import { useSelfCheckIn } from '@/hooks/checkIn/useSelfCheckIn';
import { t } from '@/i18n';

import { Scanner } from '../scanner/Scanner';

export function VenueScanScreen(): ReactNode {
  const submitCheckIn = useSelfCheckIn();

  async function handleScan({ value: code }: Scan): Promise<void> {
    if (await submitCheckIn({ method: 'venueCode', code })) router.dismissTo('/check-in');
  }

  return <Scanner title={t('checkIn.scanCode')} target="venue" onScan={handleScan} />;
}
