import type {MotionSample} from '../domain/drive/sensorData';
import type {Unsubscribe} from './Unsubscribe';

export interface MotionSensor {
  /** Requests 50 Hz; phones deliver 10 to 100 Hz, unevenly. An error ends the subscription. */
  subscribe(onSample: (sample: MotionSample) => void, onError: (error: Error) => void): Unsubscribe;
}
