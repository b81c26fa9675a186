import { AccessibilityInfo } from 'react-native';

import { formatVerdictAnnouncement } from '@/helpers/kiosk/kioskText';
import type { Verdict } from '@/helpers/kiosk/verdict';
import type { HapticFeedback } from '@/services/deviceServices';

import { useServices } from '../device/useServices';

const VERDICT_HAPTICS: Record<Verdict['status'], HapticFeedback> = {
  checkedIn: 'success',
  checking: 'selection',
  unverified: 'warning',
  notRegistered: 'error',
  saveFailed: 'error',
};

/** Returns a function that plays a verdict's haptic and speaks it, also when it equals the previous verdict. */
export function useVerdictFeedback(): (verdict: Verdict) => void {
  const { playHaptic } = useServices();
  return (verdict) => {
    playHaptic(VERDICT_HAPTICS[verdict.status]);
    AccessibilityInfo.announceForAccessibility(formatVerdictAnnouncement(verdict));
  };
}
