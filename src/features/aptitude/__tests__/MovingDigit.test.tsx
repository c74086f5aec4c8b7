import {act, render, screen} from '@testing-library/react-native';
import {getAnimatedStyle, ReducedMotionConfig, ReduceMotion} from 'react-native-reanimated';
import {MovingDigit} from '../MovingDigit';

const LEAD_IN_MS = 1200;
const START_OFFSET = -48;
const TRAVEL_DISTANCE = 328;
const SHORTEST_CROSSING_MS = 134;

let frameCallbacks;

beforeEach(() => {
  jest.useFakeTimers();
  frameCallbacks = [];
  jest
    .spyOn(global, 'requestAnimationFrame')
    .mockImplementation(callback => frameCallbacks.push(callback));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Draws one frame after `intervalMs`, and returns the share of the crossing that is done. */
function drawFrame(intervalMs) {
  act(() => {
    jest.advanceTimersByTime(intervalMs);
    frameCallbacks.splice(0).forEach(callback => callback(performance.now()));
  });
  const digit = screen.getByTestId('moving-digit', {includeHiddenElements: true});
  return (getAnimatedStyle(digit).transform[0].translateX - START_OFFSET) / TRAVEL_DISTANCE;
}

/** The time for which the digit is drawn inside its window. */
function measureVisibleMs(frameIntervalMs) {
  let visibleMs = 0;
  for (let elapsedMs = 0; elapsedMs < 2 * LEAD_IN_MS; elapsedMs += frameIntervalMs) {
    const progress = drawFrame(frameIntervalMs);
    visibleMs += progress > 0 && progress < 1 ? frameIntervalMs : 0;
  }
  return visibleMs;
}

function renderDigit(onCrossed = jest.fn()) {
  render(
    <MovingDigit round={{digit: 7, crossingMs: SHORTEST_CROSSING_MS}} onCrossed={onCrossed} />,
  );
}

test.each([16, 8])('the crossing time is the same with a frame every %i ms', frameIntervalMs => {
  renderDigit();
  expect(measureVisibleMs(frameIntervalMs)).toBe(128);
});

test('a frame that is late at the start does not shorten the crossing', () => {
  renderDigit();
  drawFrame(16);
  drawFrame(LEAD_IN_MS + 500);
  expect(measureVisibleMs(16)).toBe(128);
});

test('the digit moves when the system asks for reduced motion', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
  renderDigit();
  expect(measureVisibleMs(16)).toBe(128);
});

test('the end of the crossing is reported once', () => {
  const onCrossed = jest.fn();
  renderDigit(onCrossed);
  measureVisibleMs(16);
  expect(onCrossed).toHaveBeenCalledTimes(1);
});
