import type { ReactNode } from 'react';

import { formatBooth } from '@/helpers/exhibitors/formatBooth';
import type { Exhibitor } from '@/types/api';

import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function ExhibitorCard({
  exhibitor,
  onPress,
}: {
  exhibitor: Exhibitor;
  onPress?: () => void;
}): ReactNode {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar kind="company" name={exhibitor.name} imageUrl={exhibitor.logoUrl} />}
        title={exhibitor.name}
        subtitle={formatBooth(exhibitor)}
        onPress={onPress}
      />
    </RowGroup>
  );
}
