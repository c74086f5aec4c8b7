import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import {getSharedResultsPath} from '../../domain/api/paths';
import {getPreviousWeekStart} from '../../domain/drive/weeklySummary';
import {
  sharedAptitudeResultSchema,
  sharedDriveSchema,
  type ResultType,
} from '../../domain/family/sharedResults';
import {RECENT_DRIVE_COUNT, type DriverResults} from '../../domain/sharing/driverResults';
import {fetchDocuments} from './fetchDocuments';
import type {LinkedPerson} from './linkedPerson';

const RECENT_APTITUDE_RESULT_COUNT = 6;

/** Ten drives a day over the two weeks that the weekly average compares. */
const MAX_DRIVE_COUNT = 140;

/** The rules refuse a query whose lower bound is before the link's unrounded `activatedAt`. */
function queryResults(
  firestore: Firestore,
  driver: LinkedPerson,
  resultType: ResultType,
  sinceMs = 0,
): Query {
  const activatedAt = new Timestamp(driver.activatedAt.seconds, driver.activatedAt.nanoseconds);
  const since = sinceMs > activatedAt.toMillis() ? Timestamp.fromMillis(sinceMs) : activatedAt;
  return query(
    collection(firestore, getSharedResultsPath(driver.id, resultType)),
    where('sharedAt', '>=', since),
    orderBy('sharedAt', 'desc'),
  );
}

/** The recent drives, and the rest of this week's and last week's. */
async function fetchDrives(
  firestore: Firestore,
  driver: LinkedPerson,
  now: number,
): Promise<QueryDocumentSnapshot[]> {
  const recentDrives = await fetchDocuments(
    query(queryResults(firestore, driver, 'drive'), limit(RECENT_DRIVE_COUNT)),
  );
  const lastOfFullPage = recentDrives.at(RECENT_DRIVE_COUNT - 1);
  const previousWeekStart = getPreviousWeekStart(now);
  if (!lastOfFullPage || lastOfFullPage.get('sharedAt').toMillis() < previousWeekStart) {
    return recentDrives;
  }
  const earlierDrives = await fetchDocuments(
    query(
      queryResults(firestore, driver, 'drive', previousWeekStart),
      startAfter(lastOfFullPage),
      limit(MAX_DRIVE_COUNT - RECENT_DRIVE_COUNT),
    ),
  );
  return [...recentDrives, ...earlierDrives];
}

/** A retried write leaves a second document until the server's trigger removes it. */
function removeDuplicates<Result extends {resultId: string}>(results: Result[]): Result[] {
  return [...new Map(results.map(result => [result.resultId, result])).values()];
}

/** The number of reads does not depend on the length of the driver's history. */
export async function fetchDriverResults(
  firestore: Firestore,
  driver: LinkedPerson,
  now: number,
): Promise<DriverResults> {
  const [driveDocuments, aptitudeDocuments] = await Promise.all([
    fetchDrives(firestore, driver, now),
    fetchDocuments(
      query(queryResults(firestore, driver, 'aptitude'), limit(RECENT_APTITUDE_RESULT_COUNT)),
    ),
  ]);
  const drives = driveDocuments.map(snapshot => sharedDriveSchema.parse(snapshot.data()));
  const aptitudeResults = aptitudeDocuments.map(snapshot =>
    sharedAptitudeResultSchema.parse(snapshot.data()),
  );
  const shareTimes = [...drives, ...aptitudeResults].map(result => result.sharedAt.toMillis());
  return {
    drives: removeDuplicates(drives)
      .map(({sharedAt, ...summary}) => summary)
      .sort((a, b) => b.startedAt - a.startedAt),
    aptitudeResults: removeDuplicates(aptitudeResults)
      .map(({sharedAt, ...summary}) => summary)
      .sort((a, b) => b.takenAt - a.takenAt),
    lastSharedAt: shareTimes.length > 0 ? Math.max(...shareTimes) : null,
  };
}
