export function CpdHomeRow(): null {
  return null;
}
