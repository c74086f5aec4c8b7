import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Rejects with the CLI's error output when it fails. */
export async function runReactNativeCli(
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)('node_modules/.bin/react-native', cliArguments, {
    env: {...process.env, ...environment},
  });
}
