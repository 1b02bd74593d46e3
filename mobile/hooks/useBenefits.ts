import type { Benefit, BenefitUse } from '@restaurant-coupon/core/contract/benefits';
import { japanIso } from '@restaurant-coupon/core/time/japanTime';
import { useEffect, useMemo } from 'react';
import { benefitsResource, changeBenefit } from '@/api/benefits';
import { RefusedError } from '@/api/errors';
import {
  type PendingChange,
  queueBenefitChange,
  settleBenefitChange,
  useBenefitChangeStore,
} from '@/stores/benefitChangeStore';
import { useSessionStore } from '@/stores/sessionStore';
import { appNow } from '@/stores/syncStore';
import { type Loadable, RETRY_INTERVAL, updateResource, useResource } from './useResource';
import { useIsMember } from './useSession';

/** The personal coupons, with the diner's unconfirmed changes already applied. */
export function useBenefits(): Loadable<Benefit[]> {
  const benefits = useResource(benefitsResource);
  const pending = useBenefitChangeStore((state) => state.pending);
  const data = useMemo(
    () =>
      benefits.data?.map((benefit) => {
        const change = pending.find(({ benefitId }) => benefitId === benefit.id)?.change;
        return change && !benefit.usedAt ? { ...benefit, ...change } : benefit;
      }),
    [benefits.data, pending],
  );
  return { ...benefits, data };
}

/** Adds a benefit that the server has just returned, or replaces the phone's copy of it. */
export function keepBenefit(benefit: Benefit): Promise<void> {
  return updateResource(benefitsResource, (known = []) =>
    known.some(({ id }) => id === benefit.id)
      ? known.map((other) => (other.id === benefit.id ? benefit : other))
      : [benefit, ...known],
  );
}

function queue(benefit: Benefit, change: BenefitUse): void {
  queueBenefitChange({ benefitId: benefit.id, byMember: useSessionStore.getState().token !== null, change });
}

export function markUsed(benefit: Benefit): void {
  queue(benefit, { usedAt: japanIso(appNow()) });
}

export function chooseDessert(benefit: Benefit, chosenDessert: string): void {
  queue(benefit, { chosenDessert });
}

let lastDelivery = Promise.resolve();

async function deliver(pending: PendingChange): Promise<void> {
  if (!useBenefitChangeStore.getState().pending.includes(pending)) return;
  const { token } = useSessionStore.getState();
  try {
    const benefit = await changeBenefit(pending.benefitId, pending.change);
    if (token === useSessionStore.getState().token) await keepBenefit(benefit);
    settleBenefitChange(pending);
  } catch (failure) {
    const isFinal = failure instanceof RefusedError && failure.status !== 401 && failure.status !== 429;
    if (isFinal) settleBenefitChange(pending);
  }
}

/** Sends unconfirmed changes in order, when they are made and again after every fetch of the benefits. */
export function useBenefitDelivery(): void {
  const pending = useBenefitChangeStore((state) => state.pending);
  const isMember = useIsMember();
  const due = useMemo(() => pending.filter(({ byMember }) => isMember || !byMember), [pending, isMember]);
  const { fetching, failed } = useResource(benefitsResource, {
    pollEvery: due.length > 0 ? RETRY_INTERVAL : undefined,
  });
  useEffect(() => {
    if (fetching || failed) return;
    for (const change of due) lastDelivery = lastDelivery.then(() => deliver(change));
  }, [due, fetching, failed]);
}
