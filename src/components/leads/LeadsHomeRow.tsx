export function LeadsHomeRow(): null {
  return null;
}
