import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { twJoin } from 'tailwind-merge';

import { t } from '@/i18n';

import { Card } from './Card';

const TITLE_WIDTH_CLASSES = ['w-4/5', 'w-11/12', 'w-3/5', 'w-3/4', 'w-2/3'];

export function Skeleton(): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
        {TITLE_WIDTH_CLASSES.map((widthClass) => (
          <Card key={widthClass} className="flex-row gap-3 p-3">
            <View className="size-14 rounded-xl bg-control" />
            <View className="flex-1 gap-3">
              <View className={twJoin('h-3.5 rounded-full bg-control', widthClass)} />
              <View className="h-3.5 w-1/2 rounded-full bg-control" />
              <View className="h-3.5 w-1/4 rounded-full bg-control" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
