/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A day in Japan, as `YYYY-MM-DD`. */
export type CalendarDate = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Japan has no daylight saving, so a fixed offset is exact and needs no time zone data.
const JAPAN_OFFSET = 9 * HOUR;

export interface WallClock {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
  second: number;
}

export function japanClock(instant: Instant): WallClock {
  const shifted = new Date(instant + JAPAN_OFFSET);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
    second: shifted.getUTCSeconds(),
  };
}

/** ISO 8601 with Japan's offset. Milliseconds are written only when there are any. */
export function japanIso(instant: Instant): string {
  return new Date(instant + JAPAN_OFFSET).toISOString().replace(/(\.000)?Z$/, '+09:00');
}

export function japanDate(instant: Instant): CalendarDate {
  return japanIso(instant).slice(0, 10);
}

/** `HH:mm` in Japan. */
export function japanTimeOfDay(instant: Instant): string {
  return japanIso(instant).slice(11, 16);
}

export function startOfDate(date: CalendarDate): Instant {
  return Date.parse(`${date}T00:00:00+09:00`);
}

/** The day's last millisecond. */
export function endOfDate(date: CalendarDate): Instant {
  return startOfDate(date) + DAY - 1;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return japanDate(startOfDate(date) + days * DAY);
}

/** 0 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return japanClock(startOfDate(date)).weekday;
}
