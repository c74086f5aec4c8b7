import type {Services} from '../createServices';

/** Throws, and deletes nothing, when the withdrawal cannot be stored. */
export function deleteAptitudeResult(
  {sharing, aptitudeResults}: Pick<Services, 'sharing' | 'aptitudeResults'>,
  resultId: string,
): void {
  sharing.withdraw({resultType: 'aptitude', resultId});
  aptitudeResults.remove(resultId);
}
