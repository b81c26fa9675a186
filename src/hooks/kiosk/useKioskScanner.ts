import { useRef } from 'react';

import { MS_PER_SECOND } from '@/constants/time';
import { formatVerdictAnnouncement } from '@/helpers/kiosk/kioskText';
import type { Verdict } from '@/helpers/kiosk/verdict';
import type { Scan } from '@/helpers/scanner/scan';
import { t } from '@/i18n';

import { useScanRecorder } from './useScanRecorder';
import { useVerdictFeedback } from './useVerdictFeedback';
import { useExpiringState } from '../scanner/useExpiringState';
import { useToast } from '../ui/useToast';

const VERDICT_DURATION_MS = 4 * MS_PER_SECOND;

interface KioskScanner {
  /** The verdict on the latest scan. */
  verdict: Verdict | null;
  handleScan: (scan: Scan) => Promise<void>;
  clearVerdict: () => void;
}

export function useKioskScanner(): KioskScanner {
  const { recordBadge } = useScanRecorder();
  const playFeedback = useVerdictFeedback();
  const showToast = useToast();
  const [verdict, setVerdict] = useExpiringState<Verdict>(VERDICT_DURATION_MS);
  const latestScanRef = useRef<Scan>(null);

  async function handleScan(scan: Scan): Promise<void> {
    latestScanRef.current = scan;

    function showVerdict(scanVerdict: Verdict): void {
      if (latestScanRef.current === scan) {
        setVerdict(scanVerdict);
        playFeedback(scanVerdict);
      } else if (scanVerdict.status === 'notRegistered' || scanVerdict.status === 'saveFailed') {
        // The panel already shows the verdict on a later scan.
        showToast({ message: t('kiosk.earlierBadge', { verdict: formatVerdictAnnouncement(scanVerdict) }) });
      }
    }

    showVerdict(await recordBadge(scan.value, () => showVerdict({ status: 'checking' })));
  }

  return { verdict, handleScan, clearVerdict: () => setVerdict(null) };
}
