import fc from 'fast-check';
import {DRIVE_MODES} from '../../../src/domain/drive/drive';
import {DAY_MS, HOUR_MS} from '../../../src/domain/units';

/** Most operations consist of fewer writes than this. */
const MAX_WRITE_COUNT = 8;
const DRIVE_STEP_COUNT = 5;
const OTHER_STEP_COUNT = 10;

const kind = <Kind extends string>(...kinds: Kind[]) => fc.constantFrom(...kinds);
const writeCount = fc.nat(MAX_WRITE_COUNT);

const fault = fc.oneof(
  {weight: 4, arbitrary: fc.record({kind: kind('death'), writeCount})},
  {weight: 3, arbitrary: fc.record({kind: kind('oneWriteFailure', 'fullDisk'), writeCount})},
  {weight: 2, arbitrary: fc.record({kind: kind('none', 'permissionLoss')})},
  {
    weight: 1,
    arbitrary: fc.record({
      kind: kind('clockJump'),
      offsetMs: fc.constantFrom(-400 * DAY_MS, -HOUR_MS, HOUR_MS, 400 * DAY_MS),
    }),
  },
);

const driveAction = fc.record({
  kind: kind('drive'),
  mode: fc.constantFrom(...DRIVE_MODES),
  durationSec: fc.integer({min: 170, max: 260}),
  brakeSec: fc.integer({min: 30, max: 260}),
  saveClipSec: fc.integer({min: 30, max: 260}),
  /** The fault begins this long before Stop: with it, late in the drive, or at any time. */
  faultLeadSec: fc.oneof(fc.constant(0), fc.nat(40), fc.nat(260)),
});

const otherAction = fc.record({
  kind: kind('toggleShare', 'toggleShare', 'deleteDrive', 'deleteClip', 'saveAptitudeResult'),
  /** Selects the result or clip, modulo their number. */
  targetIndex: fc.nat(100),
});

const createStep = <Action>(action: fc.Arbitrary<Action>) =>
  fc.record({
    action,
    fault,
    isOnline: fc.boolean(),
    /** The real time that uploads get before the step ends. */
    uploadTimeMs: fc.constantFrom(0, 30, 100, 300),
    /** Whether a process that survived the fault is killed at the end of the step. */
    endsWithKill: fc.boolean(),
    /** The next launch dies after this many writes. */
    launchWriteCount: fc.oneof(writeCount, fc.constant(Infinity)),
  });

const journey = fc.record({
  shareByDefault: fc.boolean(),
  steps: fc
    .tuple(
      fc.array(createStep(driveAction), {minLength: DRIVE_STEP_COUNT, maxLength: DRIVE_STEP_COUNT}),
      fc.array(createStep(otherAction), {minLength: OTHER_STEP_COUNT, maxLength: OTHER_STEP_COUNT}),
    )
    .chain(([[firstDrive, ...drives], others]) => {
      const steps = [...drives, ...others];
      return fc
        .shuffledSubarray(steps, {minLength: steps.length})
        .map(rest => [firstDrive, ...rest]);
    }),
  /** One record is made unreadable at the end of this step. */
  corruption: fc.record({
    stepIndex: fc.nat(DRIVE_STEP_COUNT + OTHER_STEP_COUNT - 1),
    keyIndex: fc.nat(1000),
  }),
  /** The process dies after this many writes in each attempt to delete the account. */
  deletionWriteCounts: fc.array(fc.nat(4), {minLength: 2, maxLength: 2}),
});

export function generateJourney(seed: number) {
  return fc.sample(journey, {seed, numRuns: 1, unbiased: true})[0];
}

export type JourneyPlan = ReturnType<typeof generateJourney>;
export type Step = JourneyPlan['steps'][number];
export type Fault = Step['fault'];
export type DriveAction = Extract<Step['action'], {kind: 'drive'}>;
