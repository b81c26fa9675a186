import { t } from '@/i18n';
import type { SharedDocument } from '@/services/sharingService';

import { useServices } from './useServices';
import { useToast } from '../ui/useToast';

/** Returns a function that opens the share sheet. It never rejects: a failure appears as a toast. */
export function useShareDocument(): (document: SharedDocument) => Promise<void> {
  const { sharing, crashReporter } = useServices();
  const showToast = useToast();

  return (document) =>
    sharing.shareDocument(document).catch((error) => {
      crashReporter.reportError(error);
      showToast({ message: t('common.unexpectedError') });
    });
}
