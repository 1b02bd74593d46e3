import type { Claim, ClaimResult, OpenShare, StampCard } from '@restaurant-coupon/core/contract/stamps';
import { SECOND } from '@restaurant-coupon/core/time/japanTime';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { cancelShare, claimShare, issueShare, stampsResource } from '@/api/stamps';
import { successHaptic } from '@/services/haptics';
import { cachedResource, queryClient, resourceKey } from '@/services/queryCache';
import { useBenefits } from './useBenefits';
import { usePersonalWrite } from './usePersonalWrite';
import { useRefreshOnFocus } from './useRefreshOnFocus';
import { type Loadable, updateResource, useResource } from './useResource';
import { useIsMember } from './useSession';
import { useWrite, type Write } from './useWrite';

const WATCH_INTERVAL = 3 * SECOND;

/** The screen in front greets new stamps with a haptic, and fetches any benefit that they earned. */
function useStampArrival(total: number | undefined, focused: boolean): void {
  const { refresh } = useBenefits();
  const seen = useRef(total);
  useEffect(() => {
    const arrived = total !== undefined && seen.current !== undefined && total > seen.current;
    seen.current = total;
    if (!arrived || !focused) return;
    successHaptic();
    void refresh();
  }, [total, focused, refresh]);
}

/** The member's card, fetched on focus, and every few seconds while a till or a companion may change it. */
export function useStampCard({ atTill = false } = {}): Loadable<StampCard> {
  const focused = useIsFocused();
  const watched = focused && (atTill || !!cachedResource(stampsResource)?.value.openShare);
  const card = useResource(stampsResource, {
    enabled: useIsMember(),
    pollEvery: watched ? WATCH_INTERVAL : undefined,
  });
  useRefreshOnFocus(card.refresh);
  useStampArrival(card.data?.total, focused);
  return card;
}

/** Unlike a refresh, it does not settle for a fetch that began before the write. */
function reloadCard(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: resourceKey(stampsResource) });
}

/** The code is shown from this reply, so it does not depend on another request. */
export function useShareIssue(card: StampCard): Write<number, OpenShare> {
  return usePersonalWrite(issueShare, (openShare) =>
    updateResource(stampsResource, () => ({
      ...card,
      bonusShareable: card.bonusShareable - openShare.count,
      openShare,
      lastShare: { ...openShare, status: 'open' as const },
    })),
  );
}

/** Only the card can tell whether the cancellation came before a companion's claim. */
export function useShareCancellation(): Write<undefined, void> {
  return useWrite((_: undefined, idempotencyKey) => cancelShare(idempotencyKey), reloadCard);
}

export function useShareClaim(): Write<Claim, ClaimResult> {
  return useWrite(claimShare, () => void reloadCard());
}
