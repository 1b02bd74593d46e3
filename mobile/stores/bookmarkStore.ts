import type { Coupon } from '@restaurant-coupon/core/contract/catalog';
import { type Instant, japanIso } from '@restaurant-coupon/core/time/japanTime';
import { persistedStore } from './persistedStore';

interface Bookmark {
  couponId: string;
  savedAt: string;
  expiresAt: string;
}

export const useBookmarkStore = persistedStore<{ bookmarks: Bookmark[] }>('bookmarks', 'diner', {
  bookmarks: [],
});

export function toggleBookmark(coupon: Coupon, now: Instant): void {
  useBookmarkStore.setState(({ bookmarks }) => {
    const others = bookmarks.filter(({ couponId }) => couponId !== coupon.id);
    const added = { couponId: coupon.id, savedAt: japanIso(now), expiresAt: coupon.validUntil };
    return { bookmarks: others.length < bookmarks.length ? others : [...others, added] };
  });
}

/** Keeps the bookmarks of these coupons only, each with its coupon's current deadline. */
export function reconcileBookmarks(coupons: readonly Coupon[]): void {
  const deadlines = new Map(coupons.map(({ id, validUntil }) => [id, validUntil]));
  const { bookmarks } = useBookmarkStore.getState();
  if (bookmarks.every(({ couponId, expiresAt }) => deadlines.get(couponId) === expiresAt)) return;
  useBookmarkStore.setState({
    bookmarks: bookmarks.flatMap((bookmark) => {
      const expiresAt = deadlines.get(bookmark.couponId);
      return expiresAt ? { ...bookmark, expiresAt } : [];
    }),
  });
}
