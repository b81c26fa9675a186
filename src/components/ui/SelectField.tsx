import { type ReactNode, useState } from 'react';

import { t } from '@/i18n';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps, getInputClasses } from './FieldFrame';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldFrameProps, ChoiceProps<Value> {
  /** Replaces the selected option's label in the closed field. */
  valueLabel?: string;
}

export function SelectField<Value>({
  options,
  value,
  valueLabel,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const text = valueLabel ?? options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={text}
        accessibilityHint={frameProps.errorMessage}
        onPress={() => setIsOpen(true)}
        className={getInputClasses({
          isInvalid: Boolean(frameProps.errorMessage),
          className: 'flex-row items-center gap-1',
        })}
      >
        <AppText color={text ? 'content' : 'secondary'} numberOfLines={1} className="flex-1">
          {text ?? t('common.choose')}
        </AppText>
        <Icon name="chevronDown" size={18} />
      </Touchable>
      <OptionSheet
        title={frameProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
