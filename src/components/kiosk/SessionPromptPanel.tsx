import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findNextSessionInRoom, type SessionPrompt } from '@/helpers/kiosk/doorSessions';
import { formatTime } from '@/helpers/time/formatTime';
import { useContent } from '@/hooks/content/useContent';
import { useNow } from '@/hooks/device/useDeviceState';
import { useKioskDoor } from '@/hooks/kiosk/useKioskDoor';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { DoorRow } from './DoorRow';
import { ScannerPanel } from '../scanner/ScannerPanel';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/RowGroup';

export function SessionPromptPanel({ prompt }: { prompt: SessionPrompt }): ReactNode {
  const event = useEvent();
  const { session, selectSession } = useKioskDoor();
  const nextSession = findNextSessionInRoom(event, useContent('sessions').data, prompt.session, useNow());
  useAnnouncement(t('kiosk.prompt.title'));

  return (
    <ScannerPanel>
      <AppText role="heading" variant="heading">
        {t('kiosk.prompt.title')}
      </AppText>
      <AppText color="secondary" className="-mt-2">
        {t(`kiosk.prompt.${prompt.reason}`, { time: formatTime(event, prompt.session.endsAt) })}
      </AppText>
      <RowGroup>
        {nextSession && (
          <DoorRow session={nextSession} pillLabel={t('kiosk.prompt.next')} onSelect={selectSession} />
        )}
        <DoorRow
          session={session}
          pillLabel={session !== null && t('kiosk.prompt.keep')}
          onSelect={selectSession}
        />
      </RowGroup>
      <Button
        variant="tonal"
        label={t('kiosk.prompt.chooseOther')}
        onPress={() => router.navigate('/kiosk/door')}
      />
    </ScannerPanel>
  );
}
