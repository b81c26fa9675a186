export function MeetingsHomeRow(): null {
  return null;
}
