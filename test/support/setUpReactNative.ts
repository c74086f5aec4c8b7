import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A query waits for the emulators, whose functions start cold.
configure({asyncUtilTimeout: 20_000});
