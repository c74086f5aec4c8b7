import {setImmediate as flushPromises} from 'node:timers/promises';
import {DriveSimulator} from '../../../dev/simulation/DriveSimulator';
import type {Drive} from '../../../src/domain/drive/drive';
import {SECOND_MS} from '../../../src/domain/units';
import type {FaultInjector} from './FaultInjector';
import type {FaultyPhone} from './FaultyPhone';
import type {DriveAction, Fault} from './journeySteps';

/** How far a drive got while its process was alive and every write succeeded. */
export interface DriveTrace {
  id: string;
  durationMs: number;
  distanceKm: number;
  eventCount: number;
  hasManualClip: boolean;
  /** The result that the user saw after Stop. */
  shownDrive: Drive | null;
}

/** Drives until Stop or process death. */
export async function runDrive(
  phone: FaultyPhone,
  faults: FaultInjector,
  action: DriveAction,
  fault: Fault,
): Promise<DriveTrace> {
  const {recorder, dashcam} = phone.services;
  const faultSec = Math.max(action.durationSec - action.faultLeadSec, 0);
  const simulator = new DriveSimulator(phone.device, {speedKmh: 60});
  const stopSimulator = simulator.start();
  await recorder.startDrive(action.mode);
  const id = recorder.store.getState().activeDrive.id;
  const trace = {
    id,
    durationMs: 0,
    distanceKm: 0,
    eventCount: 0,
    hasManualClip: false,
    shownDrive: null,
  };
  const isHealthy = () => !phone.isDead && faults.failedWriteCount === 0;

  for (let elapsedSec = 0; elapsedSec < action.durationSec && !phone.isDead; elapsedSec++) {
    if (elapsedSec === faultSec) {
      faults.inject(fault);
    }
    if (elapsedSec === action.brakeSec) {
      simulator.inject('hardBrake');
    }
    if (elapsedSec === action.saveClipSec && action.mode === 'dashcam') {
      dashcam.saveClip();
      trace.hasManualClip = isHealthy();
    }
    await simulator.runFor(SECOND_MS);
    await flushPromises();
    if (isHealthy()) {
      const {elapsedMs, distanceKm, eventCount} = recorder.store.getState().activeDrive;
      Object.assign(trace, {durationMs: elapsedMs, distanceKm, eventCount});
    }
  }
  stopSimulator();
  if (faultSec === action.durationSec) {
    faults.inject(fault);
  }
  if (!phone.isDead) {
    recorder.stopDrive();
  }
  const {outcome} = recorder.store.getState();
  return {...trace, shownDrive: !phone.isDead && outcome?.status === 'done' ? outcome.drive : null};
}
