import type { ReactNode } from 'react';
import { type TextInputProps, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { twMerge } from 'tailwind-merge';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { SheetAwareInput } from './SheetAwareInput';

const ROW_STYLE = { gap: 6 };

interface CodeInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  cellCount: number;
  errorMessage?: string;
}

/** `onChangeText` receives the raw text. The caller removes separators and limits the length. */
export function CodeInput({ label, cellCount, errorMessage, ...inputProps }: CodeInputProps): ReactNode {
  return (
    <FieldFrame label={label} errorMessage={errorMessage} className="gap-2">
      <CodeField
        aria-label={label}
        accessibilityHint={errorMessage}
        InputComponent={SheetAwareInput}
        cellCount={cellCount}
        // The default limit would truncate a pasted code that contains a space.
        maxLength={undefined}
        rootStyle={ROW_STYLE}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            className={twMerge(
              'h-14 flex-1 items-center justify-center rounded-xl border border-input-border bg-card',
              isFocused && 'border-2 border-primary',
              errorMessage && 'border-danger',
            )}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {symbol}
            </AppText>
          </View>
        )}
        {...inputProps}
      />
    </FieldFrame>
  );
}
