import { useEffect, useId } from 'react';

import { useIsScreenActive } from './useDeviceState';
import { useServices } from './useServices';

/** Prevents the display from sleeping while the calling screen is active. */
export function useScreenAwake(): void {
  const { display, crashReporter } = useServices();
  const isActive = useIsScreenActive();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    display.setKeepAwake(tag, true).catch(crashReporter.reportError);
    return () => void display.setKeepAwake(tag, false).catch(crashReporter.reportError);
  }, [crashReporter, display, isActive, tag]);
}

/** Sets full brightness while the calling screen is active. */
export function useFullBrightness(): void {
  const { display, crashReporter } = useServices();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return;
    display.raiseBrightness().catch(crashReporter.reportError);
    return () => void display.restoreBrightness().catch(crashReporter.reportError);
  }, [crashReporter, display, isActive]);
}
