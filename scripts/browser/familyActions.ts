import type {PhonePage} from './PhonePage';
import type {PreviewBrowser} from './PreviewBrowser';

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

async function openSignedUpPhone(browser: PreviewBrowser, displayName: string): Promise<PhonePage> {
  const phone = await browser.openPhone();
  await phone.run((preview, name) => {
    preview.device.permissionGateway.grantAll();
    return preview.signUp(name);
  }, displayName);
  await openFamilyTab(phone);
  return phone;
}

/** Links the watcher Yumi to the driver Kazuko, who shares by default and ends on Home. */
export async function openLinkedPhones(
  browser: PreviewBrowser,
): Promise<{driver: PhonePage; watcher: PhonePage}> {
  const driver = await openSignedUpPhone(browser, 'Kazuko');
  const watcher = await openSignedUpPhone(browser, 'Yumi');
  const code = await createInviteCode(driver);
  await watcher.press('Enter a code');
  await submitInviteCode(watcher, code);
  await watcher.press('Done');
  await driver.press('Done');
  await driver.press('Share automatically');
  await driver.press('Home', 'tab');
  return {driver, watcher};
}

/** Waits for the phone's first notification, presses it and returns its title. */
export async function pressNotification(phone: PhonePage): Promise<string> {
  await phone.page.waitForFunction('window.phone.device.notifier.displayed.length > 0');
  return phone.run(({device: {notifier}}) => {
    const notification = notifier.displayed[0];
    notifier.press(notification);
    return notification.title;
  });
}
