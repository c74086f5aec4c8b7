import type {PhonePage} from './PhonePage';

export async function openFamilyTab(phone: PhonePage): Promise<void> {
  await phone.press(phone.t('common.tabs.family'), 'tab');
}

/** From the Family tab: opens the invite screen and returns its code. */
export async function createInviteCode(driver: PhonePage): Promise<string> {
  await driver.press(driver.t('family.watchers.add'));
  await driver.press(driver.t('common.copy'));
  return driver.run(({device}) => device.clipboard.text);
}

/** On the join screen. */
export async function submitInviteCode(watcher: PhonePage, code: string): Promise<void> {
  await watcher.fill(watcher.t('family.join.field'), code);
  await watcher.press(new RegExp(`^${watcher.t('family.join.submit')}$`));
}
