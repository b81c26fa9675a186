import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CpdRecord } from '@/helpers/cpd/cpdRecords';
import { formatCertificates } from '@/helpers/cpd/formatCertificates';
import { formatLogbook } from '@/helpers/cpd/formatLogbook';
import { useShareDocument } from '@/hooks/device/useShareDocument';
import { t } from '@/i18n';

import { Button } from '../ui/Button';

interface CpdExportButtonsProps {
  records: CpdRecord[];
  /** Omitted when `records` cover all events. */
  eventSlug?: string;
}

export function CpdExportButtons({ records, eventSlug = 'all-events' }: CpdExportButtonsProps): ReactNode {
  const shareDocument = useShareDocument();
  const [isPrinting, setIsPrinting] = useState(false);
  const earningRecords = records.filter(({ cpdHours }) => cpdHours > 0);

  function shareLogbook(): void {
    const content = formatLogbook(earningRecords);
    void shareDocument({ baseName: `${eventSlug}-cpd-logbook`, format: 'csv', content });
  }

  async function shareCertificates(): Promise<void> {
    const content = formatCertificates(earningRecords, new Date());
    setIsPrinting(true);
    await shareDocument({ baseName: `${eventSlug}-cpd-certificate`, format: 'pdf', content });
    setIsPrinting(false);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="tonal" label={t('cpd.logbookAction')} onPress={shareLogbook} className="grow px-3" />
      <Button
        icon="download"
        label={t('cpd.certificateAction')}
        isLoading={isPrinting}
        onPress={shareCertificates}
        className="grow-[3] px-3"
      />
    </View>
  );
}
