import type { ReactNode } from 'react';
import { type Control, useController, type UseFormSetFocus } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';

import { JOB_ROLES, type RegistrationValues, STATES } from '@/helpers/registration/registrationForm';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { t } from '@/i18n';

import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';

const JOB_ROLE_OPTIONS = JOB_ROLES.map((value) => ({ value, label: t(`registration.jobRoles.${value}`) }));
const STATE_OPTIONS = STATES.map((value) => ({ value, label: t(`registration.states.${value}`) }));

interface RegistrationFieldsProps {
  control: Control<RegistrationValues>;
  setFocus: UseFormSetFocus<RegistrationValues>;
}

export function RegistrationFields({ control, setFocus }: RegistrationFieldsProps): ReactNode {
  const jobRole = useController({ control, name: 'jobRole' });
  const state = useController({ control, name: 'state' });
  const isSingleColumn = useIsLargeText();
  const rowClass = isSingleColumn ? 'gap-3' : 'flex-row gap-3';
  const columnClass = isSingleColumn ? undefined : 'flex-1';

  function createNextKeyProps(nextField: keyof RegistrationValues): TextInputProps {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextField) };
  }

  return (
    <>
      <View className={rowClass}>
        <TextField
          control={control}
          name="firstName"
          label={t('registration.firstName')}
          autoComplete="given-name"
          autoCapitalize="words"
          autoCorrect={false}
          className={columnClass}
          {...createNextKeyProps('lastName')}
        />
        <TextField
          control={control}
          name="lastName"
          label={t('registration.lastName')}
          autoComplete="family-name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          className={columnClass}
        />
      </View>
      <View className={rowClass}>
        <SelectField
          label={t('registration.jobRole')}
          options={JOB_ROLE_OPTIONS}
          value={jobRole.field.value}
          onChange={jobRole.field.onChange}
          errorMessage={jobRole.fieldState.error?.message}
          className={columnClass}
        />
        <SelectField
          label={t('registration.state')}
          options={STATE_OPTIONS}
          value={state.field.value}
          valueLabel={state.field.value}
          onChange={state.field.onChange}
          errorMessage={state.fieldState.error?.message}
          className={columnClass}
        />
      </View>
      <TextField
        control={control}
        name="company"
        label={t('registration.company')}
        autoComplete="organization"
        autoCapitalize="words"
        {...createNextKeyProps('mobile')}
      />
      <TextField
        control={control}
        name="mobile"
        label={t('registration.mobile')}
        autoComplete="tel"
        inputMode="tel"
        {...createNextKeyProps('cpdNumber')}
      />
      <TextField
        isOptional
        control={control}
        name="cpdNumber"
        label={t('registration.cpdNumber')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
