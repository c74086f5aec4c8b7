import {seedLocalSession} from '../../../../dev/accounts/seedLocalSession';
import {AppProcess} from '../../../../dev/AppProcess';
import {createFakeDevice} from '../../../../dev/fakes/createFakeDevice';
import {advanceClock} from '../../../../dev/simulation/advanceClock';
import {getStepDurationMs} from '../../../domain/aptitude/checkFlow';
import {AptitudeCheck} from '../AptitudeCheck';

let appProcess;

afterEach(() => {
  appProcess.kill();
  jest.restoreAllMocks();
});

async function startCheck({hasPermission = true, profile = {}} = {}) {
  const device = createFakeDevice();
  seedLocalSession(device, profile);
  if (hasPermission) {
    device.permissionGateway.grantAll();
  }
  appProcess = new AppProcess(device);
  appProcess.start();
  const {services} = appProcess;
  const check = new AptitudeCheck(services, () => 0.5);
  const stop = check.start();
  await advanceClock(device.clock, 1);
  const getState = () => check.store.getState();

  function emitSpeeds(...speedsKmh) {
    for (const speedKmh of speedsKmh) {
      device.clock.advance(1000);
      device.locationProvider.emit({
        lat: 26.2,
        lng: 127.7,
        timestampMs: device.clock.now(),
        speedMps: speedKmh === null ? null : speedKmh / 3.6,
        headingDeg: 90,
        accuracyM: 5,
      });
    }
  }

  /** Completes the current step, with the correct answer where it needs one. */
  function completeStep() {
    const {flow} = getState();
    const {name, round} = flow.step;
    const event = {
      instruction: {type: 'startPractice'},
      practiceFinished: {type: 'startScoredRounds'},
      gridRendering: {type: 'gridShown'},
      gridVisible: {type: 'shapeTapped', shape: round?.target},
      digitMoving: {type: 'digitCrossed'},
      digitPrompt: {type: 'digitEntered', digit: round?.digit},
    }[name];
    device.clock.advance(event ? 700 : getStepDurationMs(flow));
    if (event) {
      check.dispatch(event);
    }
  }

  function runToScoredStep(stepName) {
    emitSpeeds(0);
    while (getState().flow.isPractice || getState().flow.step.name !== stepName) {
      completeStep();
    }
  }

  function runToEnd() {
    while (getState().status === 'running') {
      completeStep();
    }
  }

  return {device, services, check, stop, getState, emitSpeeds, runToScoredStep, runToEnd};
}

describe('speed check', () => {
  test.each([
    [0, 'running'],
    [5, 'running'],
    [5.1, 'blocked'],
    [null, 'checkingSpeed'],
  ])('a speed of %s km/h leads to %s', async (speedKmh, expectedStatus) => {
    const {getState, emitSpeeds} = await startCheck();
    emitSpeeds(speedKmh);
    expect(getState().status).toBe(expectedStatus);
  });

  test('asks for confirmation after 5 s without a speed', async () => {
    const {device, getState} = await startCheck();
    device.clock.advance(4998);
    expect(getState().status).toBe('checkingSpeed');
    device.clock.advance(1);
    expect(getState().status).toBe('speedUnknown');
  });

  test('asks at once without the location permission, and starts no watch', async () => {
    const {device, getState} = await startCheck({hasPermission: false});
    expect(getState().status).toBe('speedUnknown');
    expect(device.locationProvider.isWatching).toBe(false);
  });

  test('a late speed above 5 km/h overrides the confirmation', async () => {
    const {device, check, getState, emitSpeeds} = await startCheck();
    device.clock.advance(5000);
    emitSpeeds(20);
    check.confirmNotDriving();
    expect(getState().status).toBe('blocked');
  });

  test('a stop at a red light does not unblock the check by itself', async () => {
    const {getState, emitSpeeds} = await startCheck();
    emitSpeeds(20, 4, 0, 0);
    expect(getState().status).toBe('blocked');
  });
});

describe('during the rounds', () => {
  test('movement aborts the check without saving', async () => {
    const {device, services, getState, emitSpeeds, runToScoredStep} = await startCheck();
    runToScoredStep('digitFeedback');
    emitSpeeds(6, 9);
    device.clock.advance(60_000);
    expect(getState().status).toBe('abortedByMovement');
    expect(services.aptitudeResults.count()).toBe(0);
  });

  test('isolated fixes above 5 km/h do not abort the check', async () => {
    const {getState, emitSpeeds, runToScoredStep} = await startCheck();
    runToScoredStep('digitPrompt');
    emitSpeeds(7, 1, 7, 1);
    expect(getState().status).toBe('running');
  });

  test('leaving the app aborts the check without saving', async () => {
    const {device, services, getState, runToScoredStep} = await startCheck();
    runToScoredStep('gridVisible');
    device.lifecycle.setForeground(false);
    device.clock.advance(120_000);
    expect(getState().status).toBe('abortedByLeaving');
    expect(services.aptitudeResults.count()).toBe(0);
  });

  test('a restart keeps no answer of the aborted check', async () => {
    const {check, getState, emitSpeeds, runToScoredStep} = await startCheck();
    runToScoredStep('digitPrompt');
    emitSpeeds(6, 9);
    check.restart();
    emitSpeeds(1);
    expect(getState().flow).toMatchObject({test: 'cognition', shapeAnswers: []});
  });

  test('a pause costs no round', async () => {
    const {device, services, check, runToScoredStep, runToEnd} = await startCheck();
    runToScoredStep('gridVisible');
    check.setPaused(true);
    device.clock.advance(60_000);
    check.setPaused(false);
    runToEnd();
    expect(services.aptitudeResults.listNewest()).toMatchObject([{accuracyPercent: 100}]);
  });

  test('a change of the wall clock does not affect the reaction time', async () => {
    const {device, check, getState, runToScoredStep} = await startCheck();
    runToScoredStep('gridVisible');
    device.clock.shiftWallClock(-3_600_000);
    device.clock.advance(450);
    check.dispatch({type: 'shapeTapped', shape: getState().flow.step.round.target});
    expect(getState().flow.shapeAnswers).toEqual([{isTarget: true, reactionMs: 450}]);
  });

  test('stopping releases the location watch and the screen', async () => {
    const {device, stop} = await startCheck();
    expect([device.locationProvider.isWatching, device.keepAwake.isActive]).toEqual([true, true]);
    stop();
    expect([device.locationProvider.isWatching, device.keepAwake.isActive]).toEqual([false, false]);
  });
});

describe('saving', () => {
  test.each([
    [false, 'private'],
    [true, 'waiting'],
  ])('with shareByDefault %s an offline result is %s', async (shareByDefault, expectedStatus) => {
    const {services, getState, emitSpeeds, runToEnd} = await startCheck({
      profile: {shareByDefault},
    });
    emitSpeeds(0);
    runToEnd();
    const {resultId} = getState();
    expect(services.sharing.getStatus({resultType: 'aptitude', resultId})).toBe(expectedStatus);
  });

  test('a result that cannot be written survives leaving the app, until a retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {device, services, check, getState, emitSpeeds, runToEnd} = await startCheck();
    device.storage.shouldFailWrite = () => true;
    emitSpeeds(0);
    runToEnd();
    device.lifecycle.setForeground(false);
    expect(getState().status).toBe('saveFailed');

    device.storage.shouldFailWrite = () => false;
    device.lifecycle.setForeground(true);
    check.retrySave();
    expect(services.aptitudeResults.listNewest()).toMatchObject([
      {id: getState().resultId, cognitionScore: 80, visualScore: 100, grade: 'A'},
    ]);
  });

  test('a result that cannot be queued for sharing is saved as private', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const {device, services, getState, emitSpeeds, runToEnd} = await startCheck({
      profile: {shareByDefault: true},
    });
    device.storage.shouldFailWrite = key => !key.startsWith('aptitudeResults/');
    emitSpeeds(0);
    runToEnd();
    expect(getState()).toMatchObject({status: 'saved', hasSharingFailed: true});
    expect(services.aptitudeResults.listNewest()).toMatchObject([{shared: false}]);
  });
});
