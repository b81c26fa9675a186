import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatSessionDetails } from '@/helpers/kiosk/kioskText';
import { hasEnded } from '@/helpers/time/timeRange';
import { useNow } from '@/hooks/device/useDeviceState';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';
import type { Session } from '@/types/api';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

interface DoorRowProps {
  /** Null for the main entrance. */
  session: Session | null;
  pillLabel?: string | false;
  onSelect: (session: Session | null) => void;
}

export function DoorRow({ session, pillLabel, onSelect }: DoorRowProps): ReactNode {
  const event = useEvent();
  const now = useNow();
  return (
    <ListRow
      title={session?.title ?? t('kiosk.mainEntrance')}
      subtitle={session ? formatSessionDetails(event, session, now) : t('kiosk.door.mainEntranceHint')}
      leading={
        <IconTile
          icon={session ? 'cpd' : 'door'}
          tone={session && hasEnded(session, now) ? 'secondary' : 'primary'}
        />
      }
      onPress={() => onSelect(session)}
    >
      {pillLabel ? (
        <View className="mt-1.5 flex-row">
          <Pill tone="primary" label={pillLabel} />
        </View>
      ) : null}
    </ListRow>
  );
}
