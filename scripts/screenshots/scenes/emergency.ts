import type {Profile} from '../../../src/domain/account/profile';
import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

async function openEmergency(phone: PhonePage, profile: Partial<Profile> = {}): Promise<void> {
  await phone.run((preview, overrides) => {
    preview.signInLocally(overrides);
    preview.timeScale = 0;
  }, profile);
  await phone.press(phone.t('common.emergency'));
  await phone.waitForText(phone.t('emergency.line.police'));
}

async function emitFix(
  phone: PhonePage,
  quality: {accuracyM: number; ageMs: number},
): Promise<void> {
  await phone.run(({device}, {accuracyM, ageMs}) => {
    const timestampMs = device.clock.now() - ageMs;
    const position = {lat: 26.26512, lng: 127.72298};
    device.locationProvider.emit({
      ...position,
      timestampMs,
      accuracyM,
      speedMps: 0,
      headingDeg: null,
    });
  }, quality);
}

export const scenes: Record<string, Scene> = {
  async guides({phone, capture}) {
    const {t} = phone;
    await phone.run(({device}) => void (device.device.os = 'ios'));
    await openEmergency(phone, {insurerPhone: '0980000000', roadServicePhone: '#8139'});
    await emitFix(phone, {accuracyM: 8, ageMs: 0});
    await capture('accident');
    await capture('accident-end', phone, t('emergency.duties.title'));
    await phone.press(t('emergency.situation.expressway'), 'tab');
    await capture('expressway');
    await phone.press(t('emergency.situation.breakdown'), 'tab');
    await capture('breakdown');
    await phone.press(t('emergency.call.roadServicePhone'));
    await capture('manual-dial');
  },

  async weakPosition({phone, capture}) {
    await openEmergency(phone, {agentPhone: '+819000000000000'});
    await capture('searching');
    await phone.run(({device}) => device.locationProvider.emitError('unavailable'));
    await capture('no-signal');
    await emitFix(phone, {accuracyM: 8, ageMs: 25 * 60_000});
    await capture('stale');
    await emitFix(phone, {accuracyM: 400, ageMs: 0});
    await capture('coarse');
  },

  async signedOut({phone, capture}) {
    await phone.press(phone.t('common.emergency'));
    await capture('signed-out-no-permission');
  },
};
