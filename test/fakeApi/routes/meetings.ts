import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addMeetingRoutes(_router: FakeRouter, _data: FakeData) {
  return {};
}
