import type {PhonePage} from '../../browser/PhonePage';
import {holdCallables, refuseCallables} from '../../browser/serverFaults';
import type {Scene} from '../Scene';

async function issueTransferCode(phone: PhonePage): Promise<string> {
  await phone.run(preview => preview.signUp('Kazuko'));
  return phone.run(preview => preview.services.account.issueTransferCode('gallery'));
}

export const scenes: Record<string, Scene> = {
  async welcome({phone, capture}) {
    await capture('welcome');
    await phone.run(preview => (preview.timeScale = 0));
    await holdCallables(phone);
    await phone.press(phone.t('auth.welcome.signIn'));
    await capture('welcome-pending');
    await phone.run(preview => preview.device.clock.advance(15_000));
    await phone.waitForText(phone.t('auth.failure.timeout'));
    await capture('welcome-timeout', phone, phone.t('auth.welcome.failureTitle'));
    await refuseCallables(phone, 'rateLimited');
    await phone.press(phone.t('auth.welcome.signIn'));
    await phone.waitForText(phone.t('auth.failure.rateLimited'));
    await capture('welcome-rate-limited', phone, phone.t('auth.welcome.failureTitle'));
  },

  async profile({phone, capture}) {
    await phone.press(phone.t('auth.welcome.signIn'));
    await phone.waitForText(phone.t('auth.profile.setupTitle'));
    await capture('profile');
    await phone.fill(phone.t('auth.profile.agentPhone'), '０９８ー？');
    await phone.press(phone.t('auth.profile.setupSubmit'));
    await capture('profile-errors');
  },

  async transferIn({phone, capture}) {
    await phone.press(phone.t('auth.welcome.transfer'));
    await capture('transfer-in');
    await phone.fill(phone.t('auth.transferIn.code'), 'ABCD-EFGH-JKMN-PQRS');
    await phone.press(phone.t('auth.transferIn.submit'));
    await phone.waitForText(phone.t('auth.transferIn.error.unknownCode'));
    await capture('transfer-in-refused');
    await phone.run(preview => preview.setOnline(false));
    await phone.press(phone.t('auth.transferIn.submit'));
    await capture('transfer-in-offline');
    await phone.press(phone.t('common.back'));
    await capture('discard-sheet');
  },

  async moved({phone, openPhone, capture}) {
    const code = await issueTransferCode(phone);
    const newPhone = await openPhone();
    await newPhone.run(preview => preview.signUp('Yumi'));
    await newPhone.press(phone.t('common.tabs.settings'), 'tab');
    await newPhone.press(phone.t('auth.transferIn.title'));
    await newPhone.fill(phone.t('auth.transferIn.code'), code);
    await newPhone.press(phone.t('auth.transferIn.submit'));
    await newPhone.waitForText(phone.t('auth.transferIn.replace.title'));
    await capture('replace-sheet', newPhone);
    await newPhone.press(phone.t('auth.transferIn.replace.confirm'));
    await newPhone.waitForText(phone.t('auth.transferIn.done'));

    await phone.run(preview => preview.restart());
    await phone.waitForText(phone.t('auth.moved.accountMoved.title'));
    await capture('moved');
    await phone.press(phone.t('auth.moved.erase'));
    await capture('erase-sheet');
    await phone.run(({device}) => {
      device.files.removeAll = () => Promise.reject(new Error('Simulated file system failure'));
    });
    await phone.press(phone.t('auth.moved.eraseConfirm'));
    await phone.waitForText(phone.t('auth.moved.eraseFailed'));
    await capture('erase-failed');
  },

  async disconnected({phone, capture}) {
    await phone.run(preview => preview.signInLocally());
    await phone.run(preview => preview.setOnline(true));
    await phone.waitForText(phone.t('auth.moved.accountDeleted.title'));
    await capture('disconnected');
  },

  async deleting({phone, capture}) {
    await phone.run(preview => preview.signUp('Kazuko'));
    await holdCallables(phone);
    await phone.run(preview => preview.services.account.requestDeletion());
    await capture('deleting');
    await phone.run(preview => preview.setOnline(false));
    await capture('deleting-offline');
  },

  async deleted({phone, capture}) {
    await phone.run(preview => preview.signUp('Kazuko'));
    await phone.run(preview => preview.services.account.requestDeletion());
    await phone.waitForText(phone.t('auth.deleting.done'));
    await capture('deleted');
  },
};
