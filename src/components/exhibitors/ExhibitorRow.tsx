import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatBoothAndSize } from '@/helpers/exhibitors/formatBooth';
import { useSetPreferred } from '@/hooks/exhibitors/usePreferred';
import { t } from '@/i18n';
import type { Exhibitor } from '@/types/api';

import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { IconLabel } from '../ui/IconLabel';
import { ListRow } from '../ui/ListRow';

interface ExhibitorRowProps {
  exhibitor: Exhibitor;
  isPreferred: boolean;
  /** The product that a search matched. */
  matchingProduct?: string;
}

export function ExhibitorRow({ exhibitor, isPreferred, matchingProduct }: ExhibitorRowProps): ReactNode {
  const { id, name, logoUrl } = exhibitor;
  const setPreferred = useSetPreferred();
  return (
    <ListRow
      title={name}
      subtitle={formatBoothAndSize(exhibitor)}
      leading={<Avatar name={name} imageUrl={logoUrl} kind="company" />}
      control={
        <IconButton
          icon={isPreferred ? 'heartFilled' : 'heart'}
          color={isPreferred ? 'primary' : 'secondary'}
          label={t(isPreferred ? 'exhibitors.unmarkNamed' : 'exhibitors.markNamed', { name })}
          onPress={() => setPreferred({ exhibitorId: id, isPreferred: !isPreferred })}
        />
      }
      onPress={() => router.push(`/exhibitors/${id}`)}
    >
      {matchingProduct ? <IconLabel icon="search" color="primary" label={matchingProduct} /> : null}
    </ListRow>
  );
}
