import {act, fireEvent} from '@testing-library/react-native';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {DriveSimulator} from '../../dev/simulation/DriveSimulator';
import {seedClip} from '../../dev/video/seedClip';
import accidentSpots from '../../src/assets/data/accident-spots.json';
import {applyOffset} from '../../src/domain/geo/coordinates';
import {createSignedInDevice, renderApp} from '../support/renderApp';

async function pressStartInDashcamMode(app) {
  await app.press('Dashcam', 'radio');
  await app.press('Start Drive');
}

/** A dashcam drive at 40 km/h. `run` drives for some seconds. */
async function startDashcamDrive() {
  const app = await renderApp(createSignedInDevice());
  const simulator = new DriveSimulator(app.device, {speedKmh: 40});
  simulator.start();
  await pressStartInDashcamMode(app);
  await app.press('It is mounted');
  await app.findByRole('button', {name: 'Save Clip'});
  const run = durationSec =>
    act(async () => {
      await simulator.runFor(durationSec * 1000);
      await flushPromises();
    });
  return {app, simulator, run};
}

async function pressStartWithProtectedClips(clipCount) {
  const app = await renderApp(createSignedInDevice());
  const {clips, settings} = app.getServices();
  await act(async () => {
    settings.update({hasAcceptedMountingNotice: true});
    for (let index = 0; index < clipCount; index++) {
      seedClip(app.device, clips, {trigger: 'manual', durationMs: 1000});
    }
  });
  await pressStartInDashcamMode(app);
  return app;
}

async function openClipsTab(app) {
  await app.press('Records', 'tab');
  await app.press(/^Clips/, 'tab');
}

async function stopAndOpenClips(app) {
  await app.press('Stop');
  await app.press('Done');
  await openClipsTab(app);
}

async function openSeededClip(overrides = {}) {
  const app = await renderApp(createSignedInDevice());
  await act(async () => seedClip(app.device, app.getServices().clips, overrides));
  await openClipsTab(app);
  await app.press(/30 s/);
  return app;
}

/** A scored drive with one hard brake, on Drive Result. */
async function completeDriveWithBrake() {
  const {app, simulator, run} = await startDashcamDrive();
  await run(90);
  simulator.inject('hardBrake');
  await run(100);
  await app.press('Stop');
  return app;
}

const listSpokenTexts = app => app.device.speech.utterances.map(({text}) => text);

afterEach(() => jest.restoreAllMocks());

test('acceptance 4: a 0.4 g brake in Dashcam mode gives a 30-second auto clip linked to the event', async () => {
  const {app, simulator, run} = await startDashcamDrive();
  await run(170);
  simulator.accelerate({forwardG: -0.4, durationMs: 1000});
  await run(20);
  await stopAndOpenClips(app);

  expect(await app.findByRole('button', {name: /^Hard brake, .*30 s/})).toBeOnTheScreen();
  const {clips, drives} = app.getServices();
  const [event] = drives.getDetail(drives.listNewest()[0].id).events;
  expect(clips.list()).toMatchObject([
    {trigger: 'auto', event: {id: event.id}, durationMs: 30_000},
  ]);
});

test('acceptance 5: Save Clip twice within 10 s saves only one manual clip', async () => {
  const {app, run} = await startDashcamDrive();
  await run(30);
  await app.press('Save Clip');
  await run(9);
  await app.press('Save Clip');
  await run(40);
  await stopAndOpenClips(app);

  expect(await app.findAllByRole('button', {name: /^Manual clip, .*30 s/})).toHaveLength(1);
  expect(app.getByText('1 of 50 clips')).toBeOnTheScreen();
});

describe('a dashcam drive', () => {
  it('keeps a protected clip of a 3 g impact at 0.6 km although the drive is discarded', async () => {
    const {app, simulator, run} = await startDashcamDrive();
    await run(54);
    simulator.inject('impact');
    simulator.accelerate({forwardG: -1, durationMs: 1000});
    simulator.setCruiseSpeed(0);
    await run(20);
    await app.press('Stop');

    expect(await app.findByText('Too short to score')).toBeOnTheScreen();
    expect(app.getByRole('button', {name: /^Impact, .*Protected$/})).toBeOnTheScreen();
  });

  it.each([
    ['Camera problem', device => device.videoRecorder.fail(), /camera has stopped/],
    ['Storage full', device => device.files.setFreeBytes(50e6), /Storage is full/],
  ])('shows "%s", says so once and keeps scoring', async (title, stopVideo, expectedSpeech) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const {app, simulator, run} = await startDashcamDrive();
    await run(30);
    expect(app.getByText('REC')).toBeOnTheScreen();
    act(() => stopVideo(app.device));
    await run(60);
    simulator.inject('hardBrake');
    await run(100);

    expect(app.getByText(title)).toBeOnTheScreen();
    expect(app.queryByText('REC')).not.toBeOnTheScreen();
    expect(listSpokenTexts(app).filter(text => expectedSpeech.test(text))).toHaveLength(1);
    await app.press('Stop');
    expect(await app.findByLabelText(/^Hard brakes, 1 time/)).toBeOnTheScreen();
  });

  it('keeps alerting at accident spots after the camera fails at minute 12', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const {app, simulator, run} = await startDashcamDrive();
    await run(720);
    act(() => app.device.videoRecorder.fail());
    app.device.speech.utterances.length = 0;
    simulator.moveTo(applyOffset(accidentSpots[0], {eastM: 0, northM: -400}), 0);
    await run(40);

    expect(listSpokenTexts(app)).toContainEqual(expect.stringMatching(/Accident spot ahead/));
  });

  it('reaches Drive Result at once when the camera never finishes its file', async () => {
    const {app, run} = await startDashcamDrive();
    await run(190);
    app.device.videoRecorder.hangsOnStop = true;
    await app.press('Save Clip');
    await app.press('Stop');

    expect(await app.findByLabelText('Score 100 of 100')).toBeOnTheScreen();
    expect(app.getByText('Saving clip')).toBeOnTheScreen();
  });

  it('lists a shorter clip after the process died 4 s after a trigger', async () => {
    const {app, run} = await startDashcamDrive();
    await run(100);
    await app.press('Save Clip');
    await run(4);
    const relaunchedApp = await app.restart();
    await relaunchedApp.press('Done');
    await openClipsTab(relaunchedApp);

    expect(
      await relaunchedApp.findByRole('button', {name: /^Manual clip, .*20 s/}),
    ).toBeOnTheScreen();
  });
});

describe('Drive Result', () => {
  it('opens the clip of an event', async () => {
    const app = await completeDriveWithBrake();
    await app.press(/^Hard brake, .*30 s/);
    expect(await app.findByLabelText('Marked at 0:15')).toBeOnTheScreen();
  });

  it('deletes the clips with the drive', async () => {
    const app = await completeDriveWithBrake();
    await app.press('Delete this drive');
    await app.press('Delete');
    await openClipsTab(app);
    expect(await app.findByText('No clips yet')).toBeOnTheScreen();
  });
});

describe('before a dashcam drive', () => {
  it('does not start when the mounting notice is cancelled', async () => {
    const app = await renderApp(createSignedInDevice());
    await pressStartInDashcamMode(app);
    expect(await app.findByText('Never attach it to the windshield.')).toBeOnTheScreen();
    await app.press('Cancel');
    expect(app.getServices().recorder.store.getState().activeDrive).toBeNull();
  });

  it('shows the mounting notice only once', async () => {
    const {app} = await startDashcamDrive();
    await app.press('Stop');
    await app.press('Done');
    await pressStartInDashcamMode(app);
    expect(await app.findByRole('button', {name: 'Save Clip'})).toBeOnTheScreen();
  });

  it('warns at 50 protected clips that none can be saved, and still starts', async () => {
    const app = await pressStartWithProtectedClips(50);
    expect(await app.findByText('No more clips can be saved')).toBeOnTheScreen();
    await app.press('Start anyway');
    expect(await app.findByRole('button', {name: 'Save Clip'})).toBeOnTheScreen();
  });

  it('warns from 45 protected clips and leads to the list', async () => {
    const app = await pressStartWithProtectedClips(45);
    expect(await app.findByText('The clip list is almost full')).toBeOnTheScreen();
    await app.press('Review clips');
    expect(await app.findByText('45 of 50 clips')).toBeOnTheScreen();
  });

  it('offers only Pocket mode once the camera permission is refused', async () => {
    const device = createSignedInDevice();
    device.permissionGateway.statuses.camera = 'denied';
    device.permissionGateway.answers.camera = 'blocked';
    const app = await renderApp(device);
    await app.press('Dashcam', 'radio');
    await app.press('Continue');
    await app.findByText('The camera is turned off');
    await app.press('Not now');
    expect(await app.findByRole('radio', {name: 'Pocket'})).toBeOnTheScreen();
    expect(app.queryByRole('radio', {name: 'Dashcam'})).not.toBeOnTheScreen();
  });
});

describe('the player', () => {
  it('exports a copy that is named after the time of the clip', async () => {
    const app = await openSeededClip({triggeredAt: new Date(2027, 0, 8, 16, 20, 5).getTime()});
    await app.press('Export video');
    expect(app.device.shareSheet.sharedPaths).toEqual([
      expect.stringMatching(/\/YonnaDrive_2027-01-08_16-20-05\.mp4$/),
    ]);
  });

  it('says so when the export fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openSeededClip();
    app.device.files.setFreeBytes(0);
    await app.press('Export video');
    expect(await app.findByText(/^Could not export the video/)).toBeOnTheScreen();
  });

  it('protects an auto clip', async () => {
    const app = await openSeededClip();
    await app.press('Protect this clip');
    expect(app.getByText(/^This clip is protected/)).toBeOnTheScreen();
  });

  it('deletes the clip and its file after a confirmation', async () => {
    const app = await openSeededClip();
    await app.press('Delete clip');
    await app.press('Delete');
    expect(await app.findByText('No clips yet')).toBeOnTheScreen();
    expect(app.device.files.contents.size).toBe(0);
  });

  it('says that a clip was deleted while it was open, and leads back to the list', async () => {
    const app = await openSeededClip();
    await act(() => app.getServices().clips.removeForSpace(0));
    expect(app.getByText('This clip was deleted')).toBeOnTheScreen();
    await act(async () => void fireEvent.press(app.getByText('Back')));
    expect(await app.findByText('No clips yet')).toBeOnTheScreen();
  });

  it('explains a video that cannot be played', async () => {
    const app = await openSeededClip();
    fireEvent(app.UNSAFE_getByType('video'), 'error');
    expect(app.getByText('This video cannot be played')).toBeOnTheScreen();
  });
});
