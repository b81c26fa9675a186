export function SponsorsTile(): null {
  return null;
}
