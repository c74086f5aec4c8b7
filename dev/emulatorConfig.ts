import firebaseJson from '../firebase.json';
import type {FirebaseConfig} from '../src/ports/FirebaseConfig';

export const EMULATOR_PROJECT_ID = 'demo-yonna-drive';

const {auth, firestore, functions} = firebaseJson.emulators;

export const EMULATOR_FIREBASE_CONFIG = {
  options: {projectId: EMULATOR_PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app-id'},
  forceLongPolling: false,
  emulators: {
    host: firestore.host,
    authPort: auth.port,
    firestorePort: firestore.port,
    functionsPort: functions.port,
  },
} satisfies FirebaseConfig;

/** Points the Admin SDK at the emulators and keeps it from looking up cloud credentials. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${auth.host}:${auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${firestore.host}:${firestore.port}`,
  METADATA_SERVER_DETECTION: 'none',
};
