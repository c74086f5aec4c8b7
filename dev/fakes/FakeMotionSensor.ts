import type {MotionSample} from '../../src/domain/drive/sensorData';
import {Emitter} from '../../src/domain/Emitter';
import type {MotionSensor} from '../../src/ports/MotionSensor';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';

export class FakeMotionSensor implements MotionSensor {
  isAvailable = true;

  private readonly samples = new Emitter<MotionSample>();

  get isSubscribed(): boolean {
    return this.samples.listenerCount > 0;
  }

  subscribe(
    onSample: (sample: MotionSample) => void,
    onError: (error: Error) => void,
  ): Unsubscribe {
    if (!this.isAvailable) {
      // The library checks availability asynchronously.
      Promise.resolve().then(() => onError(new Error('Sensor accelerometer is not available')));
      return () => {};
    }
    return this.samples.subscribe(onSample);
  }

  emit(sample: MotionSample): void {
    this.samples.emit(sample);
  }
}
