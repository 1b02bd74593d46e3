import { useState } from 'react';

/** `value` as it was when `key` last changed. */
export function useLatched<T>(value: T, key: unknown): T {
  const [held, setHeld] = useState({ value, key });
  if (held.key === key) return held.value;
  setHeld({ value, key });
  return value;
}
