export interface EarnedStamps {
  visit: number;
  /** Only these can be shared. */
  bonus: number;
}

/** One stamp for the meal, and one more for each full `bonusStampYen` of the bill. */
export function stampsForBill(billYen: number, bonusStampYen: number): EarnedStamps {
  return { visit: 1, bonus: Math.floor(billYen / bonusStampYen) };
}
