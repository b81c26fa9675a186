import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

/** A single-choice filter that scrolls under the page margin. */
export function ChipGroup<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="py-1"
            >
              <View
                className={twJoin(
                  'min-h-9 justify-center rounded-full border px-4',
                  isSelected ? 'border-content bg-content' : 'border-border bg-card',
                )}
              >
                <AppText variant="label" color={isSelected ? 'background' : 'content'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
