import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppScope } from '@/providers/contexts';

export interface NoteDraft {
  text: string;
  isEdited: boolean;
  changeText: (text: string) => void;
  /** Resolves with false when the text could not be stored. It then stays in the field. */
  saveDraft: () => Promise<boolean>;
}

type SaveNote = (note: string) => Promise<boolean>;

/** Follows `storedNote` until the user types. Typed text is also saved on unmount and when the app leaves the foreground. */
export function useNoteDraft(storedNote: string, saveNote: SaveNote): NoteDraft {
  const { deviceStore } = useAppScope();
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? storedNote;
  /**
   * The arguments at the first unsaved keystroke, or null while there is nothing to save. An edit that
   * starts on a pending scan is saved as one, so it is merged with a note that arrives during typing.
   */
  const editRef = useRef<{ baseNote: string; saveNote: SaveNote } | null>(null);

  function changeText(newText: string): void {
    if (!editRef.current) editRef.current = { baseNote: text.trim(), saveNote };
    setTypedText(newText);
  }

  async function saveDraft(): Promise<boolean> {
    const edit = editRef.current;
    if (!edit) return true;

    editRef.current = null;
    const isSaved = text.trim() === edit.baseNote || (await edit.saveNote(text.trim()));
    if (!isSaved) editRef.current = edit;
    if (!editRef.current) setTypedText(null);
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
