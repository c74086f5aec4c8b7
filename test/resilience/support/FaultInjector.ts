import type {FaultyPhone} from './FaultyPhone';
import type {Fault} from './journeySteps';

const AMPLE_FREE_BYTES = 32e9;

/** Applies one fault at a time to a phone. */
export class FaultInjector {
  /** The storage writes that have failed since `clear`. */
  failedWriteCount = 0;

  constructor(private readonly phone: FaultyPhone) {}

  inject(fault: Fault) {
    const {device} = this.phone;
    switch (fault.kind) {
      case 'death':
        return this.phone.dieAfterWrites(fault.writeCount);
      case 'oneWriteFailure':
        return this.failWrites(writeIndex => writeIndex === fault.writeCount);
      case 'fullDisk':
        device.files.setFreeBytes(0);
        return this.failWrites(writeIndex => writeIndex >= fault.writeCount);
      case 'clockJump':
        return device.clock.shiftWallClock(fault.offsetMs);
      case 'permissionLoss':
        Object.assign(device.permissionGateway.statuses, {location: 'blocked', camera: 'blocked'});
        device.locationProvider.emitError('permissionDenied');
        // Android ends the process when a permission is revoked.
        return this.phone.die();
    }
  }

  clear() {
    const {device} = this.phone;
    this.failedWriteCount = 0;
    this.phone.dieAfterWrites(Infinity);
    device.storage.shouldFailWrite = () => false;
    device.files.setFreeBytes(AMPLE_FREE_BYTES);
    device.permissionGateway.grantAll();
  }

  private failWrites(shouldFail: (writeIndex: number) => boolean) {
    let writeIndex = 0;
    this.phone.device.storage.shouldFailWrite = () => {
      const isFailing = shouldFail(writeIndex++);
      this.failedWriteCount += Number(isFailing);
      return isFailing;
    };
  }
}
