import fc from 'fast-check';
import {sum} from '../../math';
import {countEvents, EVENT_TYPES, type EventCounts} from '../drive';
import {
  calculatePointsLost,
  calculateScore,
  findCostliestEventType,
  getScoreBand,
} from '../scoring';

const createCounts = (counts: Partial<EventCounts> = {}) => ({...countEvents([]), ...counts});

describe('calculateScore', () => {
  it('returns 88 for 2 hardBrake events over 5 km', () => {
    expect(calculateScore(createCounts({hardBrake: 2}), 5)).toBe(88);
  });

  it.each([
    ['hardBrake', 97],
    ['hardAccel', 98],
    ['sharpTurn', 98],
    ['speeding', 96],
    ['phoneUse', 95],
  ])('scores one %s over 10 km as %d', (type, expectedScore) => {
    expect(calculateScore(createCounts({[type]: 1}), 10)).toBe(expectedScore);
  });

  it('rounds to the nearest integer', () => {
    expect(calculateScore(createCounts({hardBrake: 1}), 7)).toBe(96);
  });

  it('does not go below 0', () => {
    expect(calculateScore(createCounts({phoneUse: 3}), 1)).toBe(0);
  });

  it('returns null below 1 km', () => {
    expect(calculateScore(createCounts(), 0.999)).toBeNull();
  });
});

describe('calculatePointsLost', () => {
  it('splits the loss in proportion to the penalties', () => {
    expect(calculatePointsLost(createCounts({hardBrake: 2, speeding: 1}), 80)).toEqual(
      createCounts({hardBrake: 12, speeding: 8}),
    );
  });

  it('assigns exactly 100 - score, and only to types that occurred', () => {
    const counts = fc.record(Object.fromEntries(EVENT_TYPES.map(type => [type, fc.nat(6)])));

    fc.assert(
      fc.property(counts, fc.integer({min: 1, max: 200}), (partialCounts, distanceKm) => {
        const eventCounts = createCounts(partialCounts);
        const score = calculateScore(eventCounts, distanceKm);
        const pointsLost = calculatePointsLost(eventCounts, score);
        const occurredTypes = EVENT_TYPES.filter(type => eventCounts[type] > 0);

        expect(sum(occurredTypes.map(type => pointsLost[type]))).toBe(100 - score);
      }),
      {seed: 58, numRuns: 1000},
    );
  });
});

describe('findCostliestEventType', () => {
  it('compares penalties, not counts', () => {
    expect(findCostliestEventType(createCounts({hardAccel: 2, phoneUse: 1}))).toBe('phoneUse');
  });

  it('returns null without events', () => {
    expect(findCostliestEventType(createCounts())).toBeNull();
  });
});

it.each([
  [95, 'excellent'],
  [94, 'safe'],
  [80, 'safe'],
  [79, 'caution'],
  [60, 'caution'],
  [59, 'risky'],
])('getScoreBand maps %d to %s', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});
