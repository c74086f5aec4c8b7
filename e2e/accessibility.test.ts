import {readFileSync} from 'node:fs';
import path from 'node:path';
import {auditScreen} from '../scripts/browser/auditScreen';
import {applyDisplayVariant, DISPLAY_VARIANTS} from '../scripts/browser/displayVariants';
import {PreviewBrowser} from '../scripts/browser/PreviewBrowser';
import {RouteTour} from '../scripts/browser/RouteTour';
import {PROJECT_ROOT} from '../scripts/support/paths';

let browser;

beforeAll(async () => {
  browser = await PreviewBrowser.launch();
}, 180_000);

afterAll(() => browser.close());

/** Every route but `Tabs`, which only holds the tab routes. */
function listRouteNames() {
  const source = readFileSync(path.join(PROJECT_ROOT, 'src', 'navigation', 'routes.ts'), 'utf8');
  const names = [...source.matchAll(/^ {2}([A-Z]\w+):/gm)].map(([, name]) => name);
  return names.filter(name => name !== 'Tabs');
}

async function openPhone(language, variantName) {
  const phone = await browser.openPhone(language);
  await applyDisplayVariant(phone.page, DISPLAY_VARIANTS[variantName]);
  return phone;
}

test.each([
  ['en', 'light'],
  ['ja', 'large'],
])(
  'every route passes the audit in language %s and variant %s',
  async (language, variantName) => {
    const phone = await openPhone(language, variantName);
    const relative = await browser.openPhone(language);

    const findingsByRoute = await new RouteTour(phone, relative).auditAllRoutes();

    expect(findingsByRoute).toEqual(Object.fromEntries(listRouteNames().map(name => [name, []])));
    await Promise.all([phone.page.close(), relative.page.close()]);
  },
  240_000,
);

describe('in Japanese at font scale 2.0 and 320 dp', () => {
  let phone;

  beforeEach(async () => {
    phone = await openPhone('ja', 'large');
    await phone.run(preview => preview.signInLocally());
    await phone.waitForRoute('Home');
  });

  afterEach(() => phone.page.close());

  /** The control is on screen without scrolling, nothing covers it, and `text` is one whole line. */
  async function expectWholeAndReachable(text, role = 'button') {
    const control = phone.page.getByRole(role, {name: text}).first();
    const label = control.getByText(text, {exact: true});
    const {y, height} = await control.boundingBox();
    const lineHeight = await label.evaluate(element => getComputedStyle(element).lineHeight);

    expect(y).toBeGreaterThanOrEqual(0);
    expect(y + height).toBeLessThanOrEqual(DISPLAY_VARIANTS.large.viewport.height);
    expect((await label.boundingBox()).height).toBeCloseTo(parseFloat(lineHeight), 0);
    expect(await auditScreen(phone.page)).toEqual([]);
    await control.click({trial: true});
  }

  test('Start is whole and reachable', () => expectWholeAndReachable('運転をはじめる'));

  test('Stop is whole and reachable', async () => {
    await phone.press('運転をはじめる');
    await phone.waitForRoute('Drive');
    await expectWholeAndReachable('運転を終える');
  });

  test('119 and 110 are whole and reachable', async () => {
    await phone.press('緊急サポート');
    await phone.waitForRoute('Emergency');
    await expectWholeAndReachable('119');
    await expectWholeAndReachable('110');
  });

  test('the tab labels are whole and reachable', async () => {
    for (const label of ['ホーム', '記録', '家族', 'ナビ', '設定']) {
      await expectWholeAndReachable(label, 'tab');
    }
  });
});

describe('the audit', () => {
  test.each([
    ['has no role', '<div tabindex="0" aria-label="Go" style="height: 48px"></div>'],
    ['has no label', '<button style="width: 48px; height: 48px"></button>'],
    ['expected at least 48 dp', '<button aria-label="Go" style="width: 48px; height: 47px">'],
    ['expected at least 72 dp', '<button aria-label="119" style="width: 71px; height: 72px">'],
    ['is clipped', '<div style="overflow: hidden; height: 5px"><div dir="auto">Go</div></div>'],
    ['is clipped', '<div dir="auto" style="overflow: hidden; width: 5px">Go</div>'],
    ['is clipped', '<div dir="auto" style="margin-left: -20px">Go</div>'],
    ['wraps inside "Go"', '<div dir="auto" style="width: 14px; word-break: break-all">Go</div>'],
  ])('reports "%s" for %s', async (expectedFinding, html) => {
    const page = await browser.openHtml(html);
    expect(await auditScreen(page)).toEqual([expect.stringContaining(expectedFinding)]);
    await page.close();
  });
});
