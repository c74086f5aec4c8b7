import fc from 'fast-check';
import {uniformFloat32} from 'pure-rand/distribution/uniformFloat32';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {getStepDurationMs, INITIAL_FLOW, reduceFlow} from '../checkFlow';
import {createDigitRound, createShapeRound, SHAPES} from '../rounds';
import {scoreCheck} from '../scoring';

function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  return () => uniformFloat32(generator);
}

/** Runs the flow, and plays the parts of the timers and the view. */
class FlowRunner {
  state = INITIAL_FLOW;
  nowMs = 0;

  constructor(seed = 1) {
    this.random = createRandom(seed);
  }

  dispatch(event) {
    this.state = reduceFlow(this.state, event, {monotonicNowMs: this.nowMs, random: this.random});
  }

  tapShape(shape, reactionMs = 600) {
    this.nowMs += reactionMs;
    this.dispatch({type: 'shapeTapped', shape});
  }

  /** Completes the current step, with the correct answer where it needs one. */
  completeStep() {
    const {name, round} = this.state.step;
    if (name === 'gridVisible') {
      this.tapShape(round.target);
      return;
    }
    const events = {
      instruction: {type: 'startPractice'},
      practiceFinished: {type: 'startScoredRounds'},
      gridRendering: {type: 'gridShown'},
      digitMoving: {type: 'digitCrossed'},
      digitPrompt: {type: 'digitEntered', digit: round?.digit},
    };
    this.nowMs += getStepDurationMs(this.state) ?? 0;
    this.dispatch(events[name] ?? {type: 'stepElapsed'});
  }

  runToScoredStep(stepName) {
    while (this.state.isPractice || this.state.step.name !== stepName) {
      this.completeStep();
    }
    return this;
  }
}

test('a check has 3 + 20 shape rounds and then 2 + 10 digit rounds', () => {
  const runner = new FlowRunner();
  const rounds = [];
  while (runner.state.step.name !== 'finished') {
    const {test, isPractice, step} = runner.state;
    if (step.name === 'gridVisible' || step.name === 'digitPrompt') {
      rounds.push(isPractice ? `${test} practice` : test);
    }
    runner.completeStep();
  }
  expect(rounds).toEqual([
    ...Array(3).fill('cognition practice'),
    ...Array(20).fill('cognition'),
    ...Array(2).fill('visual practice'),
    ...Array(10).fill('visual'),
  ]);
});

test('practice answers are not scored', () => {
  const {state} = new FlowRunner().runToScoredStep('finished');
  expect([state.shapeAnswers.length, state.correctDigitCount]).toEqual([20, 10]);
});

test('practice can be repeated', () => {
  const runner = new FlowRunner();
  while (runner.state.step.name !== 'practiceFinished') {
    runner.completeStep();
  }
  runner.dispatch({type: 'startPractice'});
  expect(runner.state).toMatchObject({isPractice: true, roundIndex: 0, step: {name: 'countdown'}});
});

test('reaction time excludes the time that the grid takes to render', () => {
  const runner = new FlowRunner().runToScoredStep('gridRendering');
  runner.nowMs += 90;
  runner.dispatch({type: 'gridShown'});
  runner.tapShape(runner.state.step.round.target, 640);
  expect(runner.state.shapeAnswers).toEqual([{isTarget: true, reactionMs: 640}]);
});

test('a round without a tap ends after 3 s', () => {
  const runner = new FlowRunner().runToScoredStep('gridVisible');
  expect(getStepDurationMs(runner.state)).toBe(3000);
  runner.dispatch({type: 'stepElapsed'});
  expect(runner.state).toMatchObject({shapeAnswers: [null], step: {outcome: 'timeout'}});
});

test.each(['countdown', 'gridHidden', 'gridRendering', 'shapeFeedback'])(
  'a tap on a shape during %s is ignored',
  stepName => {
    const runner = new FlowRunner().runToScoredStep(stepName);
    const stateBeforeTap = runner.state;
    runner.tapShape('star');
    expect(runner.state).toBe(stateBeforeTap);
  },
);

test.each(['digitMoving', 'digitFeedback'])('a digit entered during %s is ignored', stepName => {
  const runner = new FlowRunner().runToScoredStep(stepName);
  const stateBeforeTap = runner.state;
  runner.dispatch({type: 'digitEntered', digit: runner.state.step.round.digit});
  expect(runner.state).toBe(stateBeforeTap);
});

test('"I couldn\'t see it" scores nothing and ends the round', () => {
  const runner = new FlowRunner().runToScoredStep('digitPrompt');
  runner.dispatch({type: 'digitEntered', digit: null});
  expect(runner.state).toMatchObject({correctDigitCount: 0, step: {name: 'digitFeedback'}});
});

test('an interrupted round is replaced after a countdown, and is not scored', () => {
  const runner = new FlowRunner().runToScoredStep('gridVisible');
  const interruptedRound = runner.state.step.round;
  runner.dispatch({type: 'interrupted'});
  expect(runner.state.step).toEqual({name: 'countdown', remainingSeconds: 3});

  runner.runToScoredStep('gridVisible');
  expect(runner.state).toMatchObject({roundIndex: 0, shapeAnswers: []});
  expect(runner.state.step.round).not.toEqual(interruptedRound);
});

test('an interruption gives no second look at a digit that has crossed', () => {
  const runner = new FlowRunner().runToScoredStep('digitPrompt');
  runner.dispatch({type: 'interrupted'});
  expect(runner.state.step.name).toBe('digitPrompt');
});

test('the digit crosses in 1000 ms, and in 20% less time each round', () => {
  const crossingsMs = [0, 1, 2, 9].map(index => createDigitRound(index, () => 0).crossingMs);
  expect(crossingsMs.map(Math.round)).toEqual([1000, 800, 640, 134]);
});

test('the grid delay ranges from 800 to 2000 ms', () => {
  const delaysMs = [0, 0.999999].map(value => createShapeRound(() => value).delayMs);
  expect(delaysMs).toEqual([800, 2000]);
});

test('every grid holds each shape once', () => {
  fc.assert(
    fc.property(fc.integer(), seed => {
      const {shapes} = createShapeRound(createRandom(seed));
      expect([...shapes].sort()).toEqual([...SHAPES].sort());
    }),
    {seed: 6},
  );
});

test('the target appears in every cell about equally often', () => {
  const random = createRandom(6);
  const counts = Array(9).fill(0);
  for (let roundIndex = 0; roundIndex < 9000; roundIndex++) {
    const {shapes, target} = createShapeRound(random);
    counts[shapes.indexOf(target)] += 1;
  }
  expect(counts.filter(count => Math.abs(count - 1000) > 100)).toEqual([]);
});

test('random tapping gives E at any pace', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({min: 0, max: 1500}), (seed, reactionMs) => {
      const runner = new FlowRunner(seed);
      const drawIndex = count => Math.floor(runner.random() * count);
      while (runner.state.step.name !== 'finished') {
        // Taps come in every step, and the step moves on by itself only when it ignored them.
        const {step} = runner.state;
        runner.tapShape(SHAPES[drawIndex(9)], reactionMs);
        runner.dispatch({type: 'digitEntered', digit: drawIndex(10)});
        if (runner.state.step === step) {
          runner.completeStep();
        }
      }
      expect(scoreCheck(runner.state).grade).toBe('E');
    }),
    {seed: 6, numRuns: 1000},
  );
});
