import {playRecordedDrive} from '../../dev/simulation/playRecordedDrive';
import type {RecordedDrive} from '../../dev/simulation/recordedDrive';
import type {DriveOutcome, EventType} from '../../src/domain/drive/drive';
import {SECOND_MS} from '../../src/domain/units';
import {createHeadlessRecorder} from './createHeadlessRecorder';

export interface ReplayResult {
  status: DriveOutcome['status'];
  distanceKm: number;
  durationSec: number;
  score: number | null;
  /** `timestampMs` is the event's start on the recording's clock. */
  events: {type: EventType; timestampMs: number; magnitude: number}[];
}

/** Runs `recordedDrive` through the app's `DriveRecorder` as a Pocket drive. */
export async function replayDrive(recordedDrive: RecordedDrive): Promise<ReplayResult> {
  const device = createHeadlessRecorder();
  const {recorder, clock} = device;
  await recorder.startDrive('pocket');
  const {durationMs, clockOffsetMs} = playRecordedDrive(device, recordedDrive);
  clock.advance(durationMs);
  recorder.stopDrive();

  const {outcome} = recorder.store.getState();
  if (outcome === null) {
    throw new Error('DriveRecorder published no outcome after stopDrive');
  }
  const {status, drive, detail} = outcome;
  return {
    status,
    distanceKm: drive.distanceKm,
    durationSec: Math.round((drive.endedAt - drive.startedAt) / SECOND_MS),
    score: drive.score,
    events: detail.events.map(({type, at, magnitude}) => ({
      type,
      timestampMs: Math.round(at - clockOffsetMs),
      magnitude: Number(magnitude.toFixed(2)),
    })),
  };
}
