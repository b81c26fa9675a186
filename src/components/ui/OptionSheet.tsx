import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { ChoiceProps } from './option';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: SheetProps & ChoiceProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              className={twJoin(
                'min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2',
                isSelected ? 'bg-primary-background' : 'bg-card',
              )}
            >
              <AppText className="flex-1">{option.label}</AppText>
              <Icon
                name={isSelected ? 'checkCircle' : 'radioOff'}
                size={22}
                color={isSelected ? 'primary' : 'secondary'}
              />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
