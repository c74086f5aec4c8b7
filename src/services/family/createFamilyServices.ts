import {z} from 'zod';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {ReadyAccount} from '../account/accountState';
import type {AccountServices} from '../account/createAccountServices';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import type {DriveRecorder} from '../recorder/DriveRecorder';
import {SharingService} from '../sharing/SharingService';
import {readRecord, writeRecord} from '../storage/records';
import {TrophyService} from '../trophies/TrophyService';
import {FamilyService} from './FamilyService';

export interface FamilyServices {
  family: FamilyService;
  sharing: SharingService;
  trophies: TrophyService;
}

const ACCOUNT_KEY = 'family/account';
const accountSchema = z.object({uid: z.string(), restoreId: z.string().nullable()});

/** After a transfer or a fresh start, replaces the former account's data with that of `account`. */
function adoptAccount(
  storage: KeyValueStorage,
  {family, sharing, trophies}: FamilyServices,
  account: ReadyAccount,
): void {
  const formerAccount = readRecord(storage, ACCOUNT_KEY, accountSchema);
  if (formerAccount?.uid === account.uid && formerAccount.restoreId === account.restoreId) {
    return;
  }
  // The queues of the same account stay: they hold withdrawals and drives that the server lacks.
  if (formerAccount !== null && formerAccount.uid !== account.uid) {
    [family, sharing, trophies].forEach(service => service.clearAccountData());
  }
  if (account.restoreId !== null) {
    [sharing, trophies].forEach(service => service.scheduleRestore());
  }
  writeRecord(storage, ACCOUNT_KEY, account);
}

function startForAccount(
  storage: KeyValueStorage,
  services: FamilyServices,
  account: ReadyAccount,
): Unsubscribe {
  try {
    adoptAccount(storage, services, account);
  } catch (error) {
    // Starting now could send the former account's queue. The next launch tries again.
    console.warn(`Could not prepare the family data of account ${account.uid}`, error);
    return () => undefined;
  }
  const {family, sharing, trophies} = services;
  return combineSubscriptions(family.start(), sharing.start(), trophies.start());
}

/** Start it before `recorder`, which reports a recovered drive as it starts. */
export function createFamilyServices(
  core: CoreServices,
  {account, firebase, profile}: AccountServices,
  recorder: Pick<DriveRecorder, 'addObserver'>,
): FamilyServices & Startable {
  const options = {...core, firebase, profile};
  const family = new FamilyService(options);
  const sharing = new SharingService(options);
  const trophies = new TrophyService(options);
  const services = {family, sharing, trophies};

  return {
    ...services,
    start: () =>
      combineSubscriptions(
        account.runWhileReady(readyAccount =>
          startForAccount(core.storage, services, readyAccount),
        ),
        recorder.addObserver({
          onBeforeSave: drive => trophies.recordDrive(drive),
          onDriveFinish: ({status, drive}) =>
            status === 'done' &&
            sharing.enqueueNewResult({resultType: 'drive', resultId: drive.id}),
        }),
      ),
  };
}
