import type {Services} from '../createServices';

/**
 * Deletes a drive with everything that belongs to it. Throws when the withdrawal cannot be stored.
 * The drive goes last, so that an interrupted deletion is visible and can be repeated.
 */
export function deleteDrive(
  {
    sharing,
    dashcam,
    passedSpots,
    drives,
  }: Pick<Services, 'sharing' | 'dashcam' | 'passedSpots' | 'drives'>,
  driveId: string,
): void {
  sharing.withdraw({resultType: 'drive', resultId: driveId});
  dashcam.removeDriveClips(driveId);
  passedSpots.remove(driveId);
  drives.remove(driveId);
}
