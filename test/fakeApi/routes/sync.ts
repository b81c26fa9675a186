import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addSyncRoutes(_router: FakeRouter, _data: FakeData) {
  return {};
}
