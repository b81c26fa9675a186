import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and its last focused value otherwise. `value` must be memoised. */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return isFocused ? value : lastValue;
}
