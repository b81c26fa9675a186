import { isRejection } from '@/api/errors';
import { putSettings } from '@/api/settings';
import { RetryLoop } from '@/helpers/async/RetryLoop';
import type { MutationContext } from '@/queries/mutationDefinition';
import { onQuerySuccess } from '@/queries/onQuerySuccess';
import { createSettingsQuery } from '@/queries/settings/settingsQuery';
import type { DeviceServices } from '@/services/deviceServices';
import type { Unsubscribe } from '@/types/device';

/**
 * Keeps the server's push token for this device current. It bypasses the mutation queue, which outlives
 * the sign-in that a token belongs to.
 */
export class PushRegistration {
  private readonly loop: RetryLoop;
  private readonly unsubscribe: Unsubscribe;
  private isStopped = false;

  constructor(
    private readonly services: DeviceServices,
    private readonly context: MutationContext,
    onError: (error: unknown) => void,
  ) {
    this.loop = new RetryLoop(() => this.updateToken(), onError);
    // The system can replace a token, and the server removes one that APNs or FCM has rejected.
    this.unsubscribe = onQuerySuccess(
      context.queryClient,
      createSettingsQuery(context.api).queryKey,
      ({ isFetched }) => {
        if (isFetched) this.requestUpdate();
      },
    );
  }

  requestUpdate(): void {
    this.loop.requestImmediateRun();
  }

  stopUpdates(): void {
    this.isStopped = true;
    this.loop.stopLoop();
    this.unsubscribe();
  }

  private async updateToken(): Promise<void> {
    const { notifications, push } = this.services;
    // Without permission no push is shown. Without a token, the server sends its notices by email.
    if ((await notifications.getPermission()) !== 'granted') return this.saveToken(null);
    const token = await push.register();
    if (token) await this.saveToken(token);
  }

  private async saveToken(pushToken: string | null): Promise<void> {
    const { api, queryClient, updateQuery } = this.context;
    const query = createSettingsQuery(api);
    const storedToken = queryClient.getQueryData(query.queryKey)?.pushToken ?? null;
    if (this.isStopped || pushToken === storedToken) return;

    const request = { pushToken, pushPlatform: pushToken ? this.services.pushPlatform : null };
    try {
      await putSettings(api, request);
      // The response's lead time is ignored, because a queued write may have changed it since.
      await updateQuery(query, (settings) => settings && { ...settings, ...request });
    } catch (error) {
      if (!isRejection(error)) throw error;
    }
  }
}
