import {createClipFixture} from '../../../dev/video/createClipFixture';
import {DAY_MS} from '../../../src/domain/units';
import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

function openSettings(phone: PhonePage): Promise<void> {
  return phone.press(phone.t('common.tabs.settings'), 'tab');
}

async function signInAndOpenSettings(phone: PhonePage): Promise<void> {
  await phone.run(
    (preview, displayName) =>
      preview.signInLocally({displayName, insurerPhone: '0980000000', roadServicePhone: '#8139'}),
    phone.language === 'ja' ? '比嘉 和子' : 'Kazuko Higa',
  );
  await openSettings(phone);
}

export const scenes: Record<string, Scene> = {
  async main({phone, capture}) {
    await signInAndOpenSettings(phone);
    await capture('main');
    await phone.run(preview => (preview.device.speech.installedLanguages = []));
    await phone.press(phone.t('settings.driving.testVoice'));
    await capture('no-voice', phone, phone.t('settings.driving.installVoice'));
    await capture('main-end', phone, phone.t('settings.deleteAccount.title'));
  },

  async retention({phone, capture}) {
    await signInAndOpenSettings(phone);
    const clips = [10, 20].map(ageDays =>
      createClipFixture({triggeredAt: Date.now() - ageDays * DAY_MS}),
    );
    await phone.run(
      ({services}, oldClips) => oldClips.forEach(clip => services.clips.save(clip)),
      clips,
    );
    await phone.page.getByText(phone.t('settings.clips.days', {days: 7}), {exact: true}).click();
    await phone.waitForText(phone.t('settings.clips.expireTitle', {count: clips.length}));
    await capture('shorter-retention');
  },

  async crash({phone, capture}) {
    await phone.run(preview => {
      preview.signInLocally();
      preview.services.spotCache.getLatestYear = () => {
        throw new Error('Simulated render failure');
      };
    });
    await openSettings(phone);
    await phone.waitForText(phone.t('common.crash.title'));
    await capture('error-boundary');
  },

  async editProfile({phone, capture}) {
    await signInAndOpenSettings(phone);
    await phone.press(phone.t('auth.profile.agentPhone'));
    await capture('edit-profile');
    await phone.fill(phone.t('auth.profile.displayName'), '寿限無寿限無五劫の擦り切れ'.repeat(3));
    await phone.press(phone.t('common.save'));
    await capture('long-name-pending');
  },

  async permissions({phone, capture}) {
    await signInAndOpenSettings(phone);
    await phone.run(({device}) => {
      Object.assign(device.permissionGateway.statuses, {
        location: 'approximate',
        camera: 'blocked',
      });
      device.lifecycle.setForeground(true);
    });
    await phone.press(phone.t('settings.permissions.title'));
    await capture('permissions');
  },

  async information({phone, capture}) {
    await signInAndOpenSettings(phone);
    const titlesByName = {
      safety: phone.t('settings.about.safetyNotice'),
      privacy: phone.t('settings.privacy.title'),
      credits: phone.t('credits.title'),
    };
    for (const [name, title] of Object.entries(titlesByName)) {
      await phone.press(title);
      await capture(name);
      await phone.press(phone.t('common.back'));
    }
  },

  async transferOut({phone, capture}) {
    await phone.run(preview => preview.signUp('Kazuko'));
    await openSettings(phone);
    await phone.press(phone.t('settings.transferOut.title'));
    await capture('transfer-out');
    await phone.run(preview => preview.setOnline(false));
    await phone.press(phone.t('settings.transferOut.issue'));
    await capture('transfer-out-offline');
    await phone.run(preview => preview.setOnline(true));
    await phone.press(phone.t('settings.transferOut.issue'));
    await phone.waitForText(phone.t('settings.transferOut.secretTitle'));
    await capture('transfer-code');
  },

  async deleteAccount({phone, capture}) {
    await phone.run(preview => preview.signUp('Kazuko'));
    await openSettings(phone);
    await phone.press(phone.t('settings.deleteAccount.title'));
    await phone.run(preview => preview.setOnline(false));
    await capture('delete-offline');
    await phone.run(preview => preview.setOnline(true));
    await capture('delete');
    await phone.press(phone.t('settings.deleteAccount.submit'));
    await capture('delete-sheet');
  },
};
