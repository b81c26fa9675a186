import * as Brightness from 'expo-brightness';

import { createExpoDisplay } from './expoDisplay';

jest.mock('expo-brightness', () => {
  const systemBrightness = 0.3;
  let brightness = systemBrightness;
  return {
    getBrightnessAsync: async () => brightness,
    setBrightnessAsync: async (value: number) => void (brightness = value),
    restoreSystemBrightnessAsync: async () => void (brightness = systemBrightness),
  };
});

afterEach(() => Brightness.restoreSystemBrightnessAsync());

test('raiseBrightness sets full brightness', async () => {
  await createExpoDisplay().raiseBrightness();

  expect(await Brightness.getBrightnessAsync()).toBe(1);
});

test('overlapping calls restore the original brightness', async () => {
  const display = createExpoDisplay();

  await Promise.all([display.raiseBrightness(), display.raiseBrightness(), display.restoreBrightness()]);

  expect(await Brightness.getBrightnessAsync()).toBe(0.3);
});
