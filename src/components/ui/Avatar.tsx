import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { twJoin, twMerge } from 'tailwind-merge';

import { getInitials } from '@/helpers/text/names';
import { useServices } from '@/hooks/device/useServices';
import { type Tone, TONE_BACKGROUND_CLASSES } from '@/tokens/colors';

import { AppText } from './AppText';

const TONES: Tone[] = ['info', 'primary', 'danger', 'warning', 'success'];

const SIZES = {
  small: { className: 'size-11 rounded-xl', textVariant: 'strong' },
  medium: { className: 'size-16 rounded-2xl', textVariant: 'heading' },
  large: { className: 'size-24 rounded-3xl', textVariant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  /** Relative to the address of the API. */
  imageUrl?: string | null;
  kind?: 'person' | 'company';
  size?: keyof typeof SIZES;
}

/** Shows initials until the image has loaded, and when there is none. */
export function Avatar({ name, imageUrl, kind = 'person', size = 'small' }: AvatarProps): ReactNode {
  const { apiUrl } = useServices();
  const [loadedImage, setLoadedImage] = useState<{ url: string; isSquare: boolean }>();
  const { className, textVariant } = SIZES[size];
  const tone = chooseTone(name);
  const showsImage = Boolean(imageUrl) && imageUrl === loadedImage?.url;
  // A square logo fills the frame like an app icon. A wordmark needs a margin.
  const fillsFrame = kind === 'person' || loadedImage?.isSquare;

  return (
    <View
      aria-hidden
      className={twMerge(
        'items-center justify-center overflow-hidden',
        className,
        kind === 'person' && 'rounded-full',
        // Logos are drawn for a white page, and many are transparent.
        showsImage ? 'border border-border bg-white' : TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      {!showsImage && (
        <AppText variant={textVariant} color={tone} allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
      {imageUrl ? (
        <View className={twJoin('absolute', fillsFrame ? 'inset-0' : 'inset-1')}>
          <Image
            source={apiUrl + imageUrl}
            recyclingKey={imageUrl}
            cachePolicy="memory-disk"
            contentFit={kind === 'person' ? 'cover' : 'contain'}
            onLoad={({ source }) =>
              setLoadedImage({ url: imageUrl, isSquare: source.width === source.height })
            }
            style={StyleSheet.absoluteFill}
          />
        </View>
      ) : null}
    </View>
  );
}

/** The same name always gets the same tone. */
function chooseTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'primary';
}
