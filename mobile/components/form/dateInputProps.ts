import type { CalendarDate } from '@restaurant-coupon/core/time/japanTime';

export interface DateRange {
  min: CalendarDate;
  max: CalendarDate;
  /** Where the picker opens while no date is chosen. */
  openAt: CalendarDate;
}

export interface DateInputProps extends DateRange {
  label: string;
  value: CalendarDate;
  invalid: boolean;
  onChange: (date: CalendarDate) => void;
}
