import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/i18n';

import { AppText } from './AppText';
import { BottomInset } from './BottomInset';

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
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented prevents it from being presented again.
  const isPresentedRef = useRef(false);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal?.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      backSubscription.remove();
      if (isPresentedRef.current) modal?.dismiss();
    };
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isOpen) onClose();
  }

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
