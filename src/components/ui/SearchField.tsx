import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/i18n';

import { MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-control pl-3">
      <Icon name="search" size={20} color="secondary" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        // Android would wrap a long placeholder.
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 pr-3 font-normal text-[16px] text-content"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          size={18}
          color="secondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
