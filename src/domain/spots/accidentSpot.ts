import {z} from 'zod';
import {latLngSchema} from '../geo/coordinates';

export const accidentSpotSchema = latLngSchema.extend({
  id: z.string().min(1),
  /** The Japanese name of the intersection or the town. */
  name: z.string().min(1),
  radiusM: z.int().positive(),
  /** The number of recorded accidents within `radiusM` over three years. */
  accidents: z.int().nonnegative(),
  /** The last of those three years. */
  year: z.int(),
});
export type AccidentSpot = z.infer<typeof accidentSpotSchema>;
