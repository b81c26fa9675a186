import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Avatar } from './Avatar';

/** A longer name is set in smaller type, so that it does not fill a small screen. */
const MAX_TITLE_LENGTH = 32;

interface ProfileHeadingProps {
  name: string;
  imageUrl: string | null;
  kind: 'person' | 'company';
  subtitle?: string;
  pills: ReactNode;
}

/** The centred image, name and pills at the top of a person's or company's screen. */
export function ProfileHeading({ name, imageUrl, kind, subtitle, pills }: ProfileHeadingProps): ReactNode {
  return (
    <View className="items-center gap-3">
      <Avatar name={name} imageUrl={imageUrl} kind={kind} size="large" />
      <View className="w-full gap-1">
        <AppText
          role="heading"
          variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          className="text-center"
        >
          {name}
        </AppText>
        {subtitle ? (
          <AppText color="secondary" className="text-center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="w-full flex-row flex-wrap justify-center gap-1.5">{pills}</View>
    </View>
  );
}
