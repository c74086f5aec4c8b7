import {z} from 'zod';

export const APTITUDE_GRADES = ['A', 'B', 'C', 'D', 'E'] as const;
export type AptitudeGrade = (typeof APTITUDE_GRADES)[number];

const testScoreSchema = z.int().min(0).max(100);

export const aptitudeResultSchema = z.object({
  id: z.string(),
  /** Epoch milliseconds. */
  takenAt: z.number(),
  cognitionScore: testScoreSchema,
  visualScore: testScoreSchema,
  grade: z.enum(APTITUDE_GRADES),
  /** Null without a correct round, and for a result restored from another phone. */
  medianReactionMs: z.number().nullable(),
  /** The share of correct cognition rounds. Null for a result restored from another phone. */
  accuracyPercent: z.int().min(0).max(100).nullable(),
  shared: z.boolean(),
});
export type AptitudeResult = z.infer<typeof aptitudeResultSchema>;
