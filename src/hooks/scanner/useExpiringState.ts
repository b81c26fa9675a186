import { useEffect, useState } from 'react';

/** State that resets to null `durationMs` after each change. */
export function useExpiringState<Value extends object>(
  durationMs: number,
): [value: Value | null, setValue: (value: Value | null) => void] {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    if (!value) return;
    const timer = setTimeout(() => setValue(null), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, value]);

  return [value, setValue];
}
