export const MAX_NOTE_LENGTH = 500;

interface NoteVersions {
  /** The note on screen when the user started typing. */
  baseNote: string;
  editedNote: string;
  storedNote: string;
}

/**
 * Returns the note to store. A repeat scan shows no earlier note until the server resolves it, so
 * `editedNote` replaces only `baseNote`, and any other stored text stays above it.
 * Merging the result again changes nothing, which makes a retry safe.
 */
export function mergeNote({ baseNote, editedNote, storedNote }: NoteVersions): string {
  if (storedNote === baseNote || storedNote === editedNote) return editedNote;
  if (storedNote.endsWith(`\n${editedNote}`)) return storedNote;

  const baseSuffix = `\n${baseNote}`;
  const earlierText = storedNote.endsWith(baseSuffix) ? storedNote.slice(0, -baseSuffix.length) : storedNote;
  if (editedNote === '') return earlierText;
  return `${earlierText}\n${editedNote}`.trim();
}
