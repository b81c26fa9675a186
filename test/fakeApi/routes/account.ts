import type { FakeData } from '../FakeData';
import type { FakeRouter } from '../FakeRouter';

export function addAccountRoutes(router: FakeRouter, data: FakeData) {
  // The user's other rows become unreachable, because the next sign-in creates a new user id.
  router.addRoute('delete', '/account', ({ user }) => {
    data.users = data.users.filter(({ id }) => id !== user.id);
    for (const [token, { id }] of data.usersByToken) if (id === user.id) data.usersByToken.delete(token);
  });
}
