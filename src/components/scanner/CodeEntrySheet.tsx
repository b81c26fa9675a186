import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import type { ScanTarget } from '@/helpers/scanner/scan';
import {
  findInvalidCharacter,
  isShortCode,
  normaliseShortCode,
  SHORT_CODE_LENGTH,
} from '@/helpers/scanner/shortCode';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CodeInput } from '../ui/CodeInput';
import { Sheet } from '../ui/Sheet';

// Both keyboards have letters and digits, and no suggestions.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CodeFormProps {
  target: ScanTarget;
  onSubmit: (code: string) => void;
}

export function CodeEntrySheet({
  isOpen,
  onClose,
  ...formProps
}: CodeFormProps & { isOpen: boolean; onClose: () => void }): ReactNode {
  return (
    <Sheet title={t(`scanner.${formProps.target}.codeTitle`)} isOpen={isOpen} onClose={onClose}>
      <CodeForm {...formProps} />
    </Sheet>
  );
}

function CodeForm({ target, onSubmit }: CodeFormProps): ReactNode {
  const [code, setCode] = useState('');
  const character = findInvalidCharacter(code);

  function submitCode(): void {
    if (!isShortCode(code)) return;
    Keyboard.dismiss();
    setCode('');
    onSubmit(code);
  }

  return (
    <>
      <AppText color="secondary">{t(`scanner.${target}.codeHint`)}</AppText>
      <CodeInput
        autoFocus
        label={t('scanner.codeLabel')}
        cellCount={SHORT_CODE_LENGTH}
        value={code}
        onChangeText={(text) => setCode(normaliseShortCode(text).slice(0, SHORT_CODE_LENGTH))}
        onSubmitEditing={submitCode}
        errorMessage={character && t('scanner.invalidCharacter', { character })}
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="done"
      />
      <Button
        label={t('scanner.submitCode')}
        isDisabled={!isShortCode(code)}
        onPress={submitCode}
        className="mt-1"
      />
    </>
  );
}
