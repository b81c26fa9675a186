export function ScanShortcut(): null {
  return null;
}
