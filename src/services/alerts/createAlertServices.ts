import {collection} from 'firebase/firestore';
import {ACCIDENT_SPOTS_PATH} from '../../domain/api/paths';
import type {AccountServices} from '../account/createAccountServices';
import type {FirebaseGateway} from '../account/FirebaseGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import {fetchDocuments} from '../family/fetchDocuments';
import {RetryingTask} from '../firebase/RetryingTask';
import type {DriveRecorder} from '../recorder/DriveRecorder';
import {PassedSpotLog} from './PassedSpotLog';
import {SpotAlerter} from './SpotAlerter';
import {SpotCache} from './SpotCache';

export interface AlertServices {
  passedSpots: PassedSpotLog;
  spotAlerter: SpotAlerter;
  spotCache: SpotCache;
}

type AlertCore = Pick<
  CoreServices,
  'clock' | 'connectivity' | 'lifecycle' | 'storage' | 't' | 'voice'
>;

async function downloadSpots(firebase: FirebaseGateway): Promise<unknown[]> {
  const documents = await firebase.runRequest(({firestore}) =>
    fetchDocuments(collection(firestore, ACCIDENT_SPOTS_PATH)),
  );
  return documents.map(snapshot => snapshot.data());
}

export function createAlertServices(
  core: AlertCore,
  {account, firebase, profile}: AccountServices,
  recorder: DriveRecorder,
): AlertServices & Startable {
  const passedSpots = new PassedSpotLog(core.storage);
  const spotCache = new SpotCache(core);
  const spotAlerter = new SpotAlerter({...core, passedSpots, profile, spotCache});
  const refresh = (): Promise<void> => spotCache.refreshIfDue(() => downloadSpots(firebase));
  return {
    passedSpots,
    spotAlerter,
    spotCache,
    start: () =>
      combineSubscriptions(
        recorder.addObserver(spotAlerter),
        account.runWhileReady(() => new RetryingTask(core, refresh).start()),
        () => spotAlerter.hideBanner(),
      ),
  };
}
