import { benefitKey, type Offer } from '@restaurant-coupon/core/coupons/offers';
import {
  COUPONS_PER_VISIT,
  currentShowings,
  mayShow,
  mayTakeBack,
  nextFreeAt,
  recordShowing,
  type Showing,
  TAKE_BACK_WINDOW,
} from '@restaurant-coupon/core/coupons/visitLimit';
import { type Instant, japanTimeOfDay } from '@restaurant-coupon/core/time/japanTime';
import { useCallback } from 'react';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/toast';
import { useShownStore } from '@/stores/shownStore';
import { appNow } from '@/stores/syncStore';
import { useBenefits } from './useBenefits';
import { everyMinute, useNow } from './useNow';

export interface Visit {
  /** The coupons shown in the last three hours, oldest first. */
  showings: (Showing & { canTakeBack: boolean })[];
  left: number;
  /** `HH:mm` from which another may be shown. Empty while the diner has some left. */
  nextFreeTime: string;
}

export function useVisit(): Visit {
  const log = useShownStore((state) => state.log);
  const nextChange = useCallback(
    (from: Instant) => {
      const takeBackEnds = log.map(({ shownAt }) => shownAt + TAKE_BACK_WINDOW).filter((end) => end > from);
      return Math.min(nextFreeAt(log, from), everyMinute(from), ...takeBackEnds);
    },
    [log],
  );
  const now = useNow(nextChange);
  const usedKeys = useBenefits().data?.flatMap(({ id, usedAt }) => (usedAt ? benefitKey(id) : []));
  const showings = currentShowings(log, now).map((showing) => ({
    ...showing,
    canTakeBack: mayTakeBack(showing, now) && !usedKeys?.includes(showing.key),
  }));
  const left = Math.max(0, COUPONS_PER_VISIT - showings.length);
  // Rounded up, so that the time given is never too early.
  const nextFreeTime = left > 0 ? '' : japanTimeOfDay(everyMinute(nextFreeAt(log, now) - 1));
  return { showings, left, nextFreeTime };
}

/** Counts the offer as shown. Returns false, and counts nothing, when it would be one too many. */
export function admit({ key, coupon }: Offer): boolean {
  const { log } = useShownStore.getState();
  const shownAt = appNow();
  useShownStore.setState({ log: recordShowing(log, { key, title: coupon.title, shownAt }) });
  return mayShow(log, key, shownAt);
}

export function takeBack(key: string): void {
  useShownStore.setState(({ log }) => ({ log: log.filter((showing) => showing.key !== key) }));
  showToast(i18n.t('coupons.takenBack'));
}
