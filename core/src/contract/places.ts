import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './primitives';

export const MAX_QUERY_LENGTH = 200;
export const MAX_PLACES = 10;
const PLACE_KINDS = ['prefecture', 'municipality', 'ward', 'station', 'neighbourhood'] as const;

export const placeSchema = z.object({
  /** The place alone, such as 北区 or 梅田駅. */
  name: z.string(),
  /** The place with what tells it from its namesakes, such as 京都府京都市北区. */
  label: z.string(),
  kind: z.enum(PLACE_KINDS),
  prefecture: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** The point was estimated from its surroundings. */
  approximate: z.boolean(),
  /**
   * The query may well mean this place. One likely place is a clear answer, and several are
   * namesakes. Likely places come first.
   */
  likely: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;
