import {openFamilyTab, openLinkedPhones, pressNotification} from '../scripts/browser/familyActions';
import {PreviewBrowser} from '../scripts/browser/PreviewBrowser';

const TIMEOUT_MS = 240_000;

let browser: PreviewBrowser;

beforeAll(async () => {
  browser = await PreviewBrowser.launch();
}, TIMEOUT_MS);

afterAll(() => browser?.close());

it(
  'links two phones, delivers a shared drive, awards its trophy and unlinks',
  async () => {
    const {driver, watcher} = await openLinkedPhones(browser);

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

    expect(await pressNotification(watcher)).toBe('Kazuko shared a drive');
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
