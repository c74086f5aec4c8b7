import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {DriveSimulator} from '../../dev/simulation/DriveSimulator';
import {DAY_MS} from '../../src/domain/units';
import {createSignedInDevice, renderApp} from '../support/renderApp';

const STOP_SAFELY = 'Please stop safely first';

async function openCheck({speedKmh = 0} = {}) {
  const app = await renderApp(createSignedInDevice());
  const simulator = new DriveSimulator(app.device, {speedKmh});
  simulator.start();
  const runFor = durationMs => act(() => simulator.runFor(durationMs));
  await app.press(/Aptitude/);
  await app.press('Start the check');
  await runFor(2000);
  return {app, simulator, runFor};
}

/** Opens the first practice round, whose grid is still hidden. */
async function openFirstRound() {
  const check = await openCheck();
  await check.app.press('Start practice');
  await check.runFor(3000);
  const targetLabel = check.app.getByLabelText(/^Shape to find/).props['aria-label'];
  return {...check, target: targetLabel.replace('Shape to find: ', '')};
}

async function waitForGrid({app, runFor}) {
  await runFor(2000);
  await app.findByRole('button', {name: 'Star', disabled: false});
}

function touchDown(app, label) {
  fireEvent(app.getByRole('button', {name: label}), 'pressIn');
}

async function openHistory(results) {
  const app = await renderApp(createSignedInDevice());
  act(() =>
    results.forEach((result, index) =>
      app.getServices().aptitudeResults.save({
        id: `result-${index}`,
        takenAt: app.device.clock.now() - index * DAY_MS,
        grade: 'B',
        cognitionScore: 74,
        visualScore: 80,
        medianReactionMs: 720,
        accuracyPercent: 95,
        shared: false,
        ...result,
      }),
    ),
  );
  await app.press(/Aptitude/);
  return app;
}

test('acceptance 9: a check started at 20 km/h is blocked with a "stop safely" message', async () => {
  const {app} = await openCheck({speedKmh: 20});
  expect(app.getByRole('heading', {name: STOP_SAFELY})).toBeOnTheScreen();
  expect(app.queryByText('Start practice')).toBeNull();
});

test('a blocked check starts once the car is parked', async () => {
  const {app, simulator, runFor} = await openCheck({speedKmh: 20});
  simulator.setCruiseSpeed(0);
  await runFor(15_000);
  await app.press('I have stopped');
  await runFor(2000);
  expect(app.getByText('Start practice')).toBeOnTheScreen();
});

test('without a speed the user confirms that they are not driving', async () => {
  const app = await renderApp(createSignedInDevice());
  await app.press(/Aptitude/);
  await app.press('Start the check');
  act(() => app.device.clock.advance(5000));
  await app.press('I am not driving');
  expect(app.getByText('Start practice')).toBeOnTheScreen();
});

describe('a round', () => {
  test('ignores a tap before the grid appears', async () => {
    const {app, target} = await openFirstRound();
    touchDown(app, target);
    expect(app.getByText('Tap this shape')).toBeOnTheScreen();
  });

  test('is answered by the first touch-down of a double tap', async () => {
    const round = await openFirstRound();
    await waitForGrid(round);
    await round.runFor(600);
    touchDown(round.app, round.target);
    touchDown(round.app, round.target === 'Star' ? 'Moon' : 'Star');
    expect(round.app.getByText('Correct')).toBeOnTheScreen();
  });

  test('accepts a press without a touch-down, as switch access sends', async () => {
    const round = await openFirstRound();
    await waitForGrid(round);
    await round.runFor(600);
    await round.app.press(round.target);
    expect(round.app.getByText('Correct')).toBeOnTheScreen();
  });

  test('is aborted when the car starts to move', async () => {
    const {app, simulator, runFor} = await openFirstRound();
    simulator.setCruiseSpeed(20);
    await runFor(6000);
    expect(app.getByText(/ended because you started moving/)).toBeOnTheScreen();
  });

  test('is aborted when the user leaves the app', async () => {
    const {app} = await openFirstRound();
    act(() => app.device.lifecycle.setForeground(false));
    expect(app.getByText('The check was interrupted')).toBeOnTheScreen();
  });

  test('waits while the user is asked whether to stop', async () => {
    const round = await openFirstRound();
    await waitForGrid(round);
    await round.app.press('Close');
    await round.runFor(20_000);
    await round.app.press('Keep going');
    // The countdown resumes when the sheet has closed, which takes real time.
    await waitFor(() => {
      act(() => round.app.device.clock.advance(500));
      expect(round.app.queryByText('Tap this shape')).not.toBeNull();
    });
    expect(round.app.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('closes after the user confirms', async () => {
    const {app} = await openFirstRound();
    await app.press('Close');
    await app.press('Stop the check');
    expect(await app.findByRole('button', {name: 'Start the check'})).toBeOnTheScreen();
  });
});

describe('a result', () => {
  test('is compared with the check before it, not with a later one', async () => {
    const app = await openHistory([
      {grade: 'A', cognitionScore: 90},
      {grade: 'B', cognitionScore: 74, visualScore: 80},
      {grade: 'C', cognitionScore: 76, visualScore: 60},
    ]);
    await app.press(/^Yesterday/);
    expect(app.getByText('Last grade: C')).toBeOnTheScreen();
    expect(app.getByText('Down 2 since last time')).toBeOnTheScreen();
    expect(app.getByText('Up 20 since last time')).toBeOnTheScreen();
  });

  test('beyond the newest three is reached from the history', async () => {
    const app = await openHistory([{}, {}, {}, {grade: 'D'}]);
    await app.press('Show earlier results');
    await app.press(/Grade D/);
    expect(app.getByText('No earlier result')).toBeOnTheScreen();
  });

  test('restored from another phone is withdrawn when it is deleted', async () => {
    const app = await openHistory([{medianReactionMs: null, accuracyPercent: null, shared: true}]);
    await app.press(/^Today/);
    expect(app.getByText(/stayed on your previous phone/)).toBeOnTheScreen();
    await app.press('Delete this result');
    await app.press(/^Delete$/);

    expect(await app.findByText(/^No results yet/)).toBeOnTheScreen();
    const ref = {resultType: 'aptitude', resultId: 'result-0'};
    expect(app.getServices().sharing.getStatus(ref)).toBe('withdrawing');
  });
});
