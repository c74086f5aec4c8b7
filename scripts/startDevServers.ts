import {concurrently} from 'concurrently';
import {setTimeout} from 'node:timers/promises';
import {EMULATOR_ENVIRONMENT, EMULATOR_PROJECT_ID} from '../dev/emulatorConfig';
import {publishSpots} from './data/publishSpots';
import {runCommand} from './support/runCommand';

const PREVIEW_URL = 'http://127.0.0.1:5173/';
const METRO_STATUS_URL = 'http://127.0.0.1:8081/status';
const POLL_INTERVAL_MS = 500;

/** The timer holds no reference, so polling ends with the servers. */
async function waitForUrl(url: string): Promise<void> {
  while ((await fetch(url).catch(() => null)) === null) {
    await setTimeout(POLL_INTERVAL_MS, undefined, {ref: false});
  }
}

/** Waits for both servers, so that their banners do not bury the address. */
async function printAddress(): Promise<void> {
  await Promise.all([PREVIEW_URL, METRO_STATUS_URL].map(waitForUrl));
  console.log(`\nOpen the preview at ${PREVIEW_URL} and stop everything with Ctrl-C.\n`);
}

// Runs beside the emulators, which stop when this process ends.
runCommand(async () => {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  await publishSpots(EMULATOR_PROJECT_ID);

  const {result} = concurrently(
    [
      {name: 'metro', command: 'react-native start --host 127.0.0.1 --no-interactive'},
      {
        name: 'preview',
        command: 'vite --clearScreen false',
        env: {VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true'},
      },
    ],
    {killOthersOn: ['success', 'failure']},
  );
  void printAddress();
  // concurrently has already printed which command failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
