import type { ReactNode } from 'react';

import { t } from '@/i18n';

import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  errorMessage,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <AppText color="secondary">{message}</AppText>
      {children}
      <ErrorBanner message={errorMessage} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        isLoading={isLoading}
        onPress={onConfirm}
        className="mt-2"
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
