import type { FakeData } from '../FakeData';
import { type FakeRouter, HttpError } from '../FakeRouter';

export const SIGN_IN_CODE = '012345';

export function addAuthRoutes(router: FakeRouter, data: FakeData) {
  router.addRoute('post', '/auth/code', () => {});

  router.addRoute('post', '/auth/verify', ({ body: { email, code } }) => {
    if (code !== SIGN_IN_CODE)
      throw new HttpError(422, {
        code: 'code_incorrect',
        message: 'That code is not right. Check it and try again.',
      });
    const user = data.users.find((candidate) => candidate.email === email) ?? data.addUser({ email });
    return { token: data.createToken(user), user };
  });

  router.addRoute('delete', '/auth/session', ({ token }) => void data.usersByToken.delete(token));

  router.addRoute('get', '/me', ({ user }) => user);
}
