import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {DriveSimulator, type SimulatorOptions} from '../../dev/simulation/DriveSimulator';
import type {DriveMode} from '../../src/domain/drive/drive';
import {createRecordingServices} from '../../src/services/recorder/createRecordingServices';
import type {DriveObserver} from '../../src/services/recorder/DriveObserver';
import {createTestCore} from './createTestCore';

/** Launches the recorder on fakes. Call `kill`, and then this again with `device`, to restart. */
export function launchRecorder(device = createFakeDevice(), {observer = {} as DriveObserver} = {}) {
  device.permissionGateway.grantAll();
  const {core} = createTestCore(device);
  const {recorder} = createRecordingServices(core);
  recorder.addObserver(observer);
  const kill = recorder.start();

  function getOutcome() {
    const {outcome} = recorder.store.getState();
    if (outcome === null) {
      throw new Error('The recorder has no outcome');
    }
    return outcome;
  }

  function stopDrive() {
    recorder.stopDrive();
    return getOutcome();
  }

  return {device, drives: core.drives, recorder, kill, getOutcome, stopDrive};
}

interface DriveOptions extends SimulatorOptions {
  mode?: DriveMode;
  isNavigationHandOff?: boolean;
  observer?: DriveObserver;
}

/** A recording in progress, in a simulated vehicle. */
export async function startSimulatedDrive(options: DriveOptions = {}, device = createFakeDevice()) {
  const app = launchRecorder(device, options);
  const simulator = new DriveSimulator(device, options);
  const stopSimulator = simulator.start();
  await app.recorder.startDrive(options.mode ?? 'pocket', options);
  return {...app, simulator, stopSimulator};
}
