import { useEffect, useEffectEvent, useRef, useState } from 'react';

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
  const unsavedNoteRef = useRef<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    unsavedNoteRef.current = text.trim();
  }

  async function saveDraft(): Promise<boolean> {
    const note = unsavedNoteRef.current;
    unsavedNoteRef.current = null;
    if (note === null || note === storedNote) return true;

    const isSaved = await saveNote(note);
    if (!isSaved && unsavedNoteRef.current === null) unsavedNoteRef.current = note;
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

  return { text: typedText ?? storedNote, isEdited: typedText !== null, changeText, saveDraft };
}
