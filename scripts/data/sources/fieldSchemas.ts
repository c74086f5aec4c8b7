import {z} from 'zod';

/** A box around the prefecture and its waters; it also rejects swapped coordinates. */
export const latitudeSchema = z.number().refine(lat => lat >= 23.5 && lat <= 28.5, {
  error: 'must be a latitude in Okinawa (23.5 to 28.5)',
});
export const longitudeSchema = z.number().refine(lng => lng >= 122 && lng <= 132, {
  error: 'must be a longitude in Okinawa (122 to 132)',
});

const decimalTextSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'must be a number with a decimal point and no other symbol')
  .transform(Number);

export const positionColumns = {
  lat: decimalTextSchema.pipe(latitudeSchema),
  lng: decimalTextSchema.pipe(longitudeSchema),
};

/** Text with NFKC widths and single spaces. */
export const nameSchema = z
  .string()
  .transform(name => name.normalize('NFKC').replace(/\s+/g, ' ').trim());

export const municipalityCodeSchema = z.string().regex(/^47\d{3}$/, 'must be 47 and three digits');
