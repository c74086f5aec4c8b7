import type {MotionSample, RawFix} from '../../src/domain/drive/sensorData';

/** The sensor data of one drive. Both lists are in time order, on the same clock. */
export interface RecordedDrive {
  samples: MotionSample[];
  fixes: RawFix[];
}
