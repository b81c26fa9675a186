import { type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { type Contact, isUnknownBadge } from '@/helpers/contacts/contact';
import { formatContactSubtitle, formatContactTitle } from '@/helpers/contacts/contactText';
import { joinDetails } from '@/helpers/text/joinDetails';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useNoteDraft } from '@/hooks/contacts/useNoteDraft';
import { useRejectedScans } from '@/hooks/contacts/useRejectedScans';
import { useServices } from '@/hooks/device/useServices';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { ContactAvatar } from '../contacts/ContactAvatar';
import { NoteField } from '../contacts/NoteField';
import { RatingPicker } from '../contacts/Rating';
import { SyncPill } from '../contacts/SyncPill';
import { ScannerPanel } from '../scanner/ScannerPanel';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

interface ScanResultPanelProps {
  /** Its scan is already queued. */
  contact: Contact;
  onDone: () => void;
  onScanNext: () => void;
}

export function ScanResultPanel({ contact, onDone, onScanNext }: ScanResultPanelProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { isNoteShared, canRate, saveNote, saveRating } = useContactActions(contact);
  const { discardScans } = useRejectedScans();
  const draft = useNoteDraft(contact.note, saveNote);
  // Once the user has seen that a badge is unknown, its scan is kept only for what they added to it.
  const isDiscardable =
    isUnknownBadge(contact) && !draft.isEdited && contact.note === '' && !contact.leadRating;

  async function closePanel(onClosed: () => void): Promise<void> {
    Keyboard.dismiss();
    if (isDiscardable) await discardScans(contact.id);
    if (await draft.saveDraft()) onClosed();
  }

  return (
    <ScannerPanel>
      <ScanOutcome contact={contact} />
      {!isDiscardable && (
        <>
          {contact.rejection && (
            <Banner icon="error" tone="danger" message={t('connections.rejectedMessage')} />
          )}
          {canRate && <RatingPicker value={contact.leadRating} onChange={saveRating} />}
          <NoteField draft={draft} isShared={isNoteShared} />
        </>
      )}
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
        <Button
          variant="tonal"
          label={t('connections.done')}
          onPress={() => closePanel(onDone)}
          className={isLargeText ? 'flex-none' : 'flex-1'}
        />
        <Button
          label={t('connections.scanNext')}
          onPress={() => closePanel(onScanNext)}
          className={isLargeText ? 'flex-none' : 'flex-1'}
        />
      </View>
    </ScannerPanel>
  );
}

function ScanOutcome({ contact }: { contact: Contact }): ReactNode {
  const { playHaptic } = useServices();
  const isLargeText = useIsLargeText();
  const title = formatContactTitle(contact);
  const subtitle = formatContactSubtitle(contact, useEvent());
  const isRejected = contact.rejection !== undefined;

  useAnnouncement(joinDetails(title, subtitle));
  useEffect(() => {
    if (isRejected) playHaptic('error');
  }, [isRejected, playHaptic]);

  return (
    <View className={isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3'}>
      {!isLargeText && <ContactAvatar contact={contact} />}
      <View className="shrink grow">
        <AppText role="heading" variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText
          variant="detail"
          color={isRejected ? 'danger' : 'secondary'}
          numberOfLines={isRejected ? undefined : 2}
        >
          {subtitle}
        </AppText>
      </View>
      <SyncPill contact={contact} />
    </View>
  );
}
