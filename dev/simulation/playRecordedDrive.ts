import type {Unsubscribe} from '../../src/ports/Unsubscribe';
import {combineSubscriptions} from '../../src/services/combineSubscriptions';
import type {FakeDevice} from '../fakes/createFakeDevice';
import type {FakeClock} from '../fakes/FakeClock';
import type {RecordedDrive} from './recordedDrive';

export interface Playback {
  durationMs: number;
  /** The device's epoch time minus the recording's time. */
  clockOffsetMs: number;
  stop: Unsubscribe;
}

function scheduleItems<Item extends {timestampMs: number}>(
  clock: FakeClock,
  items: readonly Item[],
  startMs: number,
  emit: (item: Item) => void,
): Unsubscribe {
  const monotonicOffsetMs = clock.monotonicNow() - startMs;
  let cancelTimer: Unsubscribe | undefined;

  function scheduleItem(index: number): void {
    if (index < items.length) {
      const delayMs = items[index].timestampMs + monotonicOffsetMs - clock.monotonicNow();
      cancelTimer = clock.setTimeout(() => {
        scheduleItem(index + 1);
        emit(items[index]);
      }, delayMs);
    }
  }

  scheduleItem(0);
  return () => cancelTimer?.();
}

/** Emits `drive` into the device's sensors as its clock advances, starting now. */
export function playRecordedDrive(
  device: Pick<FakeDevice, 'clock' | 'motionSensor' | 'locationProvider'>,
  {samples, fixes}: RecordedDrive,
): Playback {
  const {clock, motionSensor, locationProvider} = device;
  const boundaries = [samples[0], samples.at(-1), fixes[0], fixes.at(-1)].flatMap(item =>
    item === undefined ? [] : [item.timestampMs],
  );
  if (boundaries.length === 0) {
    throw new Error('drive must contain at least one sample or fix');
  }
  const startMs = Math.min(...boundaries);
  return {
    durationMs: Math.max(...boundaries) - startMs,
    clockOffsetMs: clock.now() - startMs,
    stop: combineSubscriptions(
      scheduleItems(clock, samples, startMs, ({x, y, z}) =>
        motionSensor.emit({timestampMs: clock.now(), x, y, z}),
      ),
      scheduleItems(clock, fixes, startMs, fix =>
        locationProvider.emit({...fix, timestampMs: clock.now()}),
      ),
    ),
  };
}
