export function CheckInTile(): null {
  return null;
}
