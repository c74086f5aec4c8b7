import {MIN_FREE_BYTES} from '../../../domain/clips/retention';
import {DAY_MS} from '../../../domain/units';
import {DashcamHarness, driveUntil} from './DashcamHarness';

/** Oldest first, one a day until yesterday. */
function seedClips(harness, triggers) {
  const now = harness.device.clock.now();
  return triggers.map((trigger, index) =>
    harness.seedClip({trigger, triggeredAt: now - (triggers.length - index) * DAY_MS}),
  );
}

describe('low storage', () => {
  it('removes the oldest auto clips and keeps recording', async () => {
    const harness = new DashcamHarness();
    const clips = seedClips(harness, ['manual', 'auto', 'auto', 'manual', 'auto']);
    harness.device.files.setFreeBytes(MIN_FREE_BYTES - 1.5 * clips[0].sizeBytes);
    harness.startDrive();
    await harness.runFor(5);
    expect(harness.clips.list()).toEqual([clips[4], clips[3], clips[0]]);
    expect(harness.status).toBe('recording');
  });

  it('stops the video with one spoken notice when only manual clips remain', async () => {
    const harness = await driveUntil(50);
    const clips = seedClips(harness, ['manual', 'manual']);
    harness.device.files.setFreeBytes(MIN_FREE_BYTES / 2);
    await harness.runFor(120);
    expect(harness.clips.list()).toHaveLength(clips.length);
    expect(harness.status).toBe('storageFull');
    expect(harness.device.videoRecorder.isOpen).toBe(false);
    expect(harness.spokenTexts).toEqual([expect.stringMatching(/^Storage is full/)]);
  });

  it('resumes the video when space returns', async () => {
    const harness = await driveUntil(50);
    harness.device.files.setFreeBytes(MIN_FREE_BYTES / 2);
    await harness.runFor(20);
    harness.device.files.setFreeBytes(2 * MIN_FREE_BYTES);
    await harness.runFor(11);
    expect(harness.status).toBe('recording');
  });

  it('removes no clip outside a dashcam drive', async () => {
    const harness = new DashcamHarness();
    const clips = seedClips(harness, ['auto']);
    harness.device.files.setFreeBytes(0);
    await harness.restart();
    expect(harness.clips.list()).toEqual(clips);
  });
});

describe('the 50-clip limit', () => {
  it('replaces the oldest auto clip and its file', async () => {
    const harness = await driveUntil(50);
    const clips = seedClips(harness, ['manual', ...Array(49).fill('auto')]);
    await harness.brake();
    await harness.stopDrive();
    expect(harness.clips.list()).not.toContainEqual(clips[1]);
    expect(harness.clips.list()).toHaveLength(50);
    expect(harness.device.files.contents.size).toBe(50);
  });

  it('answers a trigger with a spoken notice when all are protected', async () => {
    const harness = await driveUntil(50);
    const clips = seedClips(harness, Array(50).fill('manual'));
    await harness.brake();
    await harness.runFor(20);
    expect(harness.clips.list()).toEqual(clips.reverse());
    expect(harness.spokenTexts).toEqual([expect.stringMatching(/^The clip list is full/)]);
  });
});

describe('the retention setting', () => {
  it('applies as soon as it changes', () => {
    const harness = new DashcamHarness();
    seedClips(harness, ['manual', ...Array(9).fill('auto')]);
    harness.core.settings.update({clipRetentionDays: 7});
    expect(harness.clips.list().map(clip => clip.trigger)).toEqual([
      ...Array(7).fill('auto'),
      'manual',
    ]);
  });

  it.each([
    ['launch', harness => harness.restart()],
    ['return to the foreground', harness => harness.device.lifecycle.setForeground(true)],
  ])('applies at %s', async (_, open) => {
    const harness = new DashcamHarness();
    harness.core.settings.update({clipRetentionDays: 7});
    seedClips(harness, ['auto']);
    harness.device.clock.shiftWallClock(7 * DAY_MS);
    await open(harness);
    expect(harness.clips.list()).toEqual([]);
  });
});

describe('removeDriveClips', () => {
  it('removes the protected clips of that drive, and no others', async () => {
    const harness = new DashcamHarness();
    const otherClip = harness.seedClip();
    harness.seedClip({driveId: 'drive', trigger: 'impact'});
    harness.dashcam.removeDriveClips('drive');
    await harness.runFor(1);
    expect(harness.clips.list()).toEqual([otherClip]);
    expect(harness.device.files.contents.size).toBe(1);
  });

  it('cancels a clip that is still being written', async () => {
    const harness = await driveUntil(50);
    harness.dashcam.saveClip();
    harness.dashcam.onDriveStop();
    harness.dashcam.removeDriveClips('drive');
    await harness.runFor(5);
    expect(harness.clips.list()).toEqual([]);
    expect(harness.device.files.contents.size).toBe(0);
  });
});
