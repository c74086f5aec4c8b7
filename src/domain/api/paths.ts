import type {ResultType} from '../family/sharedResults';

export const FAMILY_LINKS_PATH = 'familyLinks';
export const ACCIDENT_SPOTS_PATH = 'accidentSpots';

const SHARED_RESULT_COLLECTION_IDS = {drive: 'sharedDrives', aptitude: 'sharedAptitudeResults'};

export function getProfilePath(uid: string): string {
  return `users/${uid}`;
}

export function getSharedResultsPath(uid: string, resultType: ResultType): string {
  return `${getProfilePath(uid)}/${SHARED_RESULT_COLLECTION_IDS[resultType]}`;
}

export function getNotificationsPath(uid: string): string {
  return `${getProfilePath(uid)}/notifications`;
}

export function getTrophiesPath(uid: string): string {
  return `${getProfilePath(uid)}/trophies`;
}

export function getTrophyProgressPath(uid: string): string {
  return `${getProfilePath(uid)}/trophyProgress/current`;
}

export function getFamilyLinkPath(driverId: string, watcherId: string): string {
  return `${FAMILY_LINKS_PATH}/${driverId}_${watcherId}`;
}
