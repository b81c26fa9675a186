import type { ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../ui/AppText';
import type { Action } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The action is hidden from screen readers, so `children` must offer it another way. */
export function SwipeToRemove({ action, children }: { action: Action; children: ReactNode }): ReactNode {
  function handleRemovePress(swipeable: SwipeableMethods): void {
    swipeable.close();
    action.onPress();
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden className="pl-2">
          <Touchable
            onPress={() => handleRemovePress(swipeable)}
            className="min-w-20 flex-1 items-center justify-center gap-1 rounded-xl bg-danger px-3"
          >
            <Icon name="delete" size={22} color="onPrimary" />
            <AppText variant="caption" color="onPrimary">
              {action.label}
            </AppText>
          </Touchable>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
