import { addDays, type CalendarDate } from '../time/japanTime';

/** The benefit runs from this many days before the birthday to as many after it. */
export const BIRTHDAY_MARGIN_DAYS = 30;

export interface BirthdayPeriod {
  /** The year of the birthday celebrated. */
  year: number;
  issuedOn: CalendarDate;
  lastDay: CalendarDate;
}

function birthdayIn(year: number, birthday: CalendarDate): CalendarDate {
  const monthAndDay = birthday.slice(5);
  return monthAndDay === '02-29' ? addDays(`${year}-03-01`, -1) : `${year}-${monthAndDay}`;
}

/** The benefit's period that holds `today`, or else the next one. */
export function birthdayPeriod(
  birthday: CalendarDate,
  registeredOn: CalendarDate,
  today: CalendarDate,
): BirthdayPeriod {
  const dayAfterJoining = addDays(registeredOn, 1);
  // A December birthday's period reaches into the next January.
  for (let year = Number(today.slice(0, 4)) - 1; ; year++) {
    const celebratedOn = birthdayIn(year, birthday);
    const lastDay = addDays(celebratedOn, BIRTHDAY_MARGIN_DAYS);
    if (lastDay < today || lastDay < dayAfterJoining) continue;
    const firstDay = addDays(celebratedOn, -BIRTHDAY_MARGIN_DAYS);
    return { year, issuedOn: firstDay > dayAfterJoining ? firstDay : dayAfterJoining, lastDay };
  }
}
