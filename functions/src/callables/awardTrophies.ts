import {type DocumentReference, getFirestore} from 'firebase-admin/firestore';
import type {CallableRequest, CallableResponse} from '../../../src/domain/api/callables';
import {getTrophiesPath, getTrophyProgressPath} from '../../../src/domain/api/paths';
import {
  applyDrive,
  earnedTrophySchema,
  INITIAL_TROPHY_STATE,
  type TrophyState,
} from '../../../src/domain/trophies/trophies';
import {authorizeToken} from '../support/accounts';
import type {CallContext} from '../support/defineCallable';

interface TrophyProgress {
  counters: TrophyState['counters'];
  /** The queue of the phone that submitted last, and the last drive taken from it. */
  queueId: string;
  sequenceNumber: number;
}

export function handleAwardTrophies(
  {queueId, drives}: CallableRequest<'awardTrophies'>,
  context: CallContext,
): Promise<CallableResponse<'awardTrophies'>> {
  const firestore = getFirestore();
  return firestore.runTransaction(async transaction => {
    const uid = await authorizeToken(transaction, context);
    const progressRef = firestore.doc(
      getTrophyProgressPath(uid),
    ) as DocumentReference<TrophyProgress>;
    const trophies = firestore.collection(getTrophiesPath(uid));
    const progress = (await transaction.get(progressRef)).data();
    const earned = (await transaction.get(trophies)).docs.map(trophy =>
      earnedTrophySchema.parse(trophy.data()),
    );

    let state = {counters: progress?.counters ?? INITIAL_TROPHY_STATE.counters, earned};
    const storedSequenceNumber = progress?.queueId === queueId ? progress.sequenceNumber : 0;
    let sequenceNumber = storedSequenceNumber;
    for (const drive of drives.toSorted((a, b) => a.sequenceNumber - b.sequenceNumber)) {
      if (drive.sequenceNumber > sequenceNumber) {
        state = applyDrive(state, drive);
        sequenceNumber = drive.sequenceNumber;
      }
    }

    if (sequenceNumber > storedSequenceNumber) {
      transaction.set(progressRef, {counters: state.counters, queueId, sequenceNumber});
    }
    for (const trophy of state.earned.slice(earned.length)) {
      transaction.create(trophies.doc(trophy.code), trophy);
    }
    return {...state, earned: state.earned.toSorted((a, b) => a.code.localeCompare(b.code))};
  });
}
