export function CpdExportOffer(): null {
  return null;
}
