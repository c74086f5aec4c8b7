import {countEvents, type Drive} from '../../src/domain/drive/drive';
import {MINUTE_MS} from '../../src/domain/units';

export function createDriveFixture(overrides: Partial<Drive> = {}): Drive {
  const startedAt = overrides.startedAt ?? Date.UTC(2027, 0, 9, 1);
  const distanceKm = overrides.distanceKm ?? 5;
  return {
    id: crypto.randomUUID(),
    mode: 'pocket',
    startedAt,
    endedAt: startedAt + 9 * MINUTE_MS,
    distanceKm,
    scoredDistanceKm: distanceKm,
    score: 100,
    eventCounts: countEvents([]),
    missingMotionMs: 0,
    endReason: 'user',
    startPosition: null,
    endPosition: null,
    shared: false,
    ...overrides,
  };
}
