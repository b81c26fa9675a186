import { t } from '@/i18n';
import type { SharedDocument } from '@/services/sharingService';

import { useServices } from './useServices';
import { useToast } from '../ui/useToast';

/** Returns a function that opens the share sheet. It never rejects: a failure appears as a toast. */
export function useShareDocument(): (document: SharedDocument | Promise<SharedDocument>) => Promise<void> {
  const { sharing, crashReporter } = useServices();
  const showToast = useToast();

  return async (document) => {
    try {
      await sharing.shareDocument(await document);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('common.unexpectedError') });
    }
  };
}
