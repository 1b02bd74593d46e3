import type { BenefitUse } from '@restaurant-coupon/core/contract/benefits';
import { persistedStore } from './persistedStore';

export interface PendingChange {
  benefitId: string;
  /** A member's change waits for a sign-in: the server would not take it from a guest. */
  byMember: boolean;
  change: BenefitUse;
}

/**
 * "Used" marks and dessert choices that the server has not confirmed. They outlive a sign-out, or
 * signing out offline would make a used coupon new again. They name no member.
 */
export const useBenefitChangeStore = persistedStore<{ pending: PendingChange[] }>('benefitChanges', 'diner', {
  pending: [],
});

export function queueBenefitChange(next: PendingChange): void {
  useBenefitChangeStore.setState(({ pending }) => {
    const earlier = pending.find(({ benefitId }) => benefitId === next.benefitId);
    const merged = { ...next, change: { ...earlier?.change, ...next.change } };
    return { pending: [...pending.filter((other) => other !== earlier), merged] };
  });
}

/** A newer change to the same benefit stays queued. */
export function settleBenefitChange(sent: PendingChange): void {
  useBenefitChangeStore.setState(({ pending }) => ({ pending: pending.filter((other) => other !== sent) }));
}
