import { deleteAccount } from '@/api/account';
import { NetworkError } from '@/api/errors';
import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import { onQuerySuccess } from '@/queries/onQuerySuccess';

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
      void Promise.race([nextSignOut, waitForProfileFetch(scope)]).then(async (outcome) => {
        if (outcome === 'unauthorized') await auth.signOut(scope, 'accountDeleted');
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

/** Once the profile has been fetched again, a 401 has another cause and must not delete the queue. */
function waitForProfileFetch({ api, queryClient }: UserScope): Promise<'accountExists'> {
  return new Promise((resolve) => {
    const unsubscribe = onQuerySuccess(queryClient, createCurrentUserQuery(api).queryKey, ({ isFetched }) => {
      if (!isFetched) return;
      unsubscribe();
      resolve('accountExists');
    });
  });
}
