import { type Place, placeSchema } from '@restaurant-coupon/core/contract/places';
import { request } from './client';
import { listOf } from './resource';

const placesSchema = listOf(placeSchema);

export function geocode(query: string, signal: AbortSignal): Promise<Place[]> {
  return request({ url: '/geocode', params: { q: query }, signal }, placesSchema);
}
