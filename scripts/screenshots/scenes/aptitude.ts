import type {AptitudeResult} from '../../../src/domain/aptitude/aptitudeResult';
import {DAY_MS} from '../../../src/domain/units';
import {
  advancePhoneClock,
  advanceUntilText,
  answerRounds,
  completeTest,
  openCheck,
  pressKeypadKey,
  startRounds,
  tapShape,
  waitForDigit,
  waitForGrid,
} from '../../browser/aptitudeActions';
import type {PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

/** Newest first. The last one was restored from another phone. */
const HISTORY: Omit<AptitudeResult, 'id' | 'takenAt' | 'shared'>[] = [
  {grade: 'B', cognitionScore: 74, visualScore: 80, medianReactionMs: 720, accuracyPercent: 95},
  {grade: 'C', cognitionScore: 76, visualScore: 60, medianReactionMs: 700, accuracyPercent: 95},
  {grade: 'E', cognitionScore: 0, visualScore: 40, medianReactionMs: null, accuracyPercent: 0},
  {grade: 'D', cognitionScore: 52, visualScore: 40, medianReactionMs: null, accuracyPercent: null},
];

async function signIn(phone: PhonePage): Promise<void> {
  await phone.run(preview => preview.signInLocally());
}

async function openResult(phone: PhonePage, grade: string): Promise<void> {
  await phone.press(phone.t('common.grade', {grade}));
  await phone.waitForText(phone.t('aptitude.result.title'));
}

/** Holds the frame timestamps once the digit is inside its window. */
async function freezeMovingDigit(phone: PhonePage): Promise<void> {
  await phone.run(() => {
    const requestFrame = window.requestAnimationFrame.bind(window);
    let frameTimeMs = performance.now();
    window.requestAnimationFrame = callback =>
      requestFrame(() => {
        const digit = document.querySelector('[data-testid="moving-digit"]');
        if (digit && new DOMMatrix(getComputedStyle(digit).transform).e < 70) {
          frameTimeMs += 16;
        }
        callback(frameTimeMs);
      });
  });
}

export const scenes: Record<string, Scene> = {
  async results({phone, capture}) {
    const {t} = phone;
    await signIn(phone);
    await phone.press(t('home.tiles.aptitude'));
    await capture('intro-empty');
    const results = HISTORY.map((scores, index) => ({
      ...scores,
      id: `result-${index}`,
      takenAt: Date.now() - index * 23.1 * DAY_MS,
      shared: false,
    }));
    await phone.run(
      ({services}, history: AptitudeResult[] = []) =>
        history.forEach(result => services.aptitudeResults.save(result)),
      results,
    );
    await capture('intro-history');
    await openResult(phone, 'B');
    await capture('result');
    await phone.press(t('common.back'));
    await openResult(phone, 'E');
    await capture('result-low');
    await phone.press(t('common.back'));
    await phone.press(t('aptitude.history.showMore'));
    await openResult(phone, 'D');
    await capture('result-restored');
    await phone.press(t('aptitude.deletion.button'));
    await capture('delete');
  },

  async notices({phone, capture}) {
    const {t} = phone;
    await signIn(phone);
    await openCheck(phone);
    await capture('checking-speed');
    await phone.run(async ({simulator}) => {
      simulator.isGpsAvailable = false;
      await simulator.runFor(5000);
    });
    await capture('speed-unknown');
    await phone.press(t('aptitude.notice.speedUnknown.action'));
    await phone.run(({device}) => {
      device.lifecycle.setForeground(false);
      device.lifecycle.setForeground(true);
    });
    await capture('aborted-by-leaving');
    await phone.press(t('aptitude.notice.abortedByLeaving.action'));
    await phone.run(async ({simulator}) => {
      simulator.isGpsAvailable = true;
      await simulator.runFor(2000);
      simulator.setCruiseSpeed(20);
      await simulator.runFor(10_000);
    });
    await capture('aborted-by-movement');
    await phone.press(t('aptitude.notice.abortedByMovement.action'));
    await advancePhoneClock(phone, 2000);
    await capture('blocked');
  },

  async cognition({phone, capture}) {
    const {t} = phone;
    await signIn(phone);
    await openCheck(phone);
    await advanceUntilText(phone, t('aptitude.check.startPractice'));
    await capture('cognition-instruction');
    await phone.press(t('aptitude.check.startPractice'));
    await advancePhoneClock(phone, 1000);
    await capture('countdown');
    await advancePhoneClock(phone, 2000);
    await capture('cognition-waiting');
    await tapShape(phone, (await waitForGrid(phone)) === 'moon' ? 'star' : 'moon');
    await capture('cognition-practice-wrong');
    await answerRounds(phone, 'cognition', 2);
    await advanceUntilText(phone, t('aptitude.check.startScored'));
    await capture('practice-finished');
    await startRounds(phone, 'scored');
    await answerRounds(phone, 'cognition', 6);
    await capture('cognition-answered');
    await waitForGrid(phone);
    await capture('cognition-round');
    await phone.press(t('common.close'));
    await capture('quit');
  },

  async visual({phone, capture}) {
    const {t} = phone;
    await signIn(phone);
    await openCheck(phone);
    await completeTest(phone, 'cognition');
    await advanceUntilText(phone, t('aptitude.check.startPractice'));
    await capture('visual-instruction');
    await startRounds(phone, 'practice');
    await pressKeypadKey(phone, t('aptitude.visual.notSeen'));
    await capture('visual-practice-missed');
    await answerRounds(phone, 'visual', 1);
    await startRounds(phone, 'scored');
    await phone.waitForText(t('aptitude.visual.prompt'));
    await capture('visual-prompt');
    await pressKeypadKey(phone, '7');
    await freezeMovingDigit(phone);
    await waitForDigit(phone);
    await phone.page.waitForTimeout(4000);
    await capture('visual-moving');
  },

  async fullDisk({phone, capture}) {
    await signIn(phone);
    await openCheck(phone);
    await completeTest(phone, 'cognition');
    await completeTest(phone, 'visual');
    await phone.run(({device}) => {
      device.storage.shouldFailWrite = () => true;
    });
    await advanceUntilText(phone, phone.t('aptitude.unsaved.title'));
    await capture('unsaved');
    await phone.press(phone.t('common.close'));
    await capture('unsaved-quit');
  },
};
