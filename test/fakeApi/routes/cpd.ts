import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addCpdRoutes(_router: FakeRouter, _data: FakeData) {
  return {};
}
