import type { FakeData } from './FakeData';
import { requireFound } from './FakeRouter';

export function requireExhibitor(data: FakeData, exhibitorId: string) {
  const exhibitor = data.exhibitors.find(({ id }) => id === exhibitorId);
  return requireFound(exhibitor, 'exhibitor_not_found', 'This exhibitor is no longer at the event.');
}
