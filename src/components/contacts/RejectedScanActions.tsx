import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { type Contact, isUnknownBadge } from '@/helpers/contacts/contact';
import { useBadgeScan } from '@/hooks/connections/useBadgeScan';
import { useRejectedScans } from '@/hooks/contacts/useRejectedScans';
import { t } from '@/i18n';

import { CodeEntrySheet } from '../scanner/CodeEntrySheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { RoundAction } from '../ui/RoundAction';

export function RejectedScanActions({ contact }: { contact: Contact }): ReactNode {
  const { resendScans, discardScans } = useRejectedScans();
  const recordScan = useBadgeScan();
  const [openSheet, setOpenSheet] = useState<'code' | 'discard' | null>(null);
  const isMistyped = isUnknownBadge(contact) && contact.unresolvedScan?.badge.kind === 'code';

  function discardScanAndGoBack(): void {
    setOpenSheet(null);
    router.back();
    void discardScans(contact.id);
  }

  async function correctCode(code: string): Promise<void> {
    setOpenSheet(null);
    const contactId = await recordScan(
      { kind: 'code', value: code },
      {
        occurredAt: new Date(contact.createdAt).toISOString(),
        note: contact.note || undefined,
        isNotePrivate: !contact.isNoteShared,
        leadRating: contact.leadRating ?? undefined,
      },
    );
    if (contactId && contactId !== contact.id) discardScanAndGoBack();
  }

  return (
    <>
      {isMistyped ? (
        <RoundAction
          icon="keyboard"
          label={t('connections.correctCode')}
          onPress={() => setOpenSheet('code')}
        />
      ) : (
        <RoundAction icon="refresh" label={t('connections.resend')} onPress={() => resendScans(contact.id)} />
      )}
      <RoundAction
        icon="delete"
        tone="danger"
        label={t('common.discard')}
        onPress={() => setOpenSheet('discard')}
      />
      <CodeEntrySheet
        target="badge"
        isOpen={openSheet === 'code'}
        onClose={() => setOpenSheet(null)}
        onSubmit={correctCode}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'discard'}
        title={t('connections.discardTitle')}
        message={t('connections.discardMessage')}
        confirmLabel={t('connections.confirmDiscard')}
        onConfirm={discardScanAndGoBack}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
