import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import type { IconName } from '@/constants/icons';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { Tone } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

/** Below this window width, the icon moves above the text. */
const MIN_WIDTH_FOR_ROW = 360;

interface HomeTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  href: Href;
}

export function HomeTile({ title, subtitle, icon, tone, href }: HomeTileProps): ReactNode {
  const isFullWidth = useIsLargeText();
  const isRow = useWindowDimensions().width >= MIN_WIDTH_FOR_ROW || isFullWidth;
  return (
    <Touchable
      onPress={() => router.navigate(href)}
      className={twJoin(
        'grow gap-2.5 rounded-xl border border-border bg-card p-2.5',
        isFullWidth ? 'basis-full' : 'basis-2/5',
        isRow && 'flex-row items-center',
      )}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="shrink">
        <AppText variant="label" className="font-semibold">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}
