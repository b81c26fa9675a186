import { removeHonorifics } from '../text/names';

/** Text in brackets, and everything after a comma. */
const ANNOTATIONS = /\(.*?\)|,.*/g;
/** Case-sensitive, because "Ao" is a family name. */
const POST_NOMINALS =
  /(?:\s+(?:AC|AM|AO|OAM|[BMD]DSc?|BOH|DMD|MBA|MBBS|MD|MPH|[BM]Sc|PhD|DClinDent|[FM]RACDS|FICD|CPA|[JS]n?r|II|III)\.?)+$/;
/** A capitalised "Van" or "Le" is absent, because it is usually a Vietnamese middle name. */
const PARTICLE = /^(?:van|von|der|den|ter|la|le|dos|[Dd](?:a|e|el|i|u)|[AaEe]l|St\.?)$/;

/** Returns the last word of `name` with its particles, as in "van der Berg". Honorifics and post-nominals are ignored. */
export function getFamilyName(name: string): string {
  const words = removeHonorifics(name.replace(ANNOTATIONS, '')).replace(POST_NOMINALS, '').split(/\s+/);
  let startIndex = words.length - 1;
  // The first word is a given name even when it is spelt like a particle, as in "Di Walker".
  while (startIndex > 1 && PARTICLE.test(words[startIndex - 1] ?? '')) startIndex -= 1;
  return words.slice(startIndex).join(' ');
}
