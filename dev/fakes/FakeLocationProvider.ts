import type {RawFix} from '../../src/domain/drive/sensorData';
import type {LocationErrorCode, LocationProvider} from '../../src/ports/LocationProvider';
import type {Unsubscribe} from '../../src/ports/Unsubscribe';

interface Watch {
  onFix: (fix: RawFix) => void;
  onError: (code: LocationErrorCode) => void;
}

export class FakeLocationProvider implements LocationProvider {
  private activeWatch: Watch | null = null;

  get isWatching(): boolean {
    return this.activeWatch !== null;
  }

  watch(onFix: Watch['onFix'], onError: Watch['onError']): Unsubscribe {
    if (this.activeWatch !== null) {
      throw new Error('LocationProvider supports one watch: the IDs of concurrent watches collide');
    }
    const watch = {onFix, onError};
    this.activeWatch = watch;
    return () => {
      if (this.activeWatch === watch) {
        this.activeWatch = null;
      }
    };
  }

  emit(fix: RawFix): void {
    this.activeWatch?.onFix(fix);
  }

  emitError(code: LocationErrorCode): void {
    this.activeWatch?.onError(code);
  }
}
