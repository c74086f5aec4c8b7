import {SECOND_MS} from '../units';
import {
  createDigitRound,
  createShapeRound,
  ROUND_COUNTS,
  type DigitRound,
  type RandomGenerator,
  type Shape,
  type ShapeRound,
  type TestName,
} from './rounds';
import {
  getShapeOutcome,
  RESPONSE_TIMEOUT_MS,
  type CheckAnswers,
  type ShapeOutcome,
} from './scoring';

export const COUNTDOWN_SECONDS = 3;
const PRACTICE_FEEDBACK_MS = 1600;
/** Longer than a double tap, whose second tap must not reach the next step. */
const SCORED_FEEDBACK_MS = 800;

export type ShapeStep =
  | {name: 'gridHidden'; round: ShapeRound}
  /** The view has been told to show the grid, and has not reported the frame yet. */
  | {name: 'gridRendering'; round: ShapeRound}
  | {name: 'gridVisible'; round: ShapeRound; shownAtMs: number}
  | {name: 'shapeFeedback'; round: ShapeRound; tappedShape: Shape | null; outcome: ShapeOutcome};

export type DigitStep =
  | {name: 'digitMoving'; round: DigitRound}
  | {name: 'digitPrompt'; round: DigitRound}
  | {name: 'digitFeedback'; round: DigitRound; enteredDigit: number | null};

type Step =
  | {name: 'instruction'}
  | {name: 'countdown'; remainingSeconds: number}
  | ShapeStep
  | DigitStep
  | {name: 'practiceFinished'}
  | {name: 'finished'};

export interface FlowState extends CheckAnswers {
  test: TestName;
  isPractice: boolean;
  roundIndex: number;
  step: Step;
}

export type FlowEvent =
  | {type: 'startPractice'}
  | {type: 'startScoredRounds'}
  /** The duration that `getStepDurationMs` gave has passed. */
  | {type: 'stepElapsed'}
  | {type: 'gridShown'}
  | {type: 'shapeTapped'; shape: Shape}
  | {type: 'digitCrossed'}
  /** Null is "I couldn't see it". */
  | {type: 'digitEntered'; digit: number | null}
  /** The user's attention is elsewhere, so the round in progress is replaced by a new one. */
  | {type: 'interrupted'};

interface FlowContext {
  monotonicNowMs: number;
  random: RandomGenerator;
}

export const INITIAL_FLOW: FlowState = {
  test: 'cognition',
  isPractice: true,
  roundIndex: 0,
  step: {name: 'instruction'},
  shapeAnswers: [],
  correctDigitCount: 0,
};

const COUNTDOWN_START: Step = {name: 'countdown', remainingSeconds: COUNTDOWN_SECONDS};

const INTERRUPTIBLE_STEPS: Step['name'][] = [
  'countdown',
  'gridHidden',
  'gridRendering',
  'gridVisible',
  'digitMoving',
];

export function getRoundCount({test, isPractice}: FlowState): number {
  return ROUND_COUNTS[test][isPractice ? 'practice' : 'scored'];
}

/** Null for a step that waits for the user or the view. */
export function getStepDurationMs({step, isPractice}: FlowState): number | null {
  switch (step.name) {
    case 'countdown':
      return SECOND_MS;
    case 'gridHidden':
      return step.round.delayMs;
    case 'gridVisible':
      return RESPONSE_TIMEOUT_MS;
    case 'shapeFeedback':
    case 'digitFeedback':
      return isPractice ? PRACTICE_FEEDBACK_MS : SCORED_FEEDBACK_MS;
    default:
      return null;
  }
}

function startRound(state: FlowState, roundIndex: number, random: RandomGenerator): FlowState {
  const step: Step =
    state.test === 'cognition'
      ? {name: 'gridHidden', round: createShapeRound(random)}
      : {name: 'digitMoving', round: createDigitRound(roundIndex, random)};
  return {...state, roundIndex, step};
}

function finishRound(state: FlowState, random: RandomGenerator): FlowState {
  if (state.roundIndex + 1 < getRoundCount(state)) {
    return startRound(state, state.roundIndex + 1, random);
  }
  if (state.isPractice) {
    return {...state, step: {name: 'practiceFinished'}};
  }
  return state.test === 'cognition'
    ? {...state, test: 'visual', isPractice: true, roundIndex: 0, step: {name: 'instruction'}}
    : {...state, step: {name: 'finished'}};
}

function answerShapeRound(
  state: FlowState,
  round: ShapeRound,
  tap: {shape: Shape; reactionMs: number} | null,
): FlowState {
  const answer = tap && {isTarget: tap.shape === round.target, reactionMs: tap.reactionMs};
  const outcome = getShapeOutcome(answer);
  return {
    ...state,
    shapeAnswers: state.isPractice ? state.shapeAnswers : [...state.shapeAnswers, answer],
    step: {name: 'shapeFeedback', round, tappedShape: tap?.shape ?? null, outcome},
  };
}

function answerDigitRound(
  state: FlowState,
  round: DigitRound,
  enteredDigit: number | null,
): FlowState {
  const isScored = !state.isPractice && enteredDigit === round.digit;
  return {
    ...state,
    correctDigitCount: state.correctDigitCount + (isScored ? 1 : 0),
    step: {name: 'digitFeedback', round, enteredDigit},
  };
}

function finishTimedStep(state: FlowState, random: RandomGenerator): FlowState {
  const {step} = state;
  switch (step.name) {
    case 'countdown':
      return step.remainingSeconds > 1
        ? {...state, step: {...step, remainingSeconds: step.remainingSeconds - 1}}
        : startRound(state, state.roundIndex, random);
    case 'gridHidden':
      return {...state, step: {name: 'gridRendering', round: step.round}};
    case 'gridVisible':
      return answerShapeRound(state, step.round, null);
    case 'shapeFeedback':
    case 'digitFeedback':
      return finishRound(state, random);
    default:
      return state;
  }
}

/** Returns `state` itself for an event that its step ignores, such as a tap between rounds. */
export function reduceFlow(
  state: FlowState,
  event: FlowEvent,
  {monotonicNowMs, random}: FlowContext,
): FlowState {
  const {step} = state;
  switch (event.type) {
    case 'startPractice':
      return step.name === 'instruction' || step.name === 'practiceFinished'
        ? {...state, roundIndex: 0, step: COUNTDOWN_START}
        : state;
    case 'startScoredRounds':
      return step.name === 'practiceFinished'
        ? {...state, isPractice: false, roundIndex: 0, step: COUNTDOWN_START}
        : state;
    case 'stepElapsed':
      return finishTimedStep(state, random);
    case 'gridShown':
      return step.name === 'gridRendering'
        ? {...state, step: {name: 'gridVisible', round: step.round, shownAtMs: monotonicNowMs}}
        : state;
    case 'shapeTapped':
      return step.name === 'gridVisible'
        ? answerShapeRound(state, step.round, {
            shape: event.shape,
            reactionMs: monotonicNowMs - step.shownAtMs,
          })
        : state;
    case 'digitCrossed':
      return step.name === 'digitMoving'
        ? {...state, step: {name: 'digitPrompt', round: step.round}}
        : state;
    case 'digitEntered':
      return step.name === 'digitPrompt' ? answerDigitRound(state, step.round, event.digit) : state;
    case 'interrupted':
      return INTERRUPTIBLE_STEPS.includes(step.name) ? {...state, step: COUNTDOWN_START} : state;
  }
}
