import {KMH_PER_MPS} from '../../domain/units';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import type {Services} from '../createServices';

const MAX_STATIONARY_SPEED_MPS = 5 / KMH_PER_MPS;

interface MovementListener {
  /** `movingFixCount` is the number of consecutive fixes above 5 km/h; 0 means stationary. */
  onSpeed(movingFixCount: number): void;
  onUnavailable(): void;
}

/** Reports each known speed. It never prompts for the location permission. */
export function watchMovement(
  {location, permissions}: Pick<Services, 'location' | 'permissions'>,
  listener: MovementListener,
): Unsubscribe {
  let isStopped = false;
  let stopFixes: Unsubscribe | null = null;
  let movingFixCount = 0;

  function handleSpeed(speedMps: number | null): void {
    if (speedMps !== null) {
      movingFixCount = speedMps > MAX_STATIONARY_SPEED_MPS ? movingFixCount + 1 : 0;
      listener.onSpeed(movingFixCount);
    }
  }

  permissions
    .check('location')
    .then(status => {
      if (isStopped) {
        return;
      }
      if (status === 'granted') {
        stopFixes = location.subscribe(fix => handleSpeed(fix.speedMps));
      } else {
        listener.onUnavailable();
      }
    })
    .catch(error => console.warn('Could not watch the speed for an aptitude check', error));

  return () => {
    isStopped = true;
    stopFixes?.();
  };
}
