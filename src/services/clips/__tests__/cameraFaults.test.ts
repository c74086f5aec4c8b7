import {DashcamHarness, driveUntil, silenceWarnings} from './DashcamHarness';

silenceWarnings();

describe('a camera failure', () => {
  it('is spoken once however long it lasts', async () => {
    const harness = await driveUntil(720);
    harness.device.videoRecorder.fail();
    await harness.runFor(600);
    expect(harness.status).toBe('fault');
    expect(harness.spokenTexts).toEqual([expect.stringMatching(/^The camera has stopped/)]);
  });

  it('ends by itself within 31 s of the camera recovering', async () => {
    const harness = await driveUntil(50);
    harness.device.videoRecorder.fail();
    await harness.runFor(300);
    harness.device.videoRecorder.recover();
    await harness.runFor(31);
    expect(harness.status).toBe('recording');
  });

  it('shortens a clip in progress', async () => {
    const harness = await driveUntil(50);
    await harness.brake();
    harness.device.videoRecorder.fail();
    await harness.runFor(12);
    expect(harness.clips.list()).toMatchObject([{durationMs: 19_000, triggerOffsetMs: 15_000}]);
  });

  it('makes Save Clip say that nothing was saved', async () => {
    const harness = await driveUntil(50);
    harness.device.videoRecorder.fail();
    await harness.runFor(60);
    harness.dashcam.saveClip();
    await harness.runFor(20);
    expect(harness.clips.list()).toEqual([]);
    expect(harness.spokenTexts.at(-1)).toMatch(/^No clip was saved/);
  });
});

describe('a stop request that never completes', () => {
  it('shows a fault after 5 s', async () => {
    const harness = await driveUntil(10);
    harness.device.videoRecorder.hangsOnStop = true;
    await harness.runUntil(25.4);
    expect(harness.status).toBe('starting');
    await harness.runUntil(25.45);
    expect(harness.status).toBe('fault');
  });

  it('restarts the camera', async () => {
    const harness = await driveUntil(10);
    harness.device.videoRecorder.hangsOnStop = true;
    await harness.runUntil(28);
    expect(harness.device.videoRecorder.openCount).toBe(2);
    expect(harness.status).toBe('recording');
  });

  it('leaves a clip of the finished segments', async () => {
    const harness = await driveUntil(50);
    harness.device.videoRecorder.hangsOnStop = true;
    harness.dashcam.saveClip();
    await harness.runFor(25);
    expect(harness.clips.list()).toMatchObject([{durationMs: 5750, triggerOffsetMs: null}]);
  });

  it('still releases the camera after Stop', async () => {
    const harness = await driveUntil(10);
    harness.device.videoRecorder.hangsOnStop = true;
    await harness.stopDrive();
    await harness.runFor(6);
    expect(harness.device.videoRecorder.isOpen).toBe(false);
    expect(harness.device.files.contents.size).toBe(0);
  });
});

it('shows a fault when the camera never opens', async () => {
  const harness = new DashcamHarness();
  harness.device.videoRecorder.openCamera = () => () => {};
  harness.startDrive();
  await harness.runFor(10);
  expect(harness.status).toBe('fault');
});

it('shows a fault when a segment never starts', async () => {
  const harness = new DashcamHarness();
  harness.device.videoRecorder.recordSegment = () => () => {};
  harness.startDrive();
  await harness.runFor(5.2);
  expect(harness.status).toBe('fault');
});

describe.each([
  [
    'an interruption',
    device => device.videoRecorder.interrupt(),
    device => device.videoRecorder.recover(),
  ],
  [
    'leaving the foreground',
    device => device.lifecycle.setForeground(false),
    device => device.lifecycle.setForeground(true),
  ],
])('%s', (_, begin, end) => {
  it('shows that the video is paused', async () => {
    const harness = await driveUntil(50);
    begin(harness.device);
    expect(harness.status).toBe('paused');
    await harness.runFor(120);
    expect(harness.status).toBe('paused');
  });

  it('is followed by recording within 1 s of its end', async () => {
    const harness = await driveUntil(50);
    begin(harness.device);
    await harness.runFor(120);
    end(harness.device);
    await harness.runFor(1);
    expect(harness.status).toBe('recording');
  });

  it('becomes a gap that keeps the rest of the clip at its true time', async () => {
    const harness = await driveUntil(50);
    begin(harness.device);
    await harness.runFor(3);
    end(harness.device);
    await harness.runUntil(58);
    harness.dashcam.saveClip();
    await harness.runFor(16);
    expect(harness.clips.list()).toMatchObject([{durationMs: 30_000, triggerOffsetMs: 15_000}]);
  });
});
