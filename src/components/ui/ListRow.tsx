import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: 'content' | 'danger';
  subtitle?: string | null;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** A second control. It is a sibling of the row's own, so that screen readers reach both. */
  control?: ReactNode;
  onPress?: () => void;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <View className="flex-row items-center border-t border-border">
      <Container
        onPress={onPress}
        className={twJoin('min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-3', !control && 'pr-3')}
      >
        {leading}
        <View className="flex-1">
          <AppText variant="strong" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing ?? (onPress && !control && <Icon name="chevronRight" size={18} color="secondary" />)}
      </Container>
      {control ? <View className="px-1">{control}</View> : null}
    </View>
  );
}
