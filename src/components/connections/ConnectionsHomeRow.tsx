export function ConnectionsHomeRow(): null {
  return null;
}
