import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RepeatFrameFilter } from '@/helpers/scanner/RepeatFrameFilter';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

interface QrCameraProps {
  isPaused: boolean;
  isTorchOn: boolean;
  /** Called once each time that a QR code comes into view. */
  onPayload: (payload: string) => void;
  onError: () => void;
}

export function QrCamera({ isPaused, isTorchOn, onPayload, onError }: QrCameraProps): ReactNode {
  // Many frames can arrive between two renders, so the filter is mutable.
  const [filter] = useState(() => new RepeatFrameFilter());
  // CameraView can keep calling the callback of an earlier render.
  const latestPropsRef = useRef({ isPaused, onPayload });
  useLayoutEffect(() => {
    latestPropsRef.current = { isPaused, onPayload };
  });

  function handleFrame({ data: payload }: BarcodeScanningResult): void {
    const frameTime = performance.now();
    const isRepeat = filter.isRepeat(payload, frameTime);
    // A code that comes into view during a pause is not recorded, so it counts when the pause ends.
    if (latestPropsRef.current.isPaused && !isRepeat) return;
    filter.recordFrame(payload, frameTime);
    if (!isRepeat) latestPropsRef.current.onPayload(payload);
  }

  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleFrame}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
