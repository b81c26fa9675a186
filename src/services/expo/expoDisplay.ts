import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';

import type { DisplayService } from '../deviceServices';

export function createExpoDisplay(): DisplayService {
  const runSerially = createSerialExecutor();
  let originalBrightness: number | null = null;

  async function raiseBrightness(): Promise<void> {
    originalBrightness ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreBrightness(): Promise<void> {
    if (originalBrightness === null) return;
    // On Android, setting a value would keep overriding adaptive brightness.
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(originalBrightness);
    originalBrightness = null;
  }

  return {
    raiseBrightness: () => runSerially(raiseBrightness),
    restoreBrightness: () => runSerially(restoreBrightness),
    setKeepAwake: (tag, isActive) => (isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),
  };
}
