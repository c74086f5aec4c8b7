import {z} from 'zod';
import {
  clientIdSchema,
  distanceKmSchema,
  phoneTimeSchema,
  scoreSchema,
  serverTimestampSchema,
} from '../api/fields';
import {APTITUDE_GRADES, type AptitudeResult} from '../aptitude/aptitudeResult';
import {DRIVE_MODES, type Drive, eventCountsSchema} from '../drive/drive';

export type ResultType = 'drive' | 'aptitude';

/** All that leaves the phone of a drive. */
export const driveSummarySchema = z.object({
  resultId: clientIdSchema,
  mode: z.enum(DRIVE_MODES),
  startedAt: phoneTimeSchema,
  endedAt: phoneTimeSchema,
  distanceKm: distanceKmSchema,
  scoredDistanceKm: distanceKmSchema,
  score: scoreSchema.nullable(),
  eventCounts: eventCountsSchema,
});
export type DriveSummary = z.infer<typeof driveSummarySchema>;

/** All that leaves the phone of an aptitude check. */
export const aptitudeSummarySchema = z.object({
  resultId: clientIdSchema,
  takenAt: phoneTimeSchema,
  cognitionScore: scoreSchema,
  visualScore: scoreSchema,
  grade: z.enum(APTITUDE_GRADES),
});
export type AptitudeSummary = z.infer<typeof aptitudeSummarySchema>;

/** A document of `sharedDrives`. The phone writes `sharedAt` with `serverTimestamp()`. */
export const sharedDriveSchema = driveSummarySchema.extend({sharedAt: serverTimestampSchema});

/** A document of `sharedAptitudeResults`. */
export const sharedAptitudeResultSchema = aptitudeSummarySchema.extend({
  sharedAt: serverTimestampSchema,
});

export function toDriveSummary(drive: Drive): DriveSummary {
  const {id, mode, startedAt, endedAt, distanceKm, scoredDistanceKm, score, eventCounts} = drive;
  return {resultId: id, mode, startedAt, endedAt, distanceKm, scoredDistanceKm, score, eventCounts};
}

export function toAptitudeSummary(result: AptitudeResult): AptitudeSummary {
  const {id, takenAt, cognitionScore, visualScore, grade} = result;
  return {resultId: id, takenAt, cognitionScore, visualScore, grade};
}

/** The local record of a drive that another phone shared. */
export function toRestoredDrive(summary: DriveSummary): Drive {
  const {resultId, ...fields} = driveSummarySchema.parse(summary);
  return {
    ...fields,
    id: resultId,
    missingMotionMs: 0,
    endReason: 'restored',
    startPosition: null,
    endPosition: null,
    shared: true,
  };
}

/** The local record of an aptitude result that another phone shared. */
export function toRestoredAptitudeResult(summary: AptitudeSummary): AptitudeResult {
  const {resultId, ...fields} = aptitudeSummarySchema.parse(summary);
  return {...fields, id: resultId, medianReactionMs: null, accuracyPercent: null, shared: true};
}
