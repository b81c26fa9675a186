import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';

import { AppText } from './AppText';
import { IconLabel } from './IconLabel';

// `text-[16px]` sets no line height, which iOS misaligns in a single-line input.
export const getInputClasses = cva(
  'min-h-12 rounded-xl border bg-card px-3 py-2 font-normal text-[16px] text-content',
  {
    variants: {
      isInvalid: {
        true: 'border-danger focus:border-danger',
        false: 'border-input-border focus:border-primary',
      },
    },
  },
);

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  errorMessage?: string;
  className?: string;
}

export function FieldFrame({
  label,
  isOptional,
  errorMessage,
  className,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(errorMessage);
  return (
    <View className={twJoin('gap-1', className)}>
      <AppText variant="label">
        {label}
        {isOptional && <AppText variant="label" color="secondary">{` ${t('common.optional')}`}</AppText>}
      </AppText>
      {children}
      {errorMessage ? <IconLabel icon="error" color="danger" label={errorMessage} /> : null}
    </View>
  );
}
