import {z} from 'zod';

/** Identifies a drive or an aptitude result. */
export const resultRefSchema = z.object({
  resultType: z.enum(['drive', 'aptitude']),
  resultId: z.string(),
});
export type ResultRef = z.infer<typeof resultRefSchema>;

export function getResultKey({resultType, resultId}: ResultRef): string {
  return `${resultType}/${resultId}`;
}
