import type { ReactNode } from 'react';

import { useShareDocument } from '@/hooks/device/useShareDocument';
import { t } from '@/i18n';
import { useEvent } from '@/providers/contexts';

import { IconButton } from '../ui/IconButton';

interface CsvExportButtonProps {
  /** Follows the event's slug in the file name. */
  listName: string;
  createCsv: () => string;
}

export function CsvExportButton({ listName, createCsv }: CsvExportButtonProps): ReactNode {
  const event = useEvent();
  const shareDocument = useShareDocument();
  return (
    <IconButton
      icon="share"
      label={t('connections.export')}
      onPress={() =>
        shareDocument({ baseName: `${event.slug}-${listName}`, format: 'csv', content: createCsv() })
      }
    />
  );
}
