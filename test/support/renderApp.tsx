import {act, fireEvent, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {View} from 'react-native';
import {App} from '../../App';
import {seedLocalSession} from '../../dev/accounts/seedLocalSession';
import {AppProcess} from '../../dev/AppProcess';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';

const runningProcesses = new Set<AppProcess>();

afterEach(() => {
  runningProcesses.forEach(appProcess => appProcess.kill());
  runningProcesses.clear();
});

/** Launches the real `App` on `device`. For two phones at once, use `renderPhones`. */
export async function renderApp(device = createFakeDevice()) {
  const appProcess = new AppProcess(device);
  runningProcesses.add(appProcess);
  let commitCount = 0;
  const tree = (
    <Profiler id="app" onRender={() => commitCount++}>
      <App dependencies={appProcess.dependencies} />
    </Profiler>
  );
  const view = render(<View>{tree}</View>);
  await act(async () => {});

  function kill() {
    appProcess.kill();
    view.unmount();
  }

  return {
    ...view,
    device,
    getServices: () => appProcess.services,
    getCommitCount: () => commitCount,
    /** Removes or restores the React tree while the process lives on, as Android can. */
    setTreeMounted: (isMounted: boolean) => view.rerender(<View>{isMounted && tree}</View>),
    /** Waits for an enabled control with this label and presses it. */
    async press(name: string | RegExp, role = 'button') {
      const control = await view.findByRole(role, {name, disabled: false});
      // The handler's promise is not awaited: it can be waiting for the answer to a sheet.
      await act(async () => void fireEvent.press(control));
    },
    kill,
    /** Kills the process and launches a new one on the same device. */
    restart() {
      kill();
      return renderApp(device);
    },
  };
}

/** An offline device with a signed-in user and every permission. It needs no server. */
export function createSignedInDevice(profileOverrides = {}) {
  const device = createFakeDevice();
  seedLocalSession(device, profileOverrides);
  device.permissionGateway.grantAll();
  return device;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
