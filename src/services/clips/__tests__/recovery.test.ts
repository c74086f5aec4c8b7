import {getClipFileName} from '../../../domain/clips/clip';
import {DashcamHarness, driveUntil, POSITION, silenceWarnings} from './DashcamHarness';

silenceWarnings();

describe('process death', () => {
  it('turns the finished segments of a pending clip into a shorter clip', async () => {
    const harness = await driveUntil(90);
    await harness.brake();
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([{event: {id: 'event'}, durationMs: 6350}]);
    expect(await harness.listSegmentNames()).toEqual([]);
  });

  it('keeps the last finished video when the truncated file held all of the clip', async () => {
    const harness = await driveUntil(100);
    await harness.brake();
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([{event: {id: 'event'}, triggerOffsetMs: null}]);
    expect((await harness.inspectVideo()).durationMs).toBe(20_000);
  });

  it('turns the buffer into a clip when nothing was triggered', async () => {
    const harness = await driveUntil(10);
    harness.dashcam.onFix(POSITION);
    await harness.runUntil(50);
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([
      {driveId: 'drive', trigger: 'interrupted', position: POSITION, durationMs: 20_000},
    ]);
  });

  it('protects a saved clip that shows the last video, and adds no second one', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    await harness.runFor(15);
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([{trigger: 'manual', durationMs: 30_000}]);
  });

  it('protects the pending clip of a hard brake, which may have ended in a crash', async () => {
    const harness = await driveUntil(90);
    await harness.brake();
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([{trigger: 'manual', event: {id: 'event'}}]);
  });

  it('leaves a clip that low storage does not remove', async () => {
    const harness = await driveUntil(50);
    await harness.restart();
    await harness.clips.removeForSpace(0);
    expect(harness.clips.list()).toMatchObject([{trigger: 'interrupted'}]);
  });

  it('adds no clip to 50 protected ones', async () => {
    const harness = await driveUntil(50);
    for (let index = 0; index < 50; index++) {
      harness.seedClip({trigger: 'manual', durationMs: 1000});
    }
    await harness.restart();
    expect(harness.clips.list()).toHaveLength(50);
  });

  it('keeps a full clip whose request the journal could not mark as written', async () => {
    const harness = await driveUntil(50);
    harness.dashcam.saveClip();
    harness.device.storage.shouldFailWrite = key => key === 'clips/sessions';
    await harness.runFor(80);
    await harness.restart();
    expect((await harness.inspectVideo()).durationMs).toBe(30_000);
  });

  it('leaves no clip and no file when no segment was finished', async () => {
    const harness = await driveUntil(10);
    await harness.restart();
    expect(harness.clips.list()).toEqual([]);
    expect(harness.device.files.contents.size).toBe(0);
  });

  it.each(['readBase64', 'appendBase64', 'rename'])(
    'during %s of the assembly still gives exactly one full clip',
    async method => {
      const harness = await driveUntil(50);
      await harness.brake();
      jest.spyOn(harness.device.files, method).mockImplementationOnce(() => new Promise(() => {}));
      await harness.runFor(12);
      await harness.restart();
      await harness.restart();
      const [clip] = harness.clips.list();
      expect(await harness.device.files.listFileNames()).toEqual([getClipFileName(clip.id)]);
      expect((await harness.inspectVideo(clip)).durationMs).toBe(30_000);
    },
  );
});

describe('a failed remux', () => {
  async function saveWithFailingRemux() {
    const harness = await driveUntil(50);
    jest.spyOn(harness.device.files, 'appendBase64').mockRejectedValueOnce(new Error('ENOSPC'));
    harness.dashcam.saveClip();
    await harness.runFor(16);
    return harness;
  }

  it('keeps the segment that holds the trigger', async () => {
    const harness = await saveWithFailingRemux();
    expect(harness.clips.list()).toMatchObject([{durationMs: 24_450, triggerOffsetMs: 8950}]);
    expect((await harness.inspectVideo()).durationMs).toBe(24_450);
  });

  it('keeps that segment when the process dies just after renaming it', async () => {
    const harness = await driveUntil(50);
    const {files} = harness.device;
    const rename = files.rename.bind(files);
    jest.spyOn(files, 'appendBase64').mockRejectedValueOnce(new Error('ENOSPC'));
    jest
      .spyOn(files, 'rename')
      .mockImplementationOnce((...names) => new Promise(() => rename(...names)));
    harness.dashcam.saveClip();
    await harness.runFor(16);
    await harness.restart();
    expect(harness.clips.list()).toMatchObject([{durationMs: 24_450, triggerOffsetMs: 8950}]);
  });

  it('does not let a later impact overwrite that segment', async () => {
    const harness = await saveWithFailingRemux();
    harness.reportImpact();
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([
      {trigger: 'impact'},
      {trigger: 'manual', durationMs: 24_450},
    ]);
  });

  it('keeps a finalized segment in a format that the remuxer cannot read', async () => {
    const harness = await driveUntil(50);
    const unknownVideo = Uint8Array.of(1, 2, 3);
    harness.device.videoRecorder.createVideo = () => unknownVideo;
    harness.dashcam.saveClip();
    await harness.runFor(16);
    const [clip] = harness.clips.list();
    expect(harness.device.files.contents.get(harness.clips.getPath(clip.id))).toBe(unknownVideo);
  });
});

it('saves a clip later when the storage refuses every write for a minute', async () => {
  const harness = await driveUntil(50);
  harness.device.storage.shouldFailWrite = () => true;
  harness.dashcam.saveClip();
  await harness.runFor(60);
  harness.device.storage.shouldFailWrite = () => false;
  await harness.runFor(21);
  expect((await harness.inspectVideo()).durationMs).toBe(30_000);
});

describe('launch', () => {
  it('removes orphaned files and keeps the clips', async () => {
    const harness = new DashcamHarness();
    const clip = harness.seedClip();
    for (const fileName of ['segment-old.mp4', 'clip-unknown.mp4', 'assembly.tmp']) {
      await harness.device.files.appendBase64(fileName, 'AAAA');
    }
    await harness.restart();
    expect(await harness.device.files.listFileNames()).toEqual([getClipFileName(clip.id)]);
  });

  it('keeps the video of a clip whose record is unreadable', async () => {
    const harness = new DashcamHarness();
    const clip = harness.seedClip();
    harness.device.storage.set(`clips/item/${clip.id}`, '{');
    await harness.restart();
    expect(await harness.device.files.listFileNames()).toEqual([getClipFileName(clip.id)]);
  });

  it('excludes the clips from cloud backup', async () => {
    expect((await driveUntil(1)).device.files.isExcludedFromBackup).toBe(true);
  });
});
