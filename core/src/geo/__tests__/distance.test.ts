import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceKm } from '../distance';

const points = fc.record({
  lat: fc.double({ min: 20, max: 46, noNaN: true }),
  lng: fc.double({ min: 122, max: 154, noNaN: true }),
});

it('measures Tokyo Station to Osaka Station as 403 km', () => {
  expect(distanceKm({ lat: 35.6812, lng: 139.7671 }, { lat: 34.7025, lng: 135.4959 })).toBeCloseTo(403, 0);
});

it('is symmetric, and never shorter by a detour', () => {
  fc.assert(
    fc.property(points, points, points, (a, b, via) => {
      expect(distanceKm(a, b)).toBeCloseTo(distanceKm(b, a), 6);
      expect(distanceKm(a, b)).toBeLessThanOrEqual(distanceKm(a, via) + distanceKm(via, b) + 1e-6);
    }),
  );
});
