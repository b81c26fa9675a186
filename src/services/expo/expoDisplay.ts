import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';

import type { DisplayService } from '../deviceServices';

/** Sets full brightness, and returns the function that undoes it. */
async function overrideBrightness(): Promise<() => Promise<void>> {
  // Android overrides only this window's brightness. Reading it there needs a setting that not every phone has.
  if (Platform.OS === 'android') {
    await Brightness.setBrightnessAsync(1);
    return Brightness.restoreSystemBrightnessAsync;
  }
  const originalBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  return () => Brightness.setBrightnessAsync(originalBrightness);
}

export function createExpoDisplay(): DisplayService {
  const runSerially = createSerialExecutor();
  let undoOverride: (() => Promise<void>) | null = null;

  async function raiseBrightness(): Promise<void> {
    undoOverride ??= await overrideBrightness();
  }

  async function restoreBrightness(): Promise<void> {
    await undoOverride?.();
    undoOverride = null;
  }

  return {
    raiseBrightness: () => runSerially(raiseBrightness),
    restoreBrightness: () => runSerially(restoreBrightness),
    setKeepAwake: (tag, isActive) => (isActive ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),
  };
}
