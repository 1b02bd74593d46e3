import type { Place } from '@restaurant-coupon/core/contract/places';
import type { Changes, PublishOptions } from '../catalog/publish';
import type { ServerContext } from '../context';

/** A checked row of a places file. */
export interface PlaceRow extends Pick<Place, 'kind' | 'name' | 'prefecture' | 'lat' | 'lng'> {
  kana?: string;
  romaji?: string;
  municipality?: string;
  code?: string;
  weight?: number;
}

export const importPlaces: (
  context: ServerContext,
  rows: readonly PlaceRow[],
  options: PublishOptions,
) => Promise<Changes> = () => Promise.reject(new Error('Places cannot be imported yet.'));
