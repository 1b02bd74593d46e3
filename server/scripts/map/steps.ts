import type { Point } from '@restaurant-coupon/core/geo/distance';

/** Ten-thousandths of a degree, which is about ten metres. */
export const units = (degrees = 0): number => Math.round(degrees * 10_000);

/** A line as steps of latitude and longitude, which take fewer digits than its points. */
export function stepsOf(line: readonly Point[]): number[] {
  return line.flatMap(({ lat, lng }, index) => {
    const last = line[index - 1];
    return [units(lat) - units(last?.lat), units(lng) - units(last?.lng)];
  });
}
