import {MAX_WATCHER_COUNT} from '../../../src/domain/family/familyLink';
import type {ResultRef} from '../../../src/services/sharing/resultRef';
import {createInviteCode, openFamilyTab, submitInviteCode} from '../../browser/familyActions';
import type {PhonePage} from '../../browser/PhonePage';
import {holdCallables, holdFirestoreRequests} from '../../browser/serverFaults';
import type {Scene} from '../Scene';

const NAMES = {
  en: {driver: 'Kazuko', watcher: 'Yumi', long: 'Maria Guadalupe Higa-Fernández de Castro'},
  ja: {driver: '和子', watcher: '由美', long: '那覇に住んでいる長女の比嘉アレクサンドラ美奈子'},
};

const WATCHER_NAMES = {
  en: ['Yumi', 'Kenta', 'Michael', 'Sakura', 'Aunt Setsuko'],
  ja: ['由美', '健太', 'マイケル', 'さくら', '節子'],
};

async function signUp(phone: PhonePage, role: keyof typeof NAMES.en): Promise<string> {
  const displayName = NAMES[phone.language][role];
  await phone.run((preview, name) => preview.signUp(name), displayName);
  await openFamilyTab(phone);
  return displayName;
}

function dismissPrompts(phone: PhonePage): Promise<void> {
  return phone.run(({services: {family}}) =>
    family.prompts.update({hasAnsweredShareQuestion: true, hasAnsweredTransferOffer: true}),
  );
}

/** Links without the screens, and dismisses the watcher's question. */
async function link(driver: PhonePage, watcher: PhonePage): Promise<void> {
  const {code} = await driver.run(({services}) => services.family.invites.getOrCreate());
  await dismissPrompts(watcher);
  await watcher.run(async ({services: {family}}, inviteCode) => {
    await family.links.redeemInviteCode(inviteCode);
  }, code);
}

/** Saves one drive a day for `scores`, oldest first. The rules refuse over 10,000 brakes. */
function saveDrives(
  driver: PhonePage,
  scores: number[],
  extraBrakeCount = 0,
): Promise<ResultRef[]> {
  return driver.run(
    ({services: {clock, drives}}, options) =>
      options.scores.map((score, index) => {
        const id = crypto.randomUUID();
        const startedAt = clock.now() - (options.scores.length - index - 0.98) * 86_400_000;
        const hardBrake = Math.round((100 - score) / 8) + options.extraBrakeCount;
        drives.save({
          id,
          mode: 'pocket',
          startedAt,
          endedAt: startedAt + 1_200_000,
          distanceKm: 6.3 + index,
          scoredDistanceKm: 6.3 + index,
          score,
          eventCounts: {hardBrake, hardAccel: 0, sharpTurn: index % 2, speeding: 0, phoneUse: 0},
          missingMotionMs: 0,
          endReason: 'restored',
          startPosition: null,
          endPosition: null,
          shared: false,
        });
        return {resultType: 'drive' as const, resultId: id};
      }),
    {scores, extraBrakeCount},
  );
}

function saveGrades(driver: PhonePage): Promise<ResultRef[]> {
  return driver.run(({services: {aptitudeResults, clock}}) =>
    (['C', 'B', 'B'] as const).map((grade, index) => {
      const id = crypto.randomUUID();
      aptitudeResults.save({
        id,
        takenAt: clock.now() - (65 - 30 * index) * 86_400_000,
        cognitionScore: 76,
        visualScore: 70,
        grade,
        medianReactionMs: null,
        accuracyPercent: null,
        shared: false,
      });
      return {resultType: 'aptitude' as const, resultId: id};
    }),
  );
}

function shareResult(driver: PhonePage, result: ResultRef): Promise<void> {
  return driver.run(({services: {sharing}}, ref) => {
    sharing.share(ref);
    sharing.skipDelay(ref);
  }, result);
}

export const scenes: Record<string, Scene> = {
  async linking({phone: driver, openPhone, capture}) {
    const {t} = driver;
    const watcher = await openPhone();
    await signUp(driver, 'driver');
    const watcherName = await signUp(watcher, 'long');
    await capture('empty');
    const code = await createInviteCode(driver);
    await watcher.press(t('family.drivers.add'));
    await submitInviteCode(watcher, 'AB3K7M');
    await watcher.waitForText(t('family.errors.unknownCode'));
    await capture('join-error', watcher);
    await capture('invite');
    await submitInviteCode(watcher, code);
    await driver.waitForText(t('family.invite.linked', {name: watcherName}));
    await capture('invite-redeemed');
    await driver.press(t('common.done'));
    await capture('share-question');
    await driver.press(t('family.prompts.shareDecline'));
    await driver.press(t('family.unlink.actionFor', {name: watcherName}));
    await capture('unlink');
    await watcher.press(t('common.done'));
    await watcher.waitForText(t('permissions.notifications.title'));
    await watcher.press(t('permissions.notNow'));
    await capture('new-watcher', watcher);
    await watcher.press(t('family.drivers.open'));
    await watcher.waitForText(t('family.driver.empty'));
    await capture('driver-empty', watcher);
    await driver.press(new RegExp(`^${t('family.unlink.action')}$`));
    await watcher.waitForText(t('family.driver.unlinked'));
    await capture('driver-unlinked', watcher);
  },

  async watching({phone: watcher, openPhone, capture}) {
    const {t} = watcher;
    const driver = await openPhone();
    await watcher.run(({device}) => device.permissionGateway.grantAll());
    await signUp(watcher, 'watcher');
    await signUp(driver, 'driver');
    await link(driver, watcher);
    await watcher.press(t('family.feed.title'));
    await capture('feed-empty');
    await watcher.press(t('common.back'));
    const grades = await saveGrades(driver);
    const drives = await saveDrives(driver, [78, 84, 72, 90, 86, 93, 88, 95, 96]);
    // One at a time: concurrent triggers can time out on the emulator's transaction locks.
    for (const [index, result] of [...grades, ...drives].entries()) {
      await shareResult(driver, result);
      await watcher.page.waitForFunction(
        count => window.phone.services.family.feed.unread.getState().count === count,
        index + 1,
      );
    }
    await watcher.run(preview => preview.restart());
    await openFamilyTab(watcher);
    await capture('watching');
    await watcher.press(t('family.feed.title'));
    await capture('feed');
    await watcher.press(t('common.back'));
    await watcher.press(t('family.drivers.open'));
    await capture('driver');
    await watcher.press(t('common.back'));
    await watcher.run(preview => {
      preview.setOnline(false);
      preview.device.clock.shiftWallClock(28 * 86_400_000);
      preview.device.lifecycle.setForeground(true);
    });
    await capture('offline-outdated');
    await watcher.press(t('family.watchers.add'));
    await capture('invite-offline');
  },

  async sharing({phone: driver, openPhone, capture}) {
    const {t} = driver;
    const watcher = await openPhone();
    await signUp(driver, 'driver');
    await signUp(watcher, 'watcher');
    await link(driver, watcher);
    const [refusedDrive] = await saveDrives(driver, [88], 10_000);
    await shareResult(driver, refusedDrive);
    await driver.press(t('common.tabs.records'), 'tab');
    await driver.waitForText(t('sharing.status.refused'));
    await capture('records-share-refused');
    await driver.press(t('sharing.status.refused'));
    await driver.waitForText(t('drive.endReason.restored'));
    await capture('result-restored');
    await capture('share-refused', driver, t('sharing.toggle'));
    await driver.press(t('common.cancel'));
    await driver.run(preview => preview.setOnline(false));
    await driver.press(t('sharing.toggle'), 'switch');
    await capture('share-waiting', driver, t('sharing.toggle'));
  },

  async slowServer({phone: watcher, openPhone, capture}) {
    const {t} = watcher;
    const driver = await openPhone();
    await watcher.run(({device}) => device.permissionGateway.grantAll());
    await watcher.run((preview, name) => preview.signUp(name), NAMES[watcher.language].watcher);
    await signUp(driver, 'driver');
    await link(driver, watcher);
    await watcher.waitForText(t('home.tiles.links', {count: 1}));
    await watcher.run(preview => (preview.timeScale = 0));
    await holdFirestoreRequests(watcher);
    await holdCallables(watcher);
    await openFamilyTab(watcher);
    await capture('loading');
    await watcher.press(t('family.drivers.open'));
    await capture('driver-loading');
    await watcher.run(({device}) => device.clock.advance(15_000));
    await watcher.waitForText(t('family.driver.loadFailed'));
    await capture('driver-failed');
    await watcher.press(t('common.back'));
    await watcher.press(t('family.watchers.add'));
    await capture('invite-loading');
  },

  async watcherLimit({phone: driver, openPhone, capture}) {
    await signUp(driver, 'driver');
    await dismissPrompts(driver);
    for (const name of WATCHER_NAMES[driver.language]) {
      const watcher = await openPhone();
      await watcher.run((preview, displayName) => preview.signUp(displayName), name);
      await link(driver, watcher);
      await watcher.page.close();
      await driver.waitForText(name);
    }
    await driver.waitForText(driver.t('family.watchers.full', {limit: MAX_WATCHER_COUNT}));
    await capture('watcher-limit');
  },
};
