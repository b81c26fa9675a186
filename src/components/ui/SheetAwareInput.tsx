import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentProps, ReactNode } from 'react';
import { TextInput } from 'react-native';

import { MAX_FONT_SCALE } from './AppText';

const SheetInput = cssInterop(BottomSheetTextInput, { className: 'style' }) as unknown as typeof TextInput;

/** A sheet moves above the keyboard only for its own kind of input, which fails outside a sheet. */
export function SheetAwareInput(
  props: ComponentProps<typeof TextInput> & { ref?: React.Ref<TextInput> },
): ReactNode {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet ? SheetInput : TextInput;
  return <Input maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
