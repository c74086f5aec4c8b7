import {advanceUntilText, completeTest, openCheck} from '../scripts/browser/aptitudeActions';
import {openLinkedPhones, pressNotification} from '../scripts/browser/familyActions';
import {PreviewBrowser} from '../scripts/browser/PreviewBrowser';

const TIMEOUT_MS = 300_000;

let browser: PreviewBrowser;

beforeAll(async () => {
  browser = await PreviewBrowser.launch();
}, TIMEOUT_MS);

afterAll(() => browser?.close());

it(
  "completes both tests and shows the grade on a watcher's phone",
  async () => {
    const {driver, watcher} = await openLinkedPhones(browser);

    await openCheck(driver);
    await completeTest(driver, 'cognition');
    await completeTest(driver, 'visual');
    await advanceUntilText(driver, 'Check result');
    await driver.page.getByRole('img', {name: 'Grade A'}).waitFor();
    await driver.page.getByLabel('Correct shapes: 100%').waitFor();
    await driver.run(preview => {
      preview.timeScale = 1;
    });
    await driver.press('Done');
    await driver.waitForText('Start the check');

    expect(await pressNotification(watcher)).toBe('Kazuko shared an aptitude check');
    await watcher.page.getByRole('img', {name: 'Grade A'}).last().waitFor();
    await watcher.waitForText(/cognition \d+, dynamic vision 100/);
  },
  TIMEOUT_MS,
);

it(
  'keeps a result that could not be saved until a retry succeeds',
  async () => {
    const phone = await browser.openPhone();
    await phone.run(preview => preview.signInLocally());
    await openCheck(phone);
    await completeTest(phone, 'cognition');
    await completeTest(phone, 'visual');
    await phone.run(({device}) => {
      device.storage.shouldFailWrite = () => true;
    });
    await advanceUntilText(phone, 'This result is not saved yet');

    await phone.run(({device}) => {
      device.storage.shouldFailWrite = () => false;
    });
    await phone.press('Save again');
    await phone.waitForText('Share with family');
    const results = await phone.run(({services}) => services.aptitudeResults.listNewest());
    expect(results).toMatchObject([{visualScore: 100, accuracyPercent: 100}]);
  },
  TIMEOUT_MS,
);
