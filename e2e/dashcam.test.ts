import {PreviewBrowser} from '../scripts/browser/PreviewBrowser';

const SETUP_TIMEOUT_MS = 240_000;

let browser;
let phone;

const readVideo = () =>
  phone.page.locator('video').evaluate(video => ({
    duration: video.duration,
    currentTime: video.currentTime,
    videoWidth: video.videoWidth,
    decodedFrameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    error: video.error,
  }));

const waitForPosition = positionSec =>
  phone.page.waitForFunction(`document.querySelector('video')?.currentTime >= ${positionSec}`);

// Records a brake 1.5 s after a segment boundary, so that the clip has a gap just before the trigger.
beforeAll(async () => {
  browser = await PreviewBrowser.launch();
  phone = await browser.openPhone();
  await phone.run(preview => {
    preview.signInLocally();
    preview.timeScale = 0;
  });
  await phone.press('Dashcam', 'radio');
  await phone.press('Start Drive');
  await phone.press('It is mounted');
  await phone.waitForText('Save Clip');
  await phone.run(preview => {
    preview.simulator.setCruiseSpeed(40);
    preview.device.clock.setTimeout(() => preview.simulator.inject('hardBrake'), 42_500);
    preview.timeScale = 100;
  });
  await phone.page.waitForFunction(
    'window.phone.services.recorder.store.getState().activeDrive.elapsedMs > 190000',
  );
  await phone.run(preview => (preview.timeScale = 1));
  await phone.press('Stop');
}, SETUP_TIMEOUT_MS);

afterAll(() => browser?.close());

// The event's marker on the map of Drive Result.
beforeEach(() => phone.press(/^Hard brake, .*Play the clip$/));
afterEach(() => phone.press(/^Back$/));

it('decodes the saved clip as 30 s of video', async () => {
  await waitForPosition(1);
  const video = await readVideo();
  expect(video).toMatchObject({videoWidth: 640, error: null});
  expect(video.duration).toBeCloseTo(30, 1);
  expect(video.decodedFrameCount).toBeGreaterThan(10);
});

it('plays across the recording gap from just before the trigger', async () => {
  await phone.press('Play the moment');
  expect((await readVideo()).currentTime).toBeGreaterThanOrEqual(12);
  await waitForPosition(15.5);
  expect((await readVideo()).error).toBeNull();
});

it('seeks with the bar and stops at the end', async () => {
  const slider = phone.page.getByRole('slider', {name: 'Playback position'});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: width * 0.9, y: height / 2}});
  expect((await readVideo()).currentTime).toBeGreaterThan(25);
  await phone.page.getByRole('button', {name: 'Play', exact: true}).waitFor();
  await phone.waitForText('0:30 / 0:30');
});
