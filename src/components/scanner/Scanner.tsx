import { useHeaderHeight } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { MS_PER_SECOND } from '@/constants/time';
import { parseQrPayload, type Scan, type ScanTarget } from '@/helpers/scanner/scan';
import { useIsScreenActive } from '@/hooks/device/useDeviceState';
import { useServices } from '@/hooks/device/useServices';
import { useCameraPermission } from '@/hooks/scanner/useCameraPermission';
import { useExpiringState } from '@/hooks/scanner/useExpiringState';
import { t } from '@/i18n';
import { DARK_PALETTE } from '@/tokens/colors';

import { CameraNotice } from './CameraNotice';
import { CodeEntryButton } from './CodeEntryButton';
import { CodeEntrySheet } from './CodeEntrySheet';
import { QrCamera } from './QrCamera';
import { ScannerHeader } from './ScannerHeader';
import { Viewfinder, Vignette } from './Viewfinder';
import { BottomInset } from '../ui/BottomInset';
import { IconButton } from '../ui/IconButton';
import { NoticeBar } from '../ui/NoticeBar';

const MISMATCH_DURATION_MS = 3 * MS_PER_SECOND;
const BACKGROUND_STYLE = { backgroundColor: DARK_PALETTE.border };

interface ScannerProps {
  title: string | ReactElement;
  target: ScanTarget;
  /** Receives each scanned or typed code of `target`. The caller plays the haptic for the outcome. */
  onScan: (scan: Scan) => void;
  /** Keeps the preview running and ignores what it sees. */
  isPaused?: boolean;
  /** Shown between the header and the viewfinder. */
  status?: ReactNode;
  /** An `IconButton` beside the torch. */
  headerAction?: ReactNode;
  hidesCodeEntry?: boolean;
  /** A `ScannerPanel`. It covers the bottom of the screen and stays above the keyboard. */
  panel?: ReactNode;
}

/** A whole screen: the camera under a transparent header, with manual entry as the alternative. */
export function Scanner({
  title,
  target,
  onScan,
  isPaused = false,
  status,
  headerAction,
  hidesCodeEntry = false,
  panel,
}: ScannerProps): ReactNode {
  const { playHaptic, openSystemSettings, crashReporter } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const isActive = useIsScreenActive();
  const headerHeight = useHeaderHeight();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCodeEntryOpen, setIsCodeEntryOpen] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const [mismatch, setMismatch] = useExpiringState<{ message: string }>(MISMATCH_DURATION_MS);
  const cameraStatus = hasCameraError ? 'failed' : permission;

  function handlePayload(payload: string): void {
    const scan = parseQrPayload(payload, target);
    setMismatch(scan ? null : { message: t(`scanner.${target}.mismatch`) });
    if (scan) onScan(scan);
    else playHaptic('warning');
  }

  function handleTypedCode(code: string): void {
    setIsCodeEntryOpen(false);
    onScan({ kind: 'code', value: code });
  }

  const torchButton = cameraStatus === 'granted' && (
    <IconButton
      icon={isTorchOn ? 'torchOn' : 'torch'}
      color="onDark"
      label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const headerButtons = headerAction ? (
    <View className="flex-row">
      {torchButton}
      {headerAction}
    </View>
  ) : (
    torchButton
  );

  return (
    <View className="flex-1" style={BACKGROUND_STYLE}>
      <ScannerHeader title={title} trailing={headerButtons} />
      {cameraStatus === 'granted' && isActive && (
        <QrCamera
          isPaused={isPaused || isCodeEntryOpen}
          isTorchOn={isTorchOn}
          onPayload={handlePayload}
          onError={() => setHasCameraError(true)}
        />
      )}
      <Vignette />
      <View style={{ height: headerHeight }} />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow items-center px-4 pb-8">
        {status}
        <View className="min-h-4 grow" />
        {cameraStatus === 'granted' && <Viewfinder />}
        {cameraStatus === 'undetermined' && (
          <CameraNotice
            title={t('scanner.permissionTitle')}
            message={t(`scanner.${target}.cameraReason`)}
            action={{ label: t('scanner.allowCamera'), onPress: requestPermission }}
          />
        )}
        {cameraStatus === 'denied' && (
          <CameraNotice
            title={t('scanner.deniedTitle')}
            message={t(`scanner.${target}.cameraReason`)}
            action={{
              label: t('scanner.openSettings'),
              onPress: () => void openSystemSettings().catch(crashReporter.reportError),
            }}
          />
        )}
        {cameraStatus === 'failed' && (
          <CameraNotice
            title={t('scanner.failedTitle')}
            message={t('scanner.failedMessage')}
            action={{ label: t('common.retry'), onPress: () => setHasCameraError(false) }}
          />
        )}
        <View className="mt-6 min-h-11 max-w-full">
          {!hidesCodeEntry && <CodeEntryButton onPress={() => setIsCodeEntryOpen(true)} />}
        </View>
        <View className="grow-[3]" />
        <BottomInset />
      </ScrollView>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <View pointerEvents="box-none" className="flex-1 justify-end" style={{ marginTop: headerHeight }}>
          {mismatch && (
            <View className={panel ? 'p-4' : 'px-4 pb-16'}>
              <NoticeBar message={mismatch.message} />
            </View>
          )}
          {panel}
        </View>
      </KeyboardAvoidingView>
      <CodeEntrySheet
        target={target}
        isOpen={isCodeEntryOpen}
        onClose={() => setIsCodeEntryOpen(false)}
        onSubmit={handleTypedCode}
      />
    </View>
  );
}
