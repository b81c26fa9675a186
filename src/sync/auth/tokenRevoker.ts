import { deleteAuthSession } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { createSerialExecutor } from '@/helpers/async/createSerialExecutor';
import type { DeviceServices } from '@/services/deviceServices';

const TOKENS_KEY = 'cuspid.v1.tokens-to-revoke';

/** Completes sign-outs that were made offline. Until a token is revoked, its device receives push messages. */
export interface TokenRevoker {
  addToken(token: string): Promise<void>;
  /** Keeps each token whose revocation the server did not confirm. */
  revokeTokens(): Promise<void>;
}

export function createTokenRevoker({ secureStorage, apiUrl, httpAdapter }: DeviceServices): TokenRevoker {
  const runSerially = createSerialExecutor();

  async function loadTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(TOKENS_KEY)) ?? '[]');
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runSerially(async () => {
      const tokens = update(await loadTokens());
      if (tokens.length > 0) await secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
      else await secureStorage.removeItem(TOKENS_KEY);
    });
  }

  async function revokeToken(token: string): Promise<void> {
    const isRevoked = await deleteAuthSession(
      createApiClient({ baseUrl: apiUrl, adapter: httpAdapter, token }),
    ).then(
      () => true,
      (error) => error instanceof ApiError && error.status === 401,
    );
    if (isRevoked) await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  return {
    addToken: (token) => updateTokens((tokens) => [...tokens, token]),
    async revokeTokens() {
      await Promise.all((await loadTokens()).map(revokeToken));
    },
  };
}
