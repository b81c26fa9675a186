import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useScreenAwake } from '@/hooks/device/useDisplay';
import { useKioskDoor } from '@/hooks/kiosk/useKioskDoor';
import { useKioskScanner } from '@/hooks/kiosk/useKioskScanner';
import { useRosterRefresh } from '@/hooks/kiosk/useRoster';
import { t } from '@/i18n';

import { KioskGuard } from './KioskGuard';
import { KioskStatus } from './KioskStatus';
import { SessionPromptPanel } from './SessionPromptPanel';
import { VerdictPanel } from './VerdictPanel';
import { Scanner } from '../scanner/Scanner';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** A native header does not limit a custom title to the space between its buttons. */
const HEADER_BUTTONS_WIDTH = 208;

export function KioskScreen(): ReactNode {
  return (
    <KioskGuard>
      <KioskScanner />
    </KioskGuard>
  );
}

function KioskScanner(): ReactNode {
  const { session, prompt } = useKioskDoor();
  const { verdict, handleScan, clearVerdict } = useKioskScanner();
  useRosterRefresh();
  useScreenAwake();

  return (
    <Scanner
      title={<DoorButton doorName={session?.title ?? t('kiosk.mainEntrance')} />}
      target="badge"
      onScan={handleScan}
      isPaused={prompt !== null}
      status={<KioskStatus session={session} />}
      hidesCodeEntry={Boolean(verdict ?? prompt)}
      headerAction={
        !prompt && (
          <IconButton
            icon="personSearch"
            color="onDark"
            label={t('kiosk.search.title')}
            onPress={() => router.navigate('/kiosk/search')}
          />
        )
      }
      panel={
        verdict ? (
          <VerdictPanel verdict={verdict} onPress={clearVerdict} />
        ) : (
          prompt && <SessionPromptPanel prompt={prompt} />
        )
      }
    />
  );
}

function DoorButton({ doorName }: { doorName: string }): ReactNode {
  const maxWidth = useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  return (
    <Touchable
      aria-label={t('kiosk.changeDoor', { doorName })}
      onPress={() => router.navigate('/kiosk/door')}
      className="min-h-11 flex-row items-center gap-1"
      style={{ maxWidth }}
    >
      <AppText
        variant="strong"
        color="onDark"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {doorName}
      </AppText>
      <Icon name="chevronDown" size={18} color="onDark" />
    </Touchable>
  );
}
