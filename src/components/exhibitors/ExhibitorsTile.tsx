export function ExhibitorsTile(): null {
  return null;
}
