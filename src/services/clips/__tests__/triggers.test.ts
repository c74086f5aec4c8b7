import {DashcamHarness, driveUntil, POSITION} from './DashcamHarness';

describe('an event', () => {
  it('saves 15 s before and after the time at which it happened', async () => {
    const harness = await driveUntil(50);
    const triggeredAt = harness.device.clock.now();
    await harness.brake();
    await harness.runUntil(66);
    expect(harness.clips.list()).toMatchObject([
      {
        driveId: 'drive',
        trigger: 'auto',
        event: {id: 'event', type: 'hardBrake'},
        triggeredAt,
        position: POSITION,
        durationMs: 30_000,
        triggerOffsetMs: 15_000,
      },
    ]);
    expect(await harness.inspectVideo()).toEqual({durationMs: 30_000, gapEndsMs: [6050]});
  });

  it.each([100, 1000, 2000])(
    'has no gap after it when it comes 0.2 s before a rotation and a restart takes %d ms',
    async restartGapMs => {
      const harness = new DashcamHarness();
      harness.device.videoRecorder.restartGapMs = restartGapMs;
      harness.startDrive();
      await harness.runUntil(0.15 + restartGapMs / 1000 + 19.8);
      await harness.brake();
      await harness.runFor(12);
      expect(await harness.inspectVideo()).toEqual({durationMs: 30_000, gapEndsMs: []});
    },
  );

  it('gives a shorter clip in the first 15 s', async () => {
    const harness = await driveUntil(5.45);
    await harness.brake();
    await harness.runFor(12);
    expect(harness.clips.list()).toMatchObject([{durationMs: 20_000, triggerOffsetMs: 5000}]);
  });

  it('gives a full clip after the wall clock was changed', async () => {
    const harness = await driveUntil(45);
    harness.device.clock.shiftWallClock(-3_600_000);
    await harness.runUntil(50);
    await harness.brake();
    await harness.runFor(12);
    expect(harness.clips.list()).toMatchObject([{durationMs: 30_000, triggerOffsetMs: 15_000}]);
  });

  it('saves no clip when it is confirmed after its video is gone', async () => {
    const harness = await driveUntil(200);
    const at = harness.device.clock.now() - 120_000;
    harness.dashcam.onEvent({id: 'event', type: 'hardBrake', at, position: null});
    await harness.runFor(20);
    expect(harness.clips.list()).toEqual([]);
  });

  it('is saved on time although the threshold is crossed again before its confirmation', async () => {
    const harness = await driveUntil(50);
    const at = harness.device.clock.now();
    await harness.runFor(4);
    harness.dashcam.onThresholdCrossing(harness.device.clock.now());
    harness.dashcam.onEvent({id: 'event', type: 'sharpTurn', at, position: null});
    await harness.runUntil(66);
    expect(harness.clips.list()).toHaveLength(1);
  });

  it.each(['speeding', 'phoneUse'])('of type %s saves no clip', async type => {
    const harness = await driveUntil(50);
    harness.dashcam.onEvent({id: 'event', type, at: harness.device.clock.now(), position: null});
    await harness.runFor(20);
    expect(harness.clips.list()).toEqual([]);
  });

  it.each([
    [29.9, 1],
    [30, 2],
  ])('%d s after another leaves %d clips', async (intervalSec, expectedCount) => {
    const harness = await driveUntil(50);
    await harness.brake('first');
    await harness.runUntil(50 + intervalSec);
    await harness.brake('second');
    await harness.runFor(20);
    expect(harness.clips.list()).toHaveLength(expectedCount);
  });

  it('is linked to the manual clip that was requested before its confirmation', async () => {
    const harness = await driveUntil(50);
    const at = harness.device.clock.now() - 2000;
    harness.dashcam.saveClip();
    harness.dashcam.onEvent({id: 'event', type: 'sharpTurn', at, position: null});
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([{trigger: 'manual', event: {id: 'event'}}]);
  });
});

describe('Save Clip', () => {
  it('saves a manual clip at the last position and confirms it by voice', async () => {
    const harness = await driveUntil(50);
    harness.dashcam.onFix(POSITION);
    harness.dashcam.saveClip();
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([{trigger: 'manual', position: POSITION}]);
    expect(harness.spokenTexts).toEqual(['Saving a clip.', 'Clip saved.']);
  });

  it('makes an auto clip in progress manual', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    harness.dashcam.saveClip();
    await harness.runFor(12);
    expect(harness.clips.list()).toMatchObject([{trigger: 'manual', event: {id: 'event'}}]);
  });

  it('protects the finished clip in the cooldown, and says that no new one is saved', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    await harness.runUntil(70);
    harness.dashcam.saveClip();
    await harness.runFor(20);
    expect(harness.clips.list()).toMatchObject([{trigger: 'manual', durationMs: 30_000}]);
    expect(harness.spokenTexts.at(-1)).toMatch(/^The last clip is kept/);
  });
});

describe('an impact', () => {
  it('has its video finalized within 2 s', async () => {
    const harness = await driveUntil(50);
    harness.reportImpact();
    await harness.runFor(2);
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([
      {trigger: 'impact', durationMs: 16_500, triggerOffsetMs: 15_000},
    ]);
  });

  it('extends a clip in progress to 15 s after it', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    harness.reportImpact();
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([
      {trigger: 'impact', event: {id: 'event'}, durationMs: 34_000, triggerOffsetMs: 19_000},
    ]);
  });

  it('extends a finished clip at the end of the cooldown', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    await harness.runUntil(79);
    harness.reportImpact();
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([{trigger: 'impact', triggerOffsetMs: 44_000}]);
    expect((await harness.inspectVideo()).durationMs).toBe(59_000);
  });
});

describe('Stop', () => {
  it('saves a shorter clip and removes the buffer', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    await harness.stopDrive();
    expect(harness.clips.list()).toMatchObject([{durationMs: 19_000}]);
    expect(await harness.listSegmentNames()).toEqual([]);
  });

  it('closes the camera and leaves no file without a trigger', async () => {
    const harness = await driveUntil(50);
    await harness.stopDrive();
    expect(harness.device.videoRecorder.isOpen).toBe(false);
    expect(harness.device.files.contents.size).toBe(0);
  });

  it('keeps the video of two drives apart when the next starts at once', async () => {
    const harness = await driveUntil(50);
    harness.dashcam.saveClip();
    harness.dashcam.onDriveStop();
    harness.startDrive('next');
    await harness.runUntil(55.3);
    harness.dashcam.saveClip();
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([
      {driveId: 'next', durationMs: 20_000},
      {driveId: 'drive', durationMs: 15_000},
    ]);
  });
});

it('opens no camera for a pocket drive', async () => {
  const harness = new DashcamHarness();
  harness.dashcam.onDriveStart({id: 'drive', mode: 'pocket'});
  await harness.brake();
  expect(harness.device.videoRecorder.openCount).toBe(0);
});

it('reports how much video is buffered', async () => {
  expect((await driveUntil(10.45)).dashcam.getBufferedMs()).toBe(10_000);
});
