import { screen } from '@testing-library/react-native';

import { pressButton, runAndSettle, typeText } from './interactions';
import { resetCameraPermission } from './setup/cameraMock';

export { cameraPermission } from './setup/cameraMock';

beforeEach(resetCameraPermission);

/** Returns the running camera, also when its screen is covered by another. */
export function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

export function emitCameraFrame(camera: ReturnType<typeof screen.getByTestId>, payload: string) {
  camera.props.onBarcodeScanned({ type: 'qr', data: payload });
}

/** Reports one camera frame per payload, with no render between them. */
export function scanQrCode(...payloads: string[]) {
  const camera = screen.getByTestId('camera');
  return runAndSettle(() => payloads.forEach((payload) => emitCameraFrame(camera, payload)));
}

export async function enterShortCode(text: string) {
  await pressButton('Enter code instead');
  await typeText('8-character code', text);
  await pressButton('Use this code');
}
