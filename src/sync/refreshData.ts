import { isCancelledError } from '@tanstack/react-query';

import { isRejection } from '@/api/errors';
import type { MutationContext } from '@/queries/mutationDefinition';

/** Refetches the queries in use and marks the others as stale. Rejects when a retry could succeed. */
export async function refreshData({ queryClient }: MutationContext): Promise<void> {
  try {
    await queryClient.invalidateQueries(undefined, { throwOnError: true, cancelRefetch: false });
  } catch (error) {
    if (!isRejection(error) && !isCancelledError(error)) throw error;
  }
}
