import { randomUUID } from 'node:crypto';

import { createProvisionalItem } from '@/helpers/schedule/scheduleItems';
import type { User } from '@/types/api';

import type { FakeData } from '../FakeData';
import { type FakeRouter, requireFound } from '../FakeRouter';

export function addScheduleRoutes(router: FakeRouter, data: FakeData) {
  function listItems(user: User) {
    const starredItems = data.stars.flatMap(({ id, userId, sessionId }) => {
      const session = data.sessions.find((candidate) => candidate.id === sessionId);
      return session ? [{ ...createProvisionalItem(session, userId, new Date(0)), id }] : [];
    });
    return [...starredItems, ...data.meetingItems].filter(({ userId }) => userId === user.id);
  }

  function findItem(user: User, sessionId: string) {
    return listItems(user).find((item) => item.sessionId === sessionId);
  }

  router.addRoute('get', '/schedule', ({ user }) => listItems(user));

  router.addRoute('put', '/schedule/{sessionId}', ({ user, params: { sessionId } }) => {
    if (!findItem(user, sessionId)) data.stars.push({ id: randomUUID(), userId: user.id, sessionId });
    return requireFound(
      findItem(user, sessionId),
      'session_not_found',
      'This session is no longer in the program.',
    );
  });

  router.addRoute('delete', '/schedule/{sessionId}', ({ user, params }) => {
    data.stars = data.stars.filter(
      ({ userId, sessionId }) => userId !== user.id || sessionId !== params.sessionId,
    );
  });
}
