import {z} from 'zod';
import {normalizeDisplayName} from '../account/inputNormalization';
import {latLngSchema} from '../geo/coordinates';

/** In UTF-16 code units. */
export const MAX_LABEL_LENGTH = 40;
export const MAX_DESTINATION_COUNT = 50;

/** The messages of `labelSchema`. */
export type LabelError = 'required' | 'tooLong';

/** Keeps the text as typed, on one line and without surrounding spaces. */
const labelSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .min(1, 'required')
  .refine(label => label.length <= MAX_LABEL_LENGTH, 'tooLong');

export const labelFormSchema = z.object({label: labelSchema});
export type LabelFields = z.infer<typeof labelFormSchema>;

export const destinationSchema = latLngSchema.extend({
  id: z.string(),
  label: labelSchema,
  isHome: z.boolean(),
});
export type Destination = z.infer<typeof destinationSchema>;

/** Makes `homeId` the only Home and moves it to index 0. The others keep their order. */
export function assignHome(destinations: readonly Destination[], homeId: string): Destination[] {
  return destinations
    .map(destination => ({...destination, isHome: destination.id === homeId}))
    .sort((first, second) => Number(second.isHome) - Number(first.isHome));
}
