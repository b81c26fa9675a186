import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { mergeNote } from '@/helpers/contacts/mergeNote';
import { useAppScope } from '@/providers/contexts';

export interface NoteDraft {
  text: string;
  isEdited: boolean;
  changeText: (text: string) => void;
  /** Resolves with false when the text could not be stored. It then stays in the field. */
  saveDraft: () => Promise<boolean>;
}

/** Follows `storedNote` until the user types. Typed text is also saved on unmount and when the app leaves the foreground. */
export function useNoteDraft(storedNote: string, saveNote: (note: string) => Promise<boolean>): NoteDraft {
  const { deviceStore } = useAppScope();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? storedNote;
  /** The text before the first unsaved keystroke. Null while there is nothing to save. */
  const baseNoteRef = useRef<string | null>(null);

  function changeText(newText: string): void {
    if (baseNoteRef.current === null) baseNoteRef.current = text.trim();
    setTypedText(newText);
  }

  async function saveDraft(): Promise<boolean> {
    const baseNote = baseNoteRef.current;
    if (baseNote === null) return true;
    baseNoteRef.current = null;

    const note = mergeNote({ baseNote, editedNote: text.trim(), storedNote });
    const isSaved = note === storedNote || (await saveNote(note));
    if (!isSaved) baseNoteRef.current = baseNote;
    return isSaved;
  }

  const autosaveDraft = useEffectEvent(() => void saveDraft());
  useEffect(() => {
    const unsubscribe = deviceStore.subscribe(({ isForeground }) => {
      if (!isForeground) autosaveDraft();
    });
    return () => {
      unsubscribe();
      autosaveDraft();
    };
  }, [deviceStore]);

  return { text, isEdited: typedText !== null, changeText, saveDraft };
}
