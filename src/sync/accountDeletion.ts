import { deleteAccount } from '@/api/account';
import { NetworkError } from '@/api/errors';

import type { AuthController, SignOutReason } from './auth/AuthController';
import type { UserScope } from './userScope';

/** Deletes the account on the server, then all of its data on the phone. A failed request removes nothing. */
export async function deleteAccountAndSignOut(auth: AuthController, scope: UserScope): Promise<void> {
  // The deletion revokes the token, so a 401 can sign the user out before the request settles.
  const nextSignOut = waitForSignOut(auth);
  try {
    await deleteAccount(scope.api);
  } catch (error) {
    // The response may have been lost after the server deleted the account. A 401 then confirms the deletion.
    if (error instanceof NetworkError) {
      void nextSignOut.then(async (reason) => {
        if (reason === 'unauthorized') await auth.signOut(scope, 'accountDeleted');
      });
    }
    throw error;
  }
  await auth.signOut(scope, 'accountDeleted');
}

function waitForSignOut({ store }: AuthController): Promise<SignOutReason | undefined> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (state.status !== 'signedOut') return;
      unsubscribe();
      resolve(state.reason);
    });
  });
}
