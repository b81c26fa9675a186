import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';

import { FieldFrame, type FieldFrameProps, getInputClasses } from './FieldFrame';
import { SheetAwareInput } from './SheetAwareInput';

interface TextFieldProps<Values extends FieldValues>
  extends Omit<FieldFrameProps, 'errorMessage'>, TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A labelled input bound to one field of a react-hook-form form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
  className,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
      className={className}
    >
      <SheetAwareInput
        ref={ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={palette.secondary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={getInputClasses({
          isInvalid: fieldState.invalid,
          className: inputProps.multiline && 'h-24',
        })}
        {...inputProps}
      />
    </FieldFrame>
  );
}
