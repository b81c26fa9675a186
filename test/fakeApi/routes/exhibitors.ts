import { addAccountRoutes } from './account';
import { addPreferredRoutes } from './preferred';
import { addVoteRoutes } from './votes';
import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addExhibitorRoutes(router: FakeRouter, data: FakeData) {
  addAccountRoutes(router, data);
  return { ...addPreferredRoutes(router, data), ...addVoteRoutes(router, data) };
}
