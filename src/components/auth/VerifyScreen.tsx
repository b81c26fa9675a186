import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SIGN_IN_CODE_LENGTH, useCodeEntry } from '@/hooks/auth/useCodeEntry';
import { t } from '@/i18n';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { CodeInput } from '../ui/CodeInput';
import { IconTile } from '../ui/IconTile';
import { ScrollFrame } from '../ui/ScrollFrame';

export function VerifyScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/welcome" />;
}

function CodeForm({ email }: { email: string }): ReactNode {
  const entry = useCodeEntry(email);
  const canResend = entry.secondsUntilResend === 0;
  return (
    <ScrollFrame>
      <IconTile icon="mail" size="medium" />
      <AppText role="heading" variant="title">
        {t('auth.codeTitle')}
      </AppText>
      <AppText color="secondary" className="mb-2">
        {t('auth.codeHint', { email })}
      </AppText>
      <CodeInput
        autoFocus
        label={t('auth.codeLabel')}
        cellCount={SIGN_IN_CODE_LENGTH}
        value={entry.code}
        onChangeText={entry.changeCode}
        errorMessage={entry.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      {entry.wasResent && <Banner icon="checkCircle" tone="success" message={t('auth.resent')} />}
      <Button
        label={t('auth.signIn')}
        isDisabled={entry.code.length < SIGN_IN_CODE_LENGTH}
        isLoading={entry.isVerifying}
        onPress={entry.submitCode}
        className="mt-2"
      />
      {canResend ? (
        <Button
          variant="tonal"
          label={t('auth.resend')}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
      ) : (
        <AppText color="secondary" className="py-3 text-center">
          {t('auth.resendIn', { seconds: entry.secondsUntilResend })}
        </AppText>
      )}
      <Button variant="plain" label={t('auth.changeEmail')} onPress={() => router.dismissTo('/welcome')} />
    </ScrollFrame>
  );
}
