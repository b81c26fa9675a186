import { createStore } from 'zustand';

import type { SignInResult } from '@/api/auth';
import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import { createCurrentUserQuery } from '@/queries/account/currentUserQuery';
import type { DeviceServices } from '@/services/deviceServices';
import { getUserPrefix, removeKeys } from '@/stores/storageKeys';

import { clearUserData } from './clearUserData';
import { type Credentials, loadCredentials, removeCredentials, saveCredentials } from './credentials';
import { createTokenRevoker, type TokenRevoker } from './tokenRevoker';
import { openUserScope, type UserScope } from '../userScope';

export type SignOutReason = 'requested' | 'unauthorized' | 'accountDeleted';

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; scope: UserScope };

/** Owns the transitions between signed out and signed in. They run one at a time. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({ status: 'restoring' }));

  private readonly runSerially = createSerialExecutor();
  private readonly tokenRevoker: TokenRevoker;

  constructor(private readonly services: DeviceServices) {
    this.tokenRevoker = createTokenRevoker(services);
  }

  /** Signs in from the stored credentials, with no request. */
  restoreUser(): Promise<void> {
    return this.runSerially(async () => {
      try {
        const credentials = await loadCredentials(this.services.secureStorage);
        this.setState(
          credentials
            ? { status: 'signedIn', scope: await this.openScope(credentials) }
            : { status: 'signedOut' },
        );
      } catch (error) {
        this.services.crashReporter.reportError(error);
        this.setState({ status: 'signedOut' });
      }
    });
  }

  signIn({ token, user }: SignInResult): Promise<void> {
    return this.runSerially(async () => {
      const credentials = { token, userId: user.id };
      await saveCredentials(this.services.secureStorage, credentials);
      const scope = await this.openScope(credentials);
      scope.queryClient.setQueryData(createCurrentUserQuery(scope.api).queryKey, user);
      this.setState({ status: 'signedIn', scope });
    });
  }

  /** When `scope` is already signed out, as it is for a late 401, only `accountDeleted` has an effect. */
  signOut(scope: UserScope, reason: SignOutReason): Promise<void> {
    return this.runSerially(async () => {
      const state = this.store.getState();
      if (state.status === 'signedIn' && state.scope === scope) await this.endScope(scope, reason);
      if (reason === 'accountDeleted') await this.removeDeletedUser(scope.userId);
    }).catch(this.services.crashReporter.reportError);
  }

  revokeSignedOutTokens(): void {
    this.tokenRevoker.revokeTokens().catch(this.services.crashReporter.reportError);
  }

  private async openScope(credentials: Credentials): Promise<UserScope> {
    const scope: UserScope = await openUserScope(
      this.services,
      credentials,
      () => void this.signOut(scope, 'unauthorized'),
    );
    return scope;
  }

  private async endScope(scope: UserScope, reason: SignOutReason): Promise<void> {
    this.setState({ status: 'signedOut', reason });
    await scope.closeScope();
    // Not awaited: it needs the network, and sign-out works offline.
    this.services.push.unregister().catch(this.services.crashReporter.reportError);
    await clearUserData(this.services, scope);
    await removeCredentials(this.services.secureStorage);
    if (reason === 'requested') {
      await this.tokenRevoker.addToken(scope.token);
      this.revokeSignedOutTokens();
    }
  }

  /** Deletion revokes the token, so a 401 or close code 4401 can sign the user out before its response arrives. */
  private async removeDeletedUser(userId: string): Promise<void> {
    if (this.store.getState().status === 'signedOut')
      this.setState({ status: 'signedOut', reason: 'accountDeleted' });
    await removeKeys(this.services.storage, getUserPrefix(userId));
  }

  private setState(state: AuthState): void {
    this.services.crashReporter.setUserId(state.status === 'signedIn' ? state.scope.userId : null);
    this.store.setState(state, true);
  }
}
