import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {setLogLevel} from 'firebase/firestore';
import {View} from 'react-native';
import {App} from '../../../App';
import {signUp} from '../../../dev/accounts/signUp';
import {AppProcess} from '../../../dev/AppProcess';
import {createFakeDevice} from '../../../dev/fakes/createFakeDevice';

// The SDK logs each refusal that these tests cause.
setLogLevel('silent');

const runningProcesses = new Set<AppProcess>();

afterEach(() => {
  runningProcesses.forEach(appProcess => appProcess.kill());
  runningProcesses.clear();
});

/**
 * One real `App` per display name, each with a new account on the emulators. They share one tree,
 * because Testing Library fires events only in the tree that it rendered last.
 */
export async function renderPhones(...displayNames: string[]) {
  const phones = displayNames.map(displayName => {
    const device = createFakeDevice();
    const appProcess = new AppProcess(device);
    runningProcesses.add(appProcess);
    return {displayName, device, appProcess};
  });
  render(
    <View>
      {phones.map(({displayName, appProcess}) => (
        <View key={displayName} testID={displayName}>
          <App dependencies={appProcess.dependencies} />
        </View>
      ))}
    </View>,
  );
  for (const {displayName, appProcess} of phones) {
    await act(() => signUp(appProcess.services, displayName));
  }

  return phones.map(({displayName, device, appProcess}) => {
    const queries = within(screen.getByTestId(displayName));
    return {
      ...queries,
      device,
      getServices: () => appProcess.services,
      /** Presses the last match, which is the one in a sheet when the screen has it too. */
      async press(name: string | RegExp, role = 'button') {
        const controls = await queries.findAllByRole(role, {name, disabled: false});
        await act(async () => void fireEvent.press(controls[controls.length - 1]));
      },
    };
  });
}

export type RenderedPhone = Awaited<ReturnType<typeof renderPhones>>[number];
