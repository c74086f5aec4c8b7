import {act} from '@testing-library/react-native';
import {DriveSimulator} from '../../dev/simulation/DriveSimulator';
import type {RenderedApp} from './renderApp';

/** Presses Start Drive on Home and returns the running simulator of the app's device. */
export async function startDrive(app: RenderedApp, simulatorOptions = {}) {
  const simulator = new DriveSimulator(app.device, simulatorOptions);
  const stopSimulator = simulator.start();
  await app.press('Start Drive');
  await app.findByRole('button', {name: 'Stop'});
  return {simulator, stopSimulator};
}

/** Starts a drive on Home, drives `script` and presses Stop. */
export async function completeDrive(
  app: RenderedApp,
  script: Parameters<DriveSimulator['runDrive']>[0],
) {
  const {simulator, stopSimulator} = await startDrive(app);
  await act(() => simulator.runDrive(script));
  await app.press('Stop');
  stopSimulator();
}
