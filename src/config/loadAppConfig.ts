import type {FirebaseConfig} from '../ports/FirebaseConfig';
import {
  MISSING_FIREBASE_SETTINGS_MESSAGE,
  parseAppConfig,
  type AppConfig,
  type Environment,
} from './parseAppConfig';

declare const process: {env: Environment};

function getDefaultFirebaseConfig(): FirebaseConfig {
  // Metro removes this block, and the addresses with it, from a release bundle.
  if (__DEV__) {
    return {
      options: {projectId: 'demo-yonna-drive', apiKey: 'demo-api-key', appId: 'demo-app-id'},
      forceLongPolling: false,
      emulators: {host: '127.0.0.1', authPort: 9099, firestorePort: 8080, functionsPort: 5001},
    };
  }
  throw new Error(MISSING_FIREBASE_SETTINGS_MESSAGE);
}

export function loadAppConfig(): AppConfig & {firebase: FirebaseConfig} {
  // Babel replaces each `process.env.NAME` with its value, so the names must be spelled out.
  const config = parseAppConfig({
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    FIREBASE_FORCE_LONG_POLLING: process.env.FIREBASE_FORCE_LONG_POLLING,
    MAPBOX_ACCESS_TOKEN: process.env.MAPBOX_ACCESS_TOKEN,
  });
  return {...config, firebase: config.firebase ?? getDefaultFirebaseConfig()};
}
