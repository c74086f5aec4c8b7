import {setTimeout} from 'node:timers/promises';
import {getSharedResultsPath} from '../../src/domain/api/paths';
import {toRestoredAptitudeResult} from '../../src/domain/family/sharedResults';
import type {ResultRef} from '../../src/services/sharing/resultRef';
import {PUBLISH_DELAY_MS} from '../../src/services/sharing/ResultUpload';
import {createAptitudeSummaryFixture} from '../support/server/documentFixtures';
import {waitForServer} from '../support/server/waitForServer';
import {FamilyPhone} from './support/FamilyPhone';
import {
  loseAcknowledgement,
  readDocuments,
  readNotifiedResultIds,
  readSharedResultIds,
} from './support/serverState';

let phone: FamilyPhone;

beforeEach(async () => {
  phone = await FamilyPhone.signUp('和子');
  phone.services.profile.update({shareByDefault: true});
});

function getStatus(ref: ResultRef) {
  return phone.services.sharing.getStatus(ref);
}

function waitForStatus(ref: ResultRef, expectedStatus: string) {
  return waitForServer(async () => expect(getStatus(ref)).toBe(expectedStatus));
}

describe('publishing', () => {
  it('keeps a drive private while shareByDefault is off', () => {
    phone.services.profile.update({shareByDefault: false});
    expect(getStatus(phone.finishDrive())).toBe('private');
  });

  it('publishes once the toggle has been on for 10 s, and not before', async () => {
    const ref = phone.finishDrive();
    phone.device.clock.advance(PUBLISH_DELAY_MS - 1);
    const laterRef = await phone.shareDrive();
    expect(await readSharedResultIds(phone.uid)).toEqual([laterRef.resultId]);

    phone.device.clock.advance(1);
    await waitForStatus(ref, 'shared');
    expect(await readSharedResultIds(phone.uid)).toContain(ref.resultId);
  });

  it.each([
    ['the user leaves the app', () => phone.device.lifecycle.setForeground(false)],
    ['the app is launched again', () => phone.restart()],
  ])('publishes without the delay when %s', async (_, trigger) => {
    const ref = phone.finishDrive();
    trigger();
    await waitForStatus(ref, 'shared');
  });

  it('publishes a drive that ends in the background at once', async () => {
    phone.device.lifecycle.setForeground(false);
    await waitForStatus(phone.finishDrive(), 'shared');
  });

  it('sends only the summary fields', async () => {
    const position = {lat: 26.2124, lng: 127.6809};
    await phone.shareDrive({startPosition: position, endPosition: position});
    const [document] = await readDocuments(getSharedResultsPath(phone.uid, 'drive'));
    expect(Object.keys(document).sort().join(' ')).toBe(
      'distanceKm endedAt eventCounts mode resultId score scoredDistanceKm sharedAt startedAt',
    );
  });

  it('publishes an aptitude result', async () => {
    const result = {...toRestoredAptitudeResult(createAptitudeSummaryFixture()), shared: false};
    const ref = {resultType: 'aptitude', resultId: result.id} as const;
    phone.services.aptitudeResults.save(result);
    phone.services.sharing.enqueueNewResult(ref);
    phone.services.sharing.skipDelay(ref);
    await waitForStatus(ref, 'shared');
    expect(await readSharedResultIds(phone.uid, 'aptitude')).toEqual([result.id]);
  });

  it('leaves a result private when its queue entry cannot be saved', () => {
    phone.services.profile.update({shareByDefault: false});
    const ref = phone.finishDrive();
    phone.device.storage.shouldFailWrite = key => key === 'sharing/queue';
    expect(() => phone.services.sharing.share(ref)).toThrow();
    expect(getStatus(ref)).toBe('private');
  });

  it('marks a refused result and still publishes the next one', async () => {
    const refusedRef = phone.finishDrive({
      eventCounts: {hardBrake: 10_001, hardAccel: 0, sharpTurn: 0, speeding: 0, phoneUse: 0},
    });
    phone.services.sharing.skipDelay(refusedRef);
    const acceptedRef = await phone.shareDrive();
    await waitForStatus(refusedRef, 'refused');
    phone.restart();
    expect(getStatus(refusedRef)).toBe('refused');
    expect(await readSharedResultIds(phone.uid)).toEqual([acceptedRef.resultId]);
  });
});

describe('withdrawing', () => {
  it('needs no connection for a result that was never sent', async () => {
    await phone.goOffline();
    const ref = phone.finishDrive();
    phone.device.clock.advance(PUBLISH_DELAY_MS);
    phone.services.sharing.withdraw(ref);
    expect(getStatus(ref)).toBe('private');
  });

  it('outlives the deleted drive and a restart', async () => {
    const ref = await phone.shareDrive();
    await phone.goOffline();
    phone.services.sharing.withdraw(ref);
    phone.services.drives.remove(ref.resultId);
    phone.restart();
    expect(getStatus(ref)).toBe('withdrawing');

    phone.goOnline();
    phone.device.clock.advance(PUBLISH_DELAY_MS);
    await waitForStatus(ref, 'private');
    expect(await readSharedResultIds(phone.uid)).toEqual([]);
  });

  it('waits for a write in flight', async () => {
    await phone.services.firebase.getSession();
    phone.proxy.holdResponses();
    const ref = phone.finishDrive();
    phone.services.sharing.skipDelay(ref);
    await setTimeout(0);
    phone.services.sharing.withdraw(ref);
    expect(getStatus(ref)).toBe('withdrawing');

    phone.proxy.restore();
    await waitForStatus(ref, 'private');
    expect(await readSharedResultIds(phone.uid)).toEqual([]);
  });
});

describe('a lost acknowledgement', () => {
  it('is not mistaken for a refusal when the SDK resends the write', async () => {
    const ref = phone.finishDrive();
    await loseAcknowledgement(phone, ref, () => phone.services.sharing.skipDelay(ref));
    phone.proxy.restore();
    await waitForStatus(ref, 'shared');
    expect(await readSharedResultIds(phone.uid)).toEqual([ref.resultId]);
  });

  it('gives one feed item and one notification after an offline stop and a restart', async () => {
    const watcher = await FamilyPhone.signUp('Yumi');
    await watcher.watchDriver(phone);
    await phone.goOffline();
    const ref = phone.finishDrive({score: 88});
    phone.services.sharing.skipDelay(ref);
    expect(phone.services.drives.get(ref.resultId)).toMatchObject({score: 88, shared: true});

    await loseAcknowledgement(phone, ref, () => phone.device.network.setOnline(true));
    phone.restart();
    phone.goOnline();
    phone.device.clock.advance(PUBLISH_DELAY_MS);
    await waitForStatus(ref, 'shared');

    expect(await readSharedResultIds(phone.uid)).toEqual([ref.resultId]);
    await waitForServer(async () => expect(watcher.device.notifier.displayCount).toBe(1));
    expect(await readNotifiedResultIds(watcher.uid)).toEqual([ref.resultId]);
    expect(watcher.services.family.feed.store.getState().items).toMatchObject([{score: 88}]);
  });
});
