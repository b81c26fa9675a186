import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useContent } from '@/hooks/content/useContent';
import { t } from '@/i18n';

import { ExhibitorHeading } from './ExhibitorHeading';
import { SimilarExhibitors } from './SimilarExhibitors';
import { RequestContactButton } from '../leads/RequestContactButton';
import { AppText } from '../ui/AppText';
import { OfflineBanner } from '../ui/LastUpdated';
import { MissingItem } from '../ui/MissingItem';
import { Pill } from '../ui/Pill';
import { RowGroup } from '../ui/RowGroup';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { Section } from '../ui/Section';
import { TextSection } from '../ui/TextSection';

export function ExhibitorDetailScreen(): ReactNode {
  const { exhibitorId } = useLocalSearchParams<{ exhibitorId: string }>();
  const { data: exhibitors, loadState } = useContent('exhibitors');
  const exhibitor = exhibitors.find(({ id }) => id === exhibitorId);
  if (!exhibitor)
    return (
      <MissingItem
        loadState={loadState}
        title={t('exhibitors.missingTitle')}
        message={t('exhibitors.missingMessage')}
      />
    );

  return (
    <ScrollFrame
      headerPanel={<ExhibitorHeading exhibitor={exhibitor} />}
      footer={<RequestContactButton exhibitor={exhibitor} />}
    >
      <ScreenHeader background="card" />
      <OfflineBanner loadState={loadState} />
      <TextSection title={t('exhibitors.about')} text={exhibitor.description} />
      {exhibitor.products.length > 0 && (
        <Section title={t('exhibitors.products')}>
          <RowGroup>
            {exhibitor.products.map((product) => (
              <View key={product} className="border-t border-border p-3">
                <AppText>{product}</AppText>
              </View>
            ))}
          </RowGroup>
        </Section>
      )}
      {exhibitor.categories.length > 0 && (
        <Section title={t('exhibitors.categories')}>
          <View className="flex-row flex-wrap gap-1.5">
            {exhibitor.categories.map((category) => (
              <Pill key={category} tone="primary" label={category} />
            ))}
          </View>
        </Section>
      )}
      <SimilarExhibitors exhibitor={exhibitor} />
    </ScrollFrame>
  );
}
