export function KioskHomeRow(): null {
  return null;
}
