import type {Scene} from '../Scene';

export const scenes: Record<string, Scene> = {
  async empty({phone, capture}) {
    await phone.run(preview =>
      preview.signInLocally({displayName: '具志堅マリア・クリスティーナ Gushiken'}),
    );
    await phone.waitForText(phone.t('common.noDrives.title'));
    await capture('empty-offline-long-name');
    await phone.press(phone.t('common.tabs.records'), 'tab');
    await capture('records-empty');
  },

  async history({phone, capture}) {
    await phone.run(preview => preview.signInAsTestLogin('driver'));
    await phone.waitForText(phone.t('home.lastScore'));
    await capture('filled');
    await phone.press(phone.t('common.tabs.records'), 'tab');
    await capture('records-filled');
  },

  async permissions({phone, capture}) {
    const {t} = phone;
    await phone.run(preview => {
      preview.signInLocally();
      const {statuses, answers} = preview.device.permissionGateway;
      Object.assign(statuses, {location: 'denied', camera: 'blocked'});
      answers.location = 'blocked';
    });
    await phone.press(t('common.startDrive'));
    await capture('location-reason');
    await phone.press(t('permissions.continue'));
    await phone.waitForText(t('permissions.location.blockedTitle'));
    await capture('location-blocked');
    await phone.press(t('permissions.notNow'));

    await phone.press(t('common.mode.dashcam'), 'radio');
    await phone.press(t('permissions.continue'));
    await phone.waitForText(t('permissions.camera.blockedTitle'));
    await phone.press(t('permissions.notNow'));
    await capture('camera-blocked');

    await phone.run(({device}) => {
      device.permissionGateway.grantAll();
      device.speech.installedLanguages = [];
    });
    await phone.press(t('common.startDrive'));
    await capture('no-voice');
  },
};
