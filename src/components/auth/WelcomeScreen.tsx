import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useAuthState } from '@/hooks/auth/useAuthState';
import { useEmailForm } from '@/hooks/auth/useEmailForm';
import { t } from '@/i18n';
import { BRAND_GRADIENT } from '@/tokens/colors';

import { AppText } from '../ui/AppText';
import { Banner, ErrorBanner } from '../ui/Banner';
import { BottomInset } from '../ui/BottomInset';
import { Button } from '../ui/Button';
import { GradientBackdrop } from '../ui/GradientBackdrop';
import { LightStatusBar } from '../ui/LightStatusBar';
import { Logo } from '../ui/Logo';
import { TextField } from '../ui/TextField';
import { TopInset } from '../ui/TopInset';

/** Keeps the button below the input above the keyboard. */
const KEYBOARD_CLEARANCE = 112;
const CONTENT_STYLE = { flexGrow: 1 };

export function WelcomeScreen(): ReactNode {
  return (
    <View className="flex-1">
      <LightStatusBar />
      <GradientBackdrop gradient={BRAND_GRADIENT} />
      <TopInset />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        <View className="grow items-center justify-center gap-2 px-4 py-10">
          <Logo size={80} />
          <AppText role="heading" variant="display" color="onDark" className="mt-2">
            {t('common.appName')}
          </AppText>
          <AppText color="onDark" className="text-center opacity-90">
            {t('auth.tagline')}
          </AppText>
          <AppText variant="label" color="onDark" className="mt-5 text-center">
            {t('auth.cities')}
          </AppText>
        </View>
        <View className="rounded-t-3xl bg-card">
          <EmailForm />
          <BottomInset />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

function EmailForm(): ReactNode {
  const authState = useAuthState();
  const signOutReason = authState.status === 'signedOut' ? authState.reason : undefined;
  const { control, isSubmitting, errorMessage, submitForm, enterExistingCode } = useEmailForm();
  return (
    <View className="gap-3 p-5 pt-6">
      <View>
        <AppText role="heading" variant="heading">
          {t('auth.signIn')}
        </AppText>
        <AppText variant="detail" color="secondary">
          {t('auth.signInHint')}
        </AppText>
      </View>
      {signOutReason === 'unauthorized' && <Banner icon="info" tone="info" message={t('auth.signedOut')} />}
      {signOutReason === 'accountDeleted' && (
        <Banner icon="checkCircle" tone="success" message={t('account.deleted')} />
      )}
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner message={errorMessage} />
      <Button label={t('auth.requestCode')} isLoading={isSubmitting} onPress={submitForm} />
      {enterExistingCode && <Button variant="tonal" label={t('auth.haveCode')} onPress={enterExistingCode} />}
    </View>
  );
}
