import type {Profile} from '../../../src/domain/account/profile';
import {PHONE_VIEWPORT, type PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

async function startDrive(phone: PhonePage, profile: Partial<Profile> = {}): Promise<void> {
  await phone.run((preview, overrides) => {
    preview.signInLocally(overrides);
    preview.timeScale = 0;
  }, profile);
  await phone.press(phone.t('common.startDrive'));
  await phone.waitForText(phone.t('drive.stop'));
}

export const scenes: Record<string, Scene> = {
  async scored({phone, capture}) {
    const {t} = phone;
    await startDrive(phone);
    await phone.run(async ({simulator, player}) => {
      player.setPlaybackRate(0);
      await player.playRoute();
      for (const distanceKm of [1.5, 3.2]) {
        await simulator.runToOdometer(distanceKm);
        simulator.inject('hardBrake');
      }
      await simulator.runUntilParked();
    });
    await capture('pocket');
    await phone.page.setViewportSize({width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width});
    await capture('pocket-landscape');
    await phone.page.setViewportSize(PHONE_VIEWPORT);
    await phone.press(t('drive.stop'));
    await phone.waitForText(t('drive.result.title'));
    await capture('result');
    await phone.press(t('drive.deletion.button'));
    await capture('delete');
  },

  async automaticStop({phone, capture}) {
    await startDrive(phone);
    await phone.run(async ({simulator}) => {
      await simulator.runDrive({distanceKm: 2.5});
      await simulator.runFor(11 * 60_000);
    });
    await phone.waitForText(phone.t('drive.endReason.automatic'));
    await capture('result-automatic-stop');
  },

  async sharedByDefault({phone, capture}) {
    await startDrive(phone, {shareByDefault: true});
    await phone.run(({simulator}) => simulator.runDrive({distanceKm: 2.5}));
    await phone.press(phone.t('drive.stop'));
    await phone.waitForText(phone.t('sharing.status.waiting'));
    await capture('result-shared-by-default');
  },

  async missingMotion({phone, capture}) {
    await startDrive(phone);
    await phone.run(async ({simulator}) => {
      simulator.setCruiseSpeed(40);
      await simulator.runFor(3 * 60_000);
      simulator.isMotionAvailable = false;
      await simulator.runFor(2 * 60_000);
      simulator.isMotionAvailable = true;
      await simulator.runFor(60_000);
    });
    await phone.press(phone.t('drive.stop'));
    await phone.waitForText(phone.t('drive.result.missingMotion', {count: 2}));
    await capture('result-missing-motion');
  },

  async discarded({phone, capture}) {
    await startDrive(phone);
    await phone.run(({simulator}) => simulator.runDrive({distanceKm: 0.5}));
    await phone.press(phone.t('drive.stop'));
    await capture('discarded');
  },

  async withoutMotion({phone, capture}) {
    await startDrive(phone);
    await phone.run(async ({simulator}) => {
      simulator.isMotionAvailable = false;
      await simulator.runDrive({distanceKm: 2.5});
      simulator.isGpsAvailable = false;
      await simulator.runFor(30_000);
    });
    await capture('no-sensors');
    await phone.run(preview => preview.restart());
    await phone.waitForText(phone.t('drive.endReason.interrupted'));
    await capture('result-interrupted-not-scored');
  },

  async fullDisk({phone, capture}) {
    await startDrive(phone);
    await phone.run(async ({simulator, device}) => {
      await simulator.runDrive({distanceKm: 2.5});
      device.storage.shouldFailWrite = () => true;
    });
    await phone.press(phone.t('drive.stop'));
    await capture('unsaved');
  },
};
