import type { OpeningSpan } from '../contract/catalog';
import { type Instant, japanClock, MINUTE } from '../time/japanTime';

export const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Minutes after a midnight, from `start` up to but not including `end`. Past 1440 is the next day. */
export interface MinuteSpan {
  start: number;
  end: number;
}

export type OpenStatus =
  | { state: 'unknown' }
  | { state: 'alwaysOpen' }
  | { state: 'open'; closesAt: Instant }
  | { state: 'closed'; opensAt: Instant };

/** `HH:mm` as minutes after midnight. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes after a midnight as the `HH:mm` that a clock then shows. */
export function clockTime(minutes: number): string {
  const inDay = minutes % MINUTES_PER_DAY;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function inMinutes({ open, close }: OpeningSpan, offset = 0): MinuteSpan {
  const overnight = close <= open ? MINUTES_PER_DAY : 0;
  return { start: offset + minutesOf(open), end: offset + minutesOf(close) + overnight };
}

function joined(spans: MinuteSpan[]): MinuteSpan[] {
  const result: MinuteSpan[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = result[result.length - 1];
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else if (span.start < span.end) result.push(span);
  }
  return result;
}

/** The spans that begin on a weekday, in order, with those that touch joined. None means closed. */
export function spansOn(hours: readonly OpeningSpan[], weekday: number): MinuteSpan[] {
  return joined(hours.filter((span) => span.weekday === weekday).map((span) => inMinutes(span)));
}

/** Open or closed by the regular hours, and when that next changes. */
export function openStatus(hours: readonly OpeningSpan[], now: Instant): OpenStatus {
  const { weekday, hour, minute } = japanClock(now);
  const current = weekday * MINUTES_PER_DAY + hour * 60 + minute;
  const instantOf = (minutes: number): Instant => now - (now % MINUTE) + (minutes - current) * MINUTE;

  // The weeks on either side are laid out too, since Saturday night runs into Sunday.
  const timeline = joined(
    [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK].flatMap((week) =>
      hours.map((span) => inMinutes(span, week + span.weekday * MINUTES_PER_DAY)),
    ),
  );
  const next = timeline.find((span) => span.end > current);
  if (!next) return { state: 'unknown' };
  if (next.end - next.start >= MINUTES_PER_WEEK) return { state: 'alwaysOpen' };
  return next.start <= current
    ? { state: 'open', closesAt: instantOf(next.end) }
    : { state: 'closed', opensAt: instantOf(next.start) };
}

/** A test of whether hours are open at `now`, cheap enough to run over every store of a chain. */
export function isOpenAt(now: Instant): (hours: readonly OpeningSpan[]) => boolean {
  const { weekday: today, hour, minute } = japanClock(now);
  const yesterday = (today + 6) % 7;
  const time = clockTime(hour * 60 + minute);
  return (hours) => {
    for (const span of hours) {
      if (span.weekday === today) {
        if (span.open <= time && (time < span.close || span.close <= span.open)) return true;
      } else if (span.weekday === yesterday && span.close <= span.open && time < span.close) return true;
    }
    return false;
  };
}
