import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import { useEffect, useMemo } from 'react';
import { reconcileBookmarks, toggleBookmark, useBookmarkStore } from '@/stores/bookmarkStore';
import { appNow } from '@/stores/syncStore';
import { useCouponOffers } from './useOffers';

export function useBookmarkedIds(): ReadonlySet<string> {
  const bookmarks = useBookmarkStore((state) => state.bookmarks);
  return useMemo(() => new Set(bookmarks.map(({ couponId }) => couponId)), [bookmarks]);
}

export function useBookmark(coupon: Coupon): { bookmarked: boolean; toggle: () => void } {
  const bookmarked = useBookmarkStore(({ bookmarks }) =>
    bookmarks.some(({ couponId }) => couponId === coupon.id),
  );
  return { bookmarked, toggle: () => toggleBookmark(coupon, appNow()) };
}

/** Drops a bookmark when its coupon ends or is withdrawn. */
export function useBookmarkPruning(): void {
  const { data: offers, fetching } = useCouponOffers();
  useEffect(() => {
    // A fetch under way may be about to extend a deadline that the old copy has passed.
    if (offers && !fetching) reconcileBookmarks(offers.map(({ coupon }) => coupon));
  }, [offers, fetching]);
}
