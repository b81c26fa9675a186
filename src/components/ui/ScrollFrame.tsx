import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BottomInset } from './BottomInset';
import { FooterBar } from './FooterBar';

/** Leaves room for a field's error message between the focused input and the keyboard. */
const KEYBOARD_CLEARANCE = 72;

interface ScrollFrameProps {
  /** A panel that continues the navigation header. Pair it with `<ScreenHeader background="card" />`. */
  hero?: ReactNode;
  /** Buttons fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a form or detail screen. It scrolls the focused input above the keyboard. */
export function ScrollFrame({ hero, footer, children }: ScrollFrameProps): ReactNode {
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
        {hero ? (
          <View className="gap-3 rounded-b-3xl bg-card px-4 pb-5 pt-1">
            {/* Fills the gap that opens above the panel when iOS overscrolls. */}
            <View className="absolute inset-x-0 -top-96 h-96 bg-card" />
            {hero}
          </View>
        ) : null}
        <View className="gap-3 p-4">{children}</View>
        {!footer && <BottomInset />}
      </KeyboardAwareScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}
