import {getPreviousWeekStart, summarizeWeek} from '../weeklySummary';

/** Local time in January 2027, when the 4th is a Monday. */
const getTime = (day: number, hour = 12) => new Date(2027, 0, day, hour).getTime();
const SUNDAY_NIGHT = getTime(10, 23);

function createTrip(startedAt: number, score: number | null, distanceKm = 10) {
  return {startedAt, score, distanceKm, scoredDistanceKm: score === null ? 0 : distanceKm};
}

it('weights the average by distance', () => {
  const trips = [createTrip(getTime(4), 100, 30), createTrip(getTime(5), 60, 10)];

  expect(summarizeWeek(trips, SUNDAY_NIGHT).averageScore).toBe(90);
});

it('counts an unscored drive in the totals only', () => {
  const trips = [createTrip(getTime(4), 80), createTrip(getTime(5), null)];

  expect(summarizeWeek(trips, SUNDAY_NIGHT)).toMatchObject({
    averageScore: 80,
    distanceKm: 20,
    driveCount: 2,
  });
});

it('starts the week at local midnight on Monday', () => {
  const trips = [createTrip(getTime(4, 0) - 1, 70), createTrip(getTime(4, 0), 90)];

  expect(summarizeWeek(trips, SUNDAY_NIGHT)).toMatchObject({driveCount: 1, scoreChange: 20});
});

it('has no score change without a score in the previous week', () => {
  expect(summarizeWeek([createTrip(getTime(4), 90)], SUNDAY_NIGHT).scoreChange).toBeNull();
});

it('lists Monday to Sunday, with null for a day without a score', () => {
  const {days} = summarizeWeek([createTrip(getTime(6), 88)], SUNDAY_NIGHT);

  expect(days.map(day => day.averageScore)).toEqual([null, null, 88, null, null, null, null]);
});

it('finds the previous week across a year boundary', () => {
  expect(getPreviousWeekStart(SUNDAY_NIGHT)).toBe(new Date(2026, 11, 28).getTime());
});
