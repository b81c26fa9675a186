import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

/** Fills the available width, and scrolls when its labels need more. */
export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" className="overflow-hidden rounded-xl bg-control">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-0.5"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-11 grow px-0.5 py-1"
            >
              <View
                className={twJoin(
                  'grow items-center justify-center rounded-lg border px-2',
                  isSelected ? 'border-border bg-card' : 'border-control bg-control',
                )}
              >
                <AppText variant="label" color={isSelected ? 'content' : 'secondary'}>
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
