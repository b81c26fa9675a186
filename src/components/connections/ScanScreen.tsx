import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { findContact } from '@/helpers/contacts/contact';
import type { Scan } from '@/helpers/scanner/scan';
import { useStaffRole } from '@/hooks/auth/useCurrentUser';
import { useBadgeScan } from '@/hooks/connections/useBadgeScan';
import { useConnections } from '@/hooks/contacts/useContacts';
import { useActiveRegistration } from '@/hooks/registration/useRegistrations';
import { t } from '@/i18n';

import { ScanResultPanel } from './ScanResultPanel';
import { RegistrationRequired } from '../registration/RegistrationRequired';
import { Scanner } from '../scanner/Scanner';
import { ScreenHeader } from '../ui/ScreenHeader';

export function ScanScreen(): ReactNode {
  const staffRole = useStaffRole();
  const { data: registration } = useActiveRegistration();
  if (registration || staffRole) return <BadgeScanner />;
  return (
    <>
      <ScreenHeader title={t('connections.scan')} />
      <RegistrationRequired reason={t('connections.scanReason')} />
    </>
  );
}

function BadgeScanner(): ReactNode {
  const { data: contacts } = useConnections();
  const recordScan = useBadgeScan();
  const [scannedId, setScannedId] = useState<string | null>(null);
  const contact = scannedId ? findContact(contacts, scannedId) : undefined;

  async function handleScan(badge: Scan): Promise<void> {
    const contactId = await recordScan(badge);
    if (contactId) setScannedId(contactId);
  }

  return (
    <Scanner
      title={t('connections.scan')}
      target="badge"
      isPaused={contact !== undefined}
      onScan={handleScan}
      panel={
        contact && (
          <ScanResultPanel
            key={scannedId}
            contact={contact}
            onDone={() => router.back()}
            onScanNext={() => setScannedId(null)}
          />
        )
      }
    />
  );
}
