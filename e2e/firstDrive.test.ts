import {PreviewBrowser} from '../scripts/browser/PreviewBrowser';

let browser;

beforeAll(async () => {
  browser = await PreviewBrowser.launch();
}, 180_000);

afterAll(() => browser.close());

test('a newcomer goes from Welcome to a scored drive in Records', async () => {
  const page = await browser.openControlPanel();
  const phone = page.frameLocator('iframe');
  const press = (name, role = 'button') =>
    phone.getByRole(role, {name, exact: true}).last().click();

  await press('Agree and sign in');
  await phone.getByRole('textbox', {name: 'Display name'}).fill('Haruko');
  await press('Continue');
  await press('Start Drive');
  await phone.getByText('Allow your location').waitFor();
  await press('Continue');
  await phone.getByText('Lock the phone and put it away').waitFor();

  await page.getByRole('button', {name: 'Play route'}).click();
  await phone.getByLabel(/^km: [1-3]\./).waitFor();
  await page.getByRole('button', {name: 'hardBrake'}).click();
  await phone.getByLabel(/^km: 5\./).waitFor();
  await page.getByText(/^Parked/).waitFor();
  await press('Stop');
  await press('Done');
  await press('Records', 'tab');

  const row = phone.getByRole('button', {name: /5\.2\skm · 1 event/});
  expect(await row.getAttribute('aria-label')).toContain('Score 94 of 100');
}, 240_000);
