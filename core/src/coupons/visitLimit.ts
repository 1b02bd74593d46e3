import { HOUR, type Instant, MINUTE } from '../time/japanTime';

export const COUPONS_PER_VISIT = 2;
const VISIT_WINDOW = 3 * HOUR;
export const TAKE_BACK_WINDOW = 2 * MINUTE;

/** A coupon that was shown to a clerk. */
export interface Showing {
  key: string;
  title: string;
  /** When the clerk screen first opened on it. */
  shownAt: Instant;
}

/**
 * The showings that count at `now`, oldest first. The window runs both ways, so that a clock
 * corrected backwards neither frees a coupon nor blocks the diner for days.
 */
export function currentShowings(log: readonly Showing[], now: Instant): Showing[] {
  return log.filter(({ shownAt }) => Math.abs(now - shownAt) < VISIT_WINDOW);
}

export function mayShow(log: readonly Showing[], key: string, now: Instant): boolean {
  const current = currentShowings(log, now);
  return current.length < COUPONS_PER_VISIT || current.some((showing) => showing.key === key);
}

/** The log after an attempt to show a coupon. Reopening one, or one too many, adds nothing. */
export function recordShowing(log: readonly Showing[], attempt: Showing): Showing[] {
  const current = currentShowings(log, attempt.shownAt);
  const isNew = current.every(({ key }) => key !== attempt.key);
  return isNew && mayShow(current, attempt.key, attempt.shownAt) ? [...current, attempt] : current;
}

/** When the oldest showing stops counting, or Infinity when none counts. */
export function nextFreeAt(log: readonly Showing[], now: Instant): Instant {
  return Math.min(...currentShowings(log, now).map(({ shownAt }) => shownAt + VISIT_WINDOW));
}

export function mayTakeBack({ shownAt }: Showing, now: Instant): boolean {
  return now - shownAt < TAKE_BACK_WINDOW;
}
