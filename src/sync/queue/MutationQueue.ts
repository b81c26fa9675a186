import { isRejection } from '@/api/errors';
import { RetryLoop } from '@/helpers/async/RetryLoop';
import type { MutationContext, MutationDefinition } from '@/queries/mutationDefinition';
import { createQueueStore, type QueuedMutation, type QueueStore } from '@/stores/queueStore';

import type { QueueStorage } from './queueStorage';

interface MutationQueueOptions {
  definitions: MutationDefinition<unknown>[];
  context: MutationContext;
  storage: QueueStorage;
  createId: () => string;
  /** Receives each error that causes a retry. */
  onError: (error: unknown) => void;
}

/**
 * One user's persistent queue of writes. A mutation is stored before it is reported as saved, and
 * removed only after the server has responded and the response is in the persisted cache.
 */
export class MutationQueue {
  readonly store: QueueStore;

  private readonly definitionsByType: Map<string, MutationDefinition<unknown>>;
  private readonly loopsByResource = new Map<string, RetryLoop>();
  private lastSequence: number;
  private isStopped = false;

  static async loadQueue(options: MutationQueueOptions): Promise<MutationQueue> {
    return new MutationQueue(options, await options.storage.loadMutations());
  }

  private constructor(
    private readonly options: MutationQueueOptions,
    mutations: QueuedMutation[],
  ) {
    this.store = createQueueStore(mutations);
    this.lastSequence = mutations.at(-1)?.sequence ?? 0;
    this.definitionsByType = new Map(options.definitions.map((definition) => [definition.type, definition]));
    for (const { resource } of options.definitions) {
      this.loopsByResource.set(
        resource,
        new RetryLoop(() => this.sendNextMutation(resource), options.onError),
      );
    }
  }

  /** Resolves with the mutation's id once it is stored. Rejects, and queues nothing, when storage fails. */
  async enqueueMutation<Payload>({ type }: MutationDefinition<Payload>, payload: Payload): Promise<string> {
    const id = this.options.createId();
    await this.appendMutation({ id, type, payload });
    return id;
  }

  /** Moves a rejected mutation to the end of the queue. */
  async resendMutation(id: string): Promise<void> {
    const mutation = this.store.getState().rejected.find((rejected) => rejected.id === id);
    if (mutation) await this.appendMutation(mutation);
  }

  async dismissRejection(id: string): Promise<void> {
    await this.options.storage.removeMutation(id);
    this.store.setState(({ rejected }) => ({ rejected: omitMutation(rejected, id) }));
  }

  isResendable({ type, payload }: QueuedMutation): boolean {
    return this.definitionsByType.get(type)?.isResendable?.(payload) ?? false;
  }

  /** Sends pending mutations now, whatever their backoff. */
  flushQueue(): void {
    this.loopsByResource.forEach((loop) => loop.requestImmediateRun());
  }

  /** Stops sending. Stored mutations stay for the next `loadQueue`. */
  stopQueue(): void {
    this.isStopped = true;
    this.loopsByResource.forEach((loop) => loop.stopLoop());
  }

  private async appendMutation({ id, type, payload }: Omit<QueuedMutation, 'sequence'>): Promise<void> {
    const definition = this.definitionsByType.get(type);
    if (!definition) throw new Error(`Mutation type "${type}" is not in MUTATION_DEFINITIONS`);
    this.lastSequence += 1;
    const mutation = { id, sequence: this.lastSequence, type, payload };

    await this.options.storage.saveMutation(mutation);
    this.store.setState(({ pending, rejected }) => ({
      pending: [...omitMutation(pending, id), mutation],
      rejected: omitMutation(rejected, id),
    }));
    this.loopsByResource.get(definition.resource)?.requestRun();
  }

  private async sendNextMutation(resource: string): Promise<void> {
    const mutation = this.store
      .getState()
      .pending.find(({ type }) => this.definitionsByType.get(type)?.resource === resource);
    if (!mutation) return;

    const rejection = await this.sendMutation(mutation);
    // After sign-out, the stored items belong to the next instance or have been deleted with the account.
    if (this.isStopped) return;
    await (rejection ? this.markRejected({ ...mutation, rejection }) : this.markAcknowledged(mutation));
    this.loopsByResource.get(resource)?.requestRun();
  }

  /** Returns the server's rejection, if any. Throws when the mutation should be retried. */
  private async sendMutation({ type, payload }: QueuedMutation): Promise<QueuedMutation['rejection']> {
    try {
      await this.definitionsByType.get(type)?.sendMutation(this.options.context, payload);
      return undefined;
    } catch (error) {
      if (!isRejection(error)) throw error;
      return { code: error.code, message: error.message };
    }
  }

  private async markAcknowledged({ id, type, payload }: QueuedMutation): Promise<void> {
    const definition = this.definitionsByType.get(type);
    for (const rejected of this.store.getState().rejected) {
      if (rejected.type === type && definition?.supersedesRejection?.(payload, rejected.payload))
        await this.dismissRejection(rejected.id);
    }
    await this.options.storage.removeMutation(id);
    this.store.setState(({ pending }) => ({ pending: omitMutation(pending, id) }));
  }

  private async markRejected(mutation: QueuedMutation): Promise<void> {
    await this.options.storage.saveMutation(mutation);
    this.store.setState(({ pending, rejected }) => ({
      pending: omitMutation(pending, mutation.id),
      rejected: [...rejected, mutation],
    }));
  }
}

function omitMutation(mutations: QueuedMutation[], id: string): QueuedMutation[] {
  return mutations.filter((mutation) => mutation.id !== id);
}
