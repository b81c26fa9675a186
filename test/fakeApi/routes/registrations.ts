import type { User } from '@/types/api';

import type { FakeData } from '../FakeData';
import { type FakeRouter, requireFound } from '../FakeRouter';

export function addRegistrationRoutes(router: FakeRouter, data: FakeData) {
  function getOwnRegistration(user: User, id: string) {
    const registration = data.listRegistrations(user).find((candidate) => candidate.id === id);
    return requireFound(registration, 'registration_not_found', 'We could not find that registration.');
  }

  router.addRoute('get', '/registrations', ({ user }) => data.listRegistrations(user));

  router.addRoute('post', '/registrations', ({ user, body }) => {
    const existing = data.listRegistrations(user).find(({ eventId }) => eventId === body.eventId);
    if (existing && existing.status !== 'cancelled') return existing;
    data.registrations = data.registrations.filter((registration) => registration !== existing);
    return data.addRegistration({
      ...body,
      cpdNumber: body.cpdNumber || null,
      userId: user.id,
      ...(existing && { id: existing.id }),
    });
  });

  router.addRoute('patch', '/registrations/{id}', ({ user, params, body }) =>
    Object.assign(getOwnRegistration(user, params.id), body),
  );

  router.addRoute('delete', '/registrations/{id}', ({ user, params }) =>
    Object.assign(getOwnRegistration(user, params.id), { status: 'cancelled' }),
  );
}
