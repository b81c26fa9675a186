import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Contact } from '@/helpers/contacts/contact';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { t } from '@/i18n';
import type { LoadState } from '@/types/loadState';

import { ContactFacts } from './ContactFacts';
import { ContactHeading } from './ContactHeading';
import { EmailAction } from './EmailAction';
import { NoteAudience } from './NoteField';
import { NoteSheet } from './NoteSheet';
import { RatingPicker } from './Rating';
import { RejectedScanActions } from './RejectedScanActions';
import { TeammateNotes } from './TeammateNotes';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { OfflineBanner } from '../ui/LastUpdated';
import { RoundAction } from '../ui/RoundAction';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollFrame } from '../ui/ScrollFrame';
import { Section } from '../ui/Section';

interface ContactDetailProps {
  contact: Contact;
  loadState: LoadState;
  /** A `RoundAction` after those for email and the note. A rejected scan has its own actions instead. */
  extraAction?: ReactNode;
}

/** The screen of one connection or lead. It stays mounted while a pending scan resolves. */
export function ContactDetail({ contact, loadState, extraAction }: ContactDetailProps): ReactNode {
  const { isNoteShared, canRate, saveNote, saveRating } = useContactActions(contact);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { person, note, rejection } = contact;

  return (
    <ScrollFrame
      headerPanel={
        <>
          <ContactHeading contact={contact} />
          <View className="mt-1 flex-row">
            {person && <EmailAction email={person.email} />}
            <RoundAction
              icon="edit"
              label={t(note === '' ? 'connections.addNote' : 'connections.editNote')}
              onPress={() => setIsEditingNote(true)}
            />
            {rejection ? <RejectedScanActions contact={contact} /> : extraAction}
          </View>
        </>
      }
    >
      <ScreenHeader background="card" />
      {person && <OfflineBanner loadState={loadState} />}
      {!person && !rejection && (
        <Banner icon="clock" tone="warning" message={t('connections.pendingMessage')} />
      )}
      {rejection && <Banner icon="error" tone="danger" message={t('connections.rejectedMessage')} />}
      {canRate && (
        <Section title={t('leads.rating')}>
          <RatingPicker value={contact.leadRating} onChange={saveRating} />
        </Section>
      )}
      {note !== '' && (
        <Section title={t('connections.yourNote')}>
          <Card className="gap-2 p-3">
            <AppText selectable>{note}</AppText>
            <NoteAudience isShared={isNoteShared} />
          </Card>
        </Section>
      )}
      <TeammateNotes notes={contact.teammateNotes} />
      <ContactFacts contact={contact} />
      <NoteSheet
        isOpen={isEditingNote}
        note={note}
        isShared={isNoteShared}
        onSave={saveNote}
        onClose={() => setIsEditingNote(false)}
      />
    </ScrollFrame>
  );
}
