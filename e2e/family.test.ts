import {createInviteCode, openFamilyTab, submitInviteCode} from '../scripts/browser/familyActions';
import {PreviewBrowser} from '../scripts/browser/PreviewBrowser';

const TIMEOUT_MS = 240_000;

let browser: PreviewBrowser;

beforeAll(async () => {
  browser = await PreviewBrowser.launch();
}, TIMEOUT_MS);

afterAll(() => browser?.close());

async function openSignedInPhone(displayName: string) {
  const phone = await browser.openPhone();
  await phone.run((preview, name) => {
    preview.device.permissionGateway.grantAll();
    return preview.signUp(name);
  }, displayName);
  await openFamilyTab(phone);
  return phone;
}

it(
  'links two phones, delivers a shared drive, awards its trophy and unlinks',
  async () => {
    const driver = await openSignedInPhone('Kazuko');
    const watcher = await openSignedInPhone('Yumi');

    const code = await createInviteCode(driver);
    await watcher.press('Enter a code');
    await submitInviteCode(watcher, code);
    await watcher.press('Done');
    await driver.press('Done');
    await driver.press('Share automatically');

    await driver.press('Home', 'tab');
    await driver.press('Start Drive');
    await driver.waitForText('Stop');
    await driver.run(preview => {
      preview.timeScale = 0;
      return preview.simulator.runDrive({distanceKm: 5, events: ['hardBrake', 'hardBrake']});
    });
    await driver.run(preview => (preview.timeScale = 1));
    await driver.press('Stop');
    await driver.waitForText('First Drive');
    await driver.press('Done');

    await watcher.page.waitForFunction('window.phone.device.notifier.displayed.length > 0');
    const title = await watcher.run(({device: {notifier}}) => {
      const notification = notifier.displayed[0];
      notifier.press(notification);
      return notification.title;
    });
    expect(title).toBe('Kazuko shared a drive');
    await watcher.waitForText('Latest drive');
    await watcher.page.getByRole('img', {name: 'Score 88 of 100'}).waitFor();

    await openFamilyTab(driver);
    await driver.press('Unlink Yumi');
    await driver.press(/^Unlink$/);
    await watcher.waitForText('You are no longer linked');
    await watcher.press('Back');
    await watcher.waitForText('Look out for each other');
    expect(await watcher.findText('Kazuko').count()).toBe(0);
  },
  TIMEOUT_MS,
);
