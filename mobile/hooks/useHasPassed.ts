import type { Instant } from '@restaurant-coupon/core/time/japanTime';
import { useCallback } from 'react';
import { useNow } from './useNow';

/** Whether the instant has come, redrawing the caller when it does. With no instant there is nothing to wait for. */
export function useHasPassed(instant: string | null | undefined): boolean {
  const due = instant ? Date.parse(instant) : -Infinity;
  return useNow(useCallback((from: Instant) => (from < due ? due : Infinity), [due])) >= due;
}
