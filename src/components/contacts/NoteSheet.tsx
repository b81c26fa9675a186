import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useNoteDraft } from '@/hooks/contacts/useNoteDraft';
import { t } from '@/i18n';

import { NoteField } from './NoteField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface NoteFormProps {
  note: string;
  isShared: boolean;
  onSave: (note: string) => Promise<boolean>;
  onClose: () => void;
}

/** Dismissing the sheet saves the note too. */
export function NoteSheet({ isOpen, ...formProps }: NoteFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet title={t('connections.yourNote')} isOpen={isOpen} onClose={formProps.onClose}>
      <NoteForm {...formProps} />
    </Sheet>
  );
}

function NoteForm({ note, isShared, onSave, onClose }: NoteFormProps): ReactNode {
  const draft = useNoteDraft(note, onSave);

  async function submitNote(): Promise<void> {
    Keyboard.dismiss();
    if (await draft.saveDraft()) onClose();
  }

  return (
    <>
      <NoteField autoFocus draft={draft} isShared={isShared} />
      <Button label={t('connections.saveNote')} onPress={submitNote} />
    </>
  );
}
