import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_NOTE_LENGTH } from '@/helpers/contacts/mergeNote';
import type { NoteDraft } from '@/hooks/contacts/useNoteDraft';
import { usePalette } from '@/hooks/ui/usePalette';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { getInputClasses } from '../ui/FieldFrame';
import { IconLabel } from '../ui/IconLabel';
import { SheetAwareInput } from '../ui/SheetAwareInput';

interface NoteFieldProps {
  draft: NoteDraft;
  isShared: boolean;
  autoFocus?: boolean;
}

export function NoteField({ draft: { text, changeText }, isShared, autoFocus }: NoteFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View className="gap-1.5">
      <SheetAwareInput
        multiline
        autoFocus={autoFocus}
        aria-label={t('connections.fields.note')}
        placeholder={t('connections.notePlaceholder')}
        placeholderTextColor={palette.secondary}
        maxLength={MAX_NOTE_LENGTH}
        textAlignVertical="top"
        value={text}
        onChangeText={changeText}
        className={getInputClasses({ isInvalid: false, className: 'h-24 leading-6' })}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <NoteAudience isShared={isShared} />
        </View>
        {text !== '' && (
          <AppText variant="detail" color={text.length < MAX_NOTE_LENGTH ? 'secondary' : 'danger'}>
            {t('connections.noteLength', { length: text.length, maxLength: MAX_NOTE_LENGTH })}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function NoteAudience({ isShared }: { isShared: boolean }): ReactNode {
  return isShared ? (
    <IconLabel icon="people" label={t('connections.noteIsShared')} />
  ) : (
    <IconLabel icon="privacy" label={t('connections.noteIsPrivate')} />
  );
}
