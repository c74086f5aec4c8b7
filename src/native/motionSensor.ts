import {Platform} from 'react-native';
import {accelerometer, SensorTypes, setUpdateIntervalForType} from 'react-native-sensors';
import {STANDARD_GRAVITY} from '../domain/units';
import type {MotionSensor} from '../ports/MotionSensor';

const SAMPLE_INTERVAL_MS = 20;

export function createMotionSensor(): MotionSensor {
  // Android reports m/s². iOS reports g, with the opposite sign.
  const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY : 1;

  return {
    subscribe(onSample, onError) {
      let hasSensorStarted = false;
      let isSubscribed = true;

      setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
      const subscription = accelerometer.subscribe({
        next({timestamp, x, y, z}) {
          hasSensorStarted = true;
          if (isSubscribed) {
            onSample({timestampMs: timestamp, x: x * scale, y: y * scale, z: z * scale});
          } else {
            subscription.unsubscribe();
          }
        },
        error(reason: string) {
          if (isSubscribed) {
            onError(new Error(reason));
          }
        },
      });

      return () => {
        isSubscribed = false;
        // The library starts the sensor asynchronously, and leaves it running when unsubscribed
        // before that. In that case the first sample ends the subscription.
        if (hasSensorStarted) {
          subscription.unsubscribe();
        }
      };
    },
  };
}
