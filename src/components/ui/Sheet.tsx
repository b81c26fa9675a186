import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/ui/usePalette';
import { useSheetPresentation } from '@/hooks/ui/useSheetPresentation';
import { t } from '@/i18n';

import { AppText } from './AppText';
import { BottomInset } from './BottomInset';
import { useBackgroundHiding } from './SheetHost';

const CORNER_RADIUS = 24;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

export function Sheet({ title, isOpen, onClose, children }: SheetProps & { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // Undefined for a sheet outside the navigator.
  const navigation = use(NavigationContext);
  const { modalRef, handleDismiss } = useSheetPresentation(isOpen, onClose);
  const closeSheet = useEffectEvent(onClose);
  useBackgroundHiding(isOpen);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    // The sheet is drawn above every screen, including one that a notification or a link opens.
    const unsubscribeBlur = navigation?.addListener('blur', () => closeSheet());
    return () => {
      backSubscription.remove();
      unsubscribeBlur?.();
    };
  }, [isOpen, navigation]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible sheet would hide its children from VoiceOver.
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: palette.card, borderRadius: CORNER_RADIUS }}
      handleIndicatorStyle={{ backgroundColor: palette.inputBorder }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View aria-modal onAccessibilityEscape={onClose} className="gap-3 px-4 pb-4">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </View>
        <BottomInset />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}
