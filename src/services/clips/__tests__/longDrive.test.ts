import fc from 'fast-check';
import {createRoadVideo} from '../../../../dev/video/createRoadVideo';
import {calculateTotalBytes, isProtected} from '../../../domain/clips/clip';
import {MAX_CLIP_COUNT, MIN_FREE_BYTES} from '../../../domain/clips/retention';
import {sum} from '../../../domain/math';
import {HOUR_MS} from '../../../domain/units';
import {DashcamHarness, silenceWarnings} from './DashcamHarness';

const SEED = 20270110;
const STEP_MS = 4000;
/** Two segments of the camera's longest length, and the one in progress. */
const MAX_BUFFER_BYTES = createRoadVideo(3 * 90_000).length;
const MAX_SEGMENT_COUNT = 12;

const ACTIONS = {
  cross: ({dashcam, device}) => dashcam.onThresholdCrossing(device.clock.now()),
  brake: harness => harness.brake(),
  save: ({dashcam}) => dashcam.saveClip(),
  impact: harness => harness.reportImpact(),
  fail: ({device}) => device.videoRecorder.fail(),
  interrupt: ({device}) => device.videoRecorder.interrupt(),
  hang: ({device}) => (device.videoRecorder.hangsOnStop = true),
  leave: ({device}) => device.lifecycle.setForeground(false),
  fillDisk: ({device}, fraction) => device.files.setFreeBytes(fraction * MIN_FREE_BYTES),
  nearlyFillDisk: ({device}, fraction) =>
    device.files.setFreeBytes(MIN_FREE_BYTES + fraction * 5e6),
  recover({device}) {
    device.videoRecorder.recover();
    device.lifecycle.setForeground(true);
    device.files.setFreeBytes(10 * MIN_FREE_BYTES);
  },
  async restart(harness) {
    await harness.restart();
    harness.startDrive(`drive-${harness.device.clock.monotonicNow()}`);
  },
};
const WEIGHTS = {cross: 30, brake: 60, recover: 40, save: 4, impact: 4};

const step = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  fraction: fc.nat(100).map(percent => percent / 100),
  restartGapMs: fc.integer({min: 100, max: 2000}),
  delaySec: fc.oneof(fc.integer({min: 1, max: 20}), fc.integer({min: 1, max: 150})),
});

silenceWarnings();

async function checkInvariants(harness, protectedIds) {
  const {files, videoRecorder} = harness.device;
  const clips = harness.clips.list();
  const clipIds = clips.map(clip => clip.id);
  clips.filter(isProtected).forEach(clip => protectedIds.add(clip.id));
  const usedBytes = sum([...files.contents.values()].map(bytes => bytes.length));

  expect([...protectedIds].filter(id => !clipIds.includes(id))).toEqual([]);
  expect(clipIds.filter(id => !files.contents.has(harness.clips.getPath(id)))).toEqual([]);
  expect(clips.length).toBeLessThanOrEqual(MAX_CLIP_COUNT);
  expect(usedBytes - calculateTotalBytes(clips)).toBeLessThanOrEqual(MAX_BUFFER_BYTES);
  expect((await harness.listSegmentNames()).length).toBeLessThanOrEqual(MAX_SEGMENT_COUNT);
  expect(harness.status === 'recording').toBe(videoRecorder.isRecording);
}

it('keeps protected clips, at most 50 clips, a bounded buffer and a true indicator for ten hours', async () => {
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.infiniteStream(step)), async steps => {
      const harness = new DashcamHarness();
      const protectedIds = new Set();
      let peakClipCount = 0;
      harness.startDrive();
      while (harness.device.clock.monotonicNow() < 10 * HOUR_MS) {
        const {action, fraction, restartGapMs, delaySec} = steps.next().value;
        harness.device.videoRecorder.restartGapMs = restartGapMs;
        await ACTIONS[action](harness, fraction);
        await harness.runFor(delaySec, STEP_MS);
        await checkInvariants(harness, protectedIds);
        peakClipCount = Math.max(peakClipCount, harness.clips.list().length);
      }
      expect(peakClipCount).toBe(MAX_CLIP_COUNT);
    }),
    {seed: SEED, numRuns: 2, endOnFailure: true},
  );
}, 180_000);

it('gives every event a clip without a gap after it, whatever its time and the restart gap', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: 20_000, max: 70_000}),
      fc.integer({min: 100, max: 2000}),
      async (triggerMs, restartGapMs) => {
        const harness = new DashcamHarness();
        harness.device.videoRecorder.restartGapMs = restartGapMs;
        harness.startDrive();
        await harness.runUntil(triggerMs / 1000);
        fc.pre(harness.status === 'recording');
        await harness.brake();
        await harness.runFor(12);
        const [{durationMs, triggerOffsetMs}] = harness.clips.list();
        const {gapEndsMs} = await harness.inspectVideo();
        expect(durationMs - triggerOffsetMs).toBe(15_000);
        expect(triggerOffsetMs).toBeGreaterThanOrEqual(15_000 - restartGapMs);
        expect(gapEndsMs.filter(gapEndMs => gapEndMs > triggerOffsetMs)).toEqual([]);
      },
    ),
    {seed: SEED, numRuns: 40},
  );
});
