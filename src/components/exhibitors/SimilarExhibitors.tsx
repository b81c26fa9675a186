import type { ReactNode } from 'react';

import { findSimilarExhibitors } from '@/helpers/exhibitors/categories';
import { useContent } from '@/hooks/content/useContent';
import { usePreferredIds } from '@/hooks/exhibitors/usePreferred';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { ExhibitorRow } from './ExhibitorRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function SimilarExhibitors({ exhibitor }: { exhibitor: Exhibitor }): ReactNode {
  const { data: exhibitors } = useContent('exhibitors');
  const { data: preferredIds } = usePreferredIds();
  const similarExhibitors = findSimilarExhibitors(exhibitor, exhibitors);
  if (similarExhibitors.length === 0) return null;
  return (
    <Section title={t('exhibitors.similar')}>
      <RowGroup>
        {similarExhibitors.map((similar) => (
          <ExhibitorRow key={similar.id} exhibitor={similar} isPreferred={preferredIds.has(similar.id)} />
        ))}
      </RowGroup>
    </Section>
  );
}
