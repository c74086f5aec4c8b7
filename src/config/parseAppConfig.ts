import {z} from 'zod';
import type {FirebaseConfig} from '../ports/FirebaseConfig';

export type Environment = Record<string, string | undefined>;

export interface AppConfig {
  /** Null when no Firebase variable is set, which only a debug build allows. */
  firebase: FirebaseConfig | null;
  mapboxAccessToken: string | null;
}

const firebaseSchema = z.object({
  FIREBASE_PROJECT_ID: z
    .string('is required')
    .regex(/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/, 'must be a project ID such as yonna-drive-12345'),
  FIREBASE_API_KEY: z.string('is required').regex(/^[\w-]+$/, 'must be an API key'),
  FIREBASE_APP_ID: z
    .string('is required')
    .regex(/^\d+:\d+:\w+:\w+$/, 'must be an app ID such as 1:1234567890:web:0a1b2c'),
  FIREBASE_FORCE_LONG_POLLING: z.stringbool('must be true or false').default(false),
});

const mapboxSchema = z.object({
  MAPBOX_ACCESS_TOKEN: z
    .string()
    .startsWith('pk.', 'must be a public token (pk.…), because it is shipped in the app')
    .optional(),
});

const REQUIRED_NAMES = ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY', 'FIREBASE_APP_ID'];

function parseVariables<Values>(schema: z.ZodType<Values>, variables: Environment): Values {
  const result = schema.safeParse(variables);
  if (!result.success) {
    const problems = result.error.issues.map(({path, message}) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid settings: ${problems.join('; ')}. See .env.example.`);
  }
  return result.data;
}

function parseFirebaseConfig(variables: Environment): FirebaseConfig {
  const values = parseVariables(firebaseSchema, variables);
  return {
    options: {
      projectId: values.FIREBASE_PROJECT_ID,
      apiKey: values.FIREBASE_API_KEY,
      appId: values.FIREBASE_APP_ID,
    },
    forceLongPolling: values.FIREBASE_FORCE_LONG_POLLING,
  };
}

/** Throws an error that names each invalid variable. A blank variable counts as unset. */
export function parseAppConfig(environment: Environment): AppConfig {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const hasFirebaseVariables = REQUIRED_NAMES.some(name => variables[name] !== undefined);
  return {
    firebase: hasFirebaseVariables ? parseFirebaseConfig(variables) : null,
    mapboxAccessToken: parseVariables(mapboxSchema, variables).MAPBOX_ACCESS_TOKEN ?? null,
  };
}

export const MISSING_FIREBASE_SETTINGS_MESSAGE = `A release build needs ${REQUIRED_NAMES.join(', ')} in .env or the environment. See .env.example.`;
