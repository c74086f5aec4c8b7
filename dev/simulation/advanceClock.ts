import {SECOND_MS} from '../../src/domain/units';
import type {FakeClock} from '../fakes/FakeClock';

const MICROTASK_COUNT = 8;

/** Advances by at most 1 s at a time, and lets pending promises settle after each step. */
export async function advanceClock(clock: FakeClock, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SECOND_MS) {
    clock.advance(Math.min(remainingMs, SECOND_MS));
    for (let index = 0; index < MICROTASK_COUNT; index++) {
      await Promise.resolve();
    }
  }
}
