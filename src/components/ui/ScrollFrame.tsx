import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { BottomInset } from './BottomInset';
import { FooterBar } from './FooterBar';

/** Leaves room for a field's error message between the focused input and the keyboard. */
const KEYBOARD_CLEARANCE = 72;

interface ScrollFrameProps {
  /** A panel that continues the navigation header. Pair it with `<ScreenHeader background="card" />`. */
  headerPanel?: ReactNode;
  /** Buttons fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a form or detail screen. It keeps the focused input and the footer above the keyboard. */
export function ScrollFrame({ headerPanel, footer, children }: ScrollFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  // With large text, the footer and the keyboard together would leave no room for the input.
  const isFooterSticky = !useIsLargeText();
  const coveredHeight = footer && isFooterSticky ? footerHeight - insets.bottom : 0;

  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE + coveredHeight}
        keyboardShouldPersistTaps="handled"
      >
        {headerPanel ? (
          <View className="gap-3 rounded-b-3xl bg-card px-4 pb-5 pt-1">
            {/* Fills the gap that opens above the panel when iOS overscrolls. */}
            <View className="absolute inset-x-0 -top-96 h-96 bg-card" />
            {headerPanel}
          </View>
        ) : null}
        <View className="gap-3 p-4">{children}</View>
        {!footer && <BottomInset />}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <FooterBar>{footer}</FooterBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
