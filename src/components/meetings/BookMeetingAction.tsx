import type { Exhibitor } from '@/types/api';

export function BookMeetingAction(_props: { exhibitor: Exhibitor }): null {
  return null;
}
