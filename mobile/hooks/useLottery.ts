import type { Draw, LotteryStatus } from '@restaurant-coupon/core/contract/benefits';
import { useEffect } from 'react';
import { drawLottery, lotteryResource } from '@/api/lottery';
import { successHaptic, tapHaptic } from '@/services/haptics';
import { keepBenefit } from './useBenefits';
import { useHasPassed } from './useHasPassed';
import { useToday } from './useNow';
import { usePersonalWrite } from './usePersonalWrite';
import { useReducedMotion } from './useReducedMotion';
import { useRefreshOnFocus } from './useRefreshOnFocus';
import { type Loadable, updateResource, useResource } from './useResource';
import type { WriteFailure } from './useWrite';

const SUSPENSE = 1800;

interface Lottery {
  status: Loadable<LotteryStatus>;
  /** Today's draw, once the drum has stopped. */
  result: Draw | undefined;
  draw: () => void;
  pending: boolean;
  failure: WriteFailure | null;
}

export function useLottery(): Lottery {
  const status = useResource(lotteryResource);
  const { data, refresh } = status;
  const today = useToday();
  const reducedMotion = useReducedMotion();
  const isDue = useHasPassed(data?.nextDrawAt);
  useRefreshOnFocus(refresh);

  // The day is the input, so a retry repeats today's request and never yesterday's.
  const { submit, pending, failure, reset } = usePersonalWrite(
    (_day: string, idempotencyKey) => drawLottery(idempotencyKey),
    async (drawn) => {
      // Kept before the drum stops, so that leaving early loses nothing.
      await Promise.all([
        updateResource(lotteryResource, () => ({ ...drawn, canDraw: false })),
        drawn.prize && keepBenefit(drawn.prize),
      ]);
      if (!reducedMotion) await new Promise((resolve) => setTimeout(resolve, SUSPENSE));
      if (drawn.won) successHaptic();
      else tapHaptic();
    },
  );

  const result = data && !data.canDraw && !isDue && !pending ? data : undefined;
  useEffect(() => {
    // After a lost reply or a draw on another phone, the server's record answers for the failed request.
    if (failure && result) reset();
  }, [failure, result, reset]);

  return { status, result, draw: () => submit(today), pending, failure };
}
