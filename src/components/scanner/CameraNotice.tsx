import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { type Action, Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

interface CameraNoticeProps {
  title: string;
  message: string;
  action: Action;
}

/** Replaces the viewfinder while the camera cannot be used. */
export function CameraNotice({ title, message, action }: CameraNoticeProps): ReactNode {
  return (
    <View className="max-w-sm items-center gap-2 px-2">
      <View className="size-20 items-center justify-center rounded-full bg-white/10">
        <Icon name="camera" size={36} color="onDark" />
      </View>
      <AppText role="heading" variant="heading" color="onDark" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color="onDark" className="text-center opacity-80">
        {message}
      </AppText>
      <Button {...action} className="mt-3" />
    </View>
  );
}
