import SPOTS from '../../../src/assets/data/accident-spots.json';
import {PHONE_VIEWPORT} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

const [LONGEST_NAMED_SPOT] = [...SPOTS].sort((a, b) => b.name.length - a.name.length);

export const scenes: Record<string, Scene> = {
  async drive({phone, capture}) {
    const {t} = phone;
    await phone.run(preview => {
      preview.signInLocally();
      preview.timeScale = 0;
    });
    await phone.press(t('common.startDrive'));
    await phone.waitForText(t('drive.stop'));
    for (const spot of [...SPOTS.slice(0, 4), LONGEST_NAMED_SPOT]) {
      await phone.run(async ({simulator}, {lat, lng}) => {
        simulator.moveTo({lat: lat - 0.0045, lng}, 0);
        simulator.setCruiseSpeed(36);
        await simulator.runToOdometer(simulator.odometerKm + 0.42);
      }, spot);
    }
    await phone.waitForText(t('alerts.bannerTitle'));
    await capture('banner');
    await phone.page.setViewportSize({width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width});
    await capture('banner-landscape');
    await phone.page.setViewportSize(PHONE_VIEWPORT);
    await phone.press(t('drive.stop'));
    await capture('passed-spots', phone, t('alerts.passed.title'));
  },
};
