import {httpsCallable} from 'firebase/functions';
import {EMULATOR_FIREBASE_CONFIG} from '../../dev/emulatorConfig';
import {FakeSecretStore} from '../../dev/fakes/FakeSecretStore';
import {FirebaseInstance} from '../../src/services/firebase/FirebaseInstance';

const RELEASE_CONFIG = {
  options: {projectId: 'example-project', apiKey: 'example-key', appId: '1:0:web:example'},
  forceLongPolling: false,
};

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockImplementation(async () => Response.json({result: null}));

// Unlike Node's URL, React Native's accepts any string, so the SDK mistakes a region for a domain.
globalThis.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

it.each([
  ['https://asia-northeast1-example-project.cloudfunctions.net/signIn', RELEASE_CONFIG],
  ['http://127.0.0.1:5001/demo-yonna-drive/asia-northeast1/signIn', EMULATOR_FIREBASE_CONFIG],
])("calls %s with React Native's URL class", async (expectedUrl, config) => {
  const firebase = new FirebaseInstance(config, new FakeSecretStore());

  await httpsCallable(firebase.functions, 'signIn')({});
  firebase.dispose();

  expect(fetchSpy.mock.lastCall[0]).toBe(expectedUrl);
});
