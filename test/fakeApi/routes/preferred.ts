import type { Schemas } from '@/types/api';

import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addPreferredRoutes(router: FakeRouter, data: FakeData) {
  const rowsByKey = new Map<string, Schemas['PreferredExhibitor']>();

  function listPreferred(user = data.user) {
    return [...rowsByKey.values()].filter(({ userId }) => userId === user.id);
  }

  function addPreferred(exhibitorId: string, user = data.user) {
    const { eventId } = data.requireExhibitor(exhibitorId);
    const row = { userId: user.id, eventId, exhibitorId, createdAt: new Date().toISOString() };
    rowsByKey.set(`${user.id}/${exhibitorId}`, row);
    return row;
  }

  router.addRoute('get', '/preferred', ({ user }) => listPreferred(user));
  router.addRoute('put', '/preferred/{exhibitorId}', ({ user, params }) =>
    addPreferred(params.exhibitorId, user),
  );
  router.addRoute('delete', '/preferred/{exhibitorId}', ({ user, params }) => {
    rowsByKey.delete(`${user.id}/${params.exhibitorId}`);
  });

  return { listPreferred, addPreferred };
}
