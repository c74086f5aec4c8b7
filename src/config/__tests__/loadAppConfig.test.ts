import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {EMULATOR_FIREBASE_CONFIG} from '../../../dev/emulatorConfig';
import {loadAppConfig} from '../loadAppConfig';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('.env.example', 'utf8'));
const FIREBASE_VARIABLES = {
  FIREBASE_PROJECT_ID: 'yonna-drive-prod',
  FIREBASE_API_KEY: 'AIza-example_key',
  FIREBASE_APP_ID: '1:1234567890:web:0a1b2c',
};

function loadWith(variables) {
  jest.replaceProperty(process, 'env', variables);
  return loadAppConfig();
}

afterEach(() => jest.restoreAllMocks());

it('uses the emulators in a debug build without settings', () => {
  expect(loadWith({})).toEqual({firebase: EMULATOR_FIREBASE_CONFIG, mapboxAccessToken: null});
});

it('treats an unedited copy of .env.example as no settings', () => {
  expect(loadWith(EXAMPLE_VARIABLES)).toEqual(loadWith({}));
});

it('fails in a release build without settings', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(() => loadWith({})).toThrow('A release build needs FIREBASE_PROJECT_ID');
});

it('reads every variable of .env.example', () => {
  const variables = {
    ...FIREBASE_VARIABLES,
    FIREBASE_FORCE_LONG_POLLING: 'true',
    MAPBOX_ACCESS_TOKEN: 'pk.example',
  };

  expect(Object.keys(variables).sort()).toEqual(Object.keys(EXAMPLE_VARIABLES).sort());
  expect(loadWith(variables)).toEqual({
    firebase: {
      options: {
        projectId: 'yonna-drive-prod',
        apiKey: 'AIza-example_key',
        appId: '1:1234567890:web:0a1b2c',
      },
      forceLongPolling: true,
    },
    mapboxAccessToken: 'pk.example',
  });
});

it('ignores spaces around a pasted value', () => {
  const config = loadWith({...FIREBASE_VARIABLES, FIREBASE_PROJECT_ID: ' yonna-drive-prod\r'});

  expect(config).toEqual(loadWith(FIREBASE_VARIABLES));
});

it('names each missing Firebase variable instead of falling back to the emulators', () => {
  expect(() => loadWith({FIREBASE_PROJECT_ID: 'yonna-drive-prod'})).toThrow(
    'FIREBASE_API_KEY is required; FIREBASE_APP_ID is required',
  );
});

it.each([
  ['FIREBASE_PROJECT_ID', 'Yonna Drive', 'must be a project ID'],
  ['FIREBASE_APP_ID', 'com.yonnadrive.app', 'must be an app ID'],
  ['FIREBASE_FORCE_LONG_POLLING', 'sometimes', 'must be true or false'],
  ['MAPBOX_ACCESS_TOKEN', 'sk.secret', 'must be a public token'],
])('rejects %s=%s', (name, value, message) => {
  expect(() => loadWith({...FIREBASE_VARIABLES, [name]: value})).toThrow(`${name} ${message}`);
});
