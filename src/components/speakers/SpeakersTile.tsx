export function SpeakersTile(): null {
  return null;
}
