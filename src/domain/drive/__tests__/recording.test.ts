import {decodePolyline} from '../../geo/polyline';
import {MINUTE_MS} from '../../units';
import type {DrivingEvent} from '../drive';
import {createOutcome, type Recording} from '../recording';

const START = {lat: 26.2, lng: 127.7};
const END = {lat: 26.24, lng: 127.7};

function createRecording(summary: Partial<Recording['summary']> = {}): Recording {
  return {
    summary: {
      id: 'drive',
      mode: 'pocket',
      startedAt: 0,
      endedAt: 10 * MINUTE_MS,
      endReason: 'automatic',
      distanceKm: 5,
      scoredDistanceKm: 5,
      missingMotionMs: 0,
      endPosition: END,
      ...summary,
    },
    route: [{...START, at: 0}],
    events: [],
  };
}

function createBrake(at: number): DrivingEvent {
  return {id: String(at), type: 'hardBrake', at, position: null, magnitude: 0.4};
}

it('removes the events after endedAt', () => {
  const events = [createBrake(9 * MINUTE_MS), createBrake(11 * MINUTE_MS)];

  const {drive, detail} = createOutcome({...createRecording(), events});

  expect(detail.events).toEqual([events[0]]);
  expect(drive.score).toBe(94);
});

it('removes the route after endedAt', () => {
  const recording = createRecording();
  recording.route.push({lat: 26.25, lng: 127.71, at: 11 * MINUTE_MS});

  expect(decodePolyline(createOutcome(recording).detail.routePolyline)).toEqual([START, END]);
});

it.each([
  [1, 3 * MINUTE_MS, 'done'],
  [0.999, 3 * MINUTE_MS, 'discarded'],
  [1, 3 * MINUTE_MS - 1, 'discarded'],
])('marks %d km in %d ms as %s', (distanceKm, endedAt, expectedStatus) => {
  expect(createOutcome(createRecording({distanceKm, endedAt})).status).toBe(expectedStatus);
});
