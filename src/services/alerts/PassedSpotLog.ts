import {z} from 'zod';
import {accidentSpotSchema} from '../../domain/spots/accidentSpot';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {readRecord, writeRecord} from '../storage/records';

const passedSpotSchema = accidentSpotSchema.extend({
  /** The time of the drive's first entry. */
  enteredAt: z.number(),
});
export type PassedSpot = z.infer<typeof passedSpotSchema>;

const passedSpotsSchema = z.array(passedSpotSchema);

function getKey(driveId: string): string {
  return `spots/passed/${driveId}`;
}

/** The spots of each drive. They are copies, so that a later list does not change a past drive. */
export class PassedSpotLog {
  constructor(private readonly storage: KeyValueStorage) {}

  list(driveId: string): PassedSpot[] {
    return readRecord(this.storage, getKey(driveId), passedSpotsSchema) ?? [];
  }

  /** Throws when the storage refuses the write. */
  save(driveId: string, spots: readonly PassedSpot[]): void {
    if (spots.length === 0) {
      this.remove(driveId);
    } else {
      writeRecord(this.storage, getKey(driveId), spots);
    }
  }

  remove(driveId: string): void {
    this.storage.remove(getKey(driveId));
  }
}
