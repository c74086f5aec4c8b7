import {v4 as uuid} from 'uuid';
import type {Clip} from '../../src/domain/clips/clip';

export function createClipFixture(overrides: Partial<Clip> = {}): Clip {
  return {
    id: uuid(),
    driveId: 'drive',
    trigger: 'auto',
    event: null,
    triggeredAt: 0,
    position: null,
    durationMs: 30_000,
    triggerOffsetMs: 15_000,
    sizeBytes: 15_000_000,
    ...overrides,
  };
}
