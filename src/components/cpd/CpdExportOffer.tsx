import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sumHours } from '@/helpers/cpd/cpdHours';
import { useCpdRecords } from '@/hooks/cpd/useCpdRecords';
import { t } from '@/i18n';

import { CpdExportButtons } from './CpdExportButtons';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';

/** Offers the records of all events before the account is deleted. It needs no selected event. */
export function CpdExportOffer(): ReactNode {
  const { data: records, loadState } = useCpdRecords();
  const totalHours = sumHours(records);

  if (loadState.status === 'error')
    return (
      <Banner
        icon="cpd"
        tone="warning"
        message={t('cpd.offerUnavailable')}
        action={{ label: t('common.retry'), onPress: loadState.refreshData }}
      />
    );
  if (totalHours === 0) return null;
  return (
    <Card className="gap-3 p-3">
      <View>
        <AppText variant="strong">{t('cpd.offerTitle')}</AppText>
        <AppText variant="detail" color="secondary">
          {t('cpd.offerMessage', { count: totalHours })}
        </AppText>
      </View>
      <CpdExportButtons records={records} />
    </Card>
  );
}
