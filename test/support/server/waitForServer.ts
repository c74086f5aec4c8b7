import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 250;

/** Repeats `assertion` in real time until it passes, for the effect of a trigger. */
export async function waitForServer(assertion: () => Promise<void>): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return await assertion();
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  await assertion();
}
