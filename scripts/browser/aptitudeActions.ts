import type {Locator} from 'playwright-core';
import {ROUND_COUNTS, SHAPES, type Shape, type TestName} from '../../src/domain/aptitude/rounds';
import type {PhonePage} from './PhonePage';

// These actions stop the phone's clock and advance it, so that machine load does not cause timeouts.

const COUNTDOWN_MS = 3000;
const POLL_INTERVAL_MS = 100;
const REACTION_MS = 600;

type RoundKind = 'practice' | 'scored';

export async function advancePhoneClock(phone: PhonePage, durationMs: number): Promise<void> {
  await phone.run(({device}, ms: number) => device.clock.advance(ms), durationMs);
}

/** Advances the clock in small steps until `locator` matches an element. */
async function advanceUntilAttached(phone: PhonePage, locator: Locator): Promise<void> {
  for (let stepCount = 0; stepCount < 100 && (await locator.count()) === 0; stepCount++) {
    await advancePhoneClock(phone, POLL_INTERVAL_MS);
  }
  await locator.first().waitFor({state: 'attached'});
}

function findKey(phone: PhonePage, label: string): Locator {
  return phone.page.getByRole('button', {name: label, exact: true});
}

/** From Home: opens the check, which then waits for a speed. */
export async function openCheck(phone: PhonePage): Promise<void> {
  await phone.run(preview => {
    preview.timeScale = 0;
  });
  await phone.press(phone.t('home.tiles.aptitude'));
  await phone.press(phone.t('aptitude.intro.start'));
  await phone.waitForText(phone.t('aptitude.notice.checkingSpeed.title'));
}

export async function advanceUntilText(phone: PhonePage, text: string): Promise<void> {
  await advanceUntilAttached(phone, phone.findText(text));
}

/** Presses the button that starts the rounds, once it appears, and runs the countdown. */
export async function startRounds(phone: PhonePage, kind: RoundKind): Promise<void> {
  const label = phone.t(`aptitude.check.${kind === 'practice' ? 'startPractice' : 'startScored'}`);
  await advanceUntilText(phone, label);
  await phone.press(label);
  await advancePhoneClock(phone, COUNTDOWN_MS);
}

/** Waits for the grid of the next round, and returns its target. */
export async function waitForGrid(phone: PhonePage): Promise<Shape> {
  const {t, page} = phone;
  const enabledCell = page.locator(`[aria-label="${t('aptitude.shapes.star')}"]:enabled`);
  await advanceUntilAttached(phone, enabledCell);
  const labels = SHAPES.map(shape =>
    t('aptitude.cognition.target', {shape: t(`aptitude.shapes.${shape}`)}),
  );
  const targetLabel = await page
    .getByRole('img', {name: t('aptitude.cognition.target', {shape: ''}).trim()})
    .getAttribute('aria-label');
  return SHAPES[labels.indexOf(targetLabel ?? '')];
}

export async function tapShape(phone: PhonePage, shape: Shape): Promise<void> {
  await advancePhoneClock(phone, REACTION_MS);
  await findKey(phone, phone.t(`aptitude.shapes.${shape}`)).click();
}

/** Waits for the digit of the next round, and returns it before it has crossed. */
export async function waitForDigit(phone: PhonePage): Promise<string> {
  const digit = phone.page.getByTestId('moving-digit');
  await advanceUntilAttached(phone, digit);
  return digit.innerText();
}

/** Waits until the keypad accepts an answer. */
export async function pressKeypadKey(phone: PhonePage, label: string): Promise<void> {
  await findKey(phone, label).click();
}

export async function answerRounds(phone: PhonePage, test: TestName, count: number): Promise<void> {
  for (let roundIndex = 0; roundIndex < count; roundIndex++) {
    if (test === 'cognition') {
      await tapShape(phone, await waitForGrid(phone));
    } else {
      await pressKeypadKey(phone, await waitForDigit(phone));
    }
  }
}

/** From the test's instruction: answers every round correctly. */
export async function completeTest(phone: PhonePage, test: TestName): Promise<void> {
  for (const kind of ['practice', 'scored'] as const) {
    await startRounds(phone, kind);
    await answerRounds(phone, test, ROUND_COUNTS[test][kind]);
  }
}
