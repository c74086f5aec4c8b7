import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {format} from 'node:util';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('../native/mocks/Modal'));

// A query waits for the emulators, whose functions start cold.
configure({asyncUtilTimeout: 20_000});

/** The tab bar and the modal animate on real timers, and the modal uses a deprecated API. */
const LIBRARY_NOISE_PATTERN =
  /^An update to (Animated\(View\)|BottomTabView|PreventRemoveProvider|ToastHost|ReactNativeModal|withAnimatable\(View\)) inside|^InteractionManager has been deprecated/;

for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...values) => {
    if (!LIBRARY_NOISE_PATTERN.test(format(...values))) {
      log(...values);
    }
  };
}
