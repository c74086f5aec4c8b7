import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createClipFixture} from '../../../dev/video/createClipFixture';
import {createRoadVideo} from '../../../dev/video/createRoadVideo';
import {runFfmpeg} from '../../../dev/video/ffmpeg';
import {SAMPLE_ROUTE} from '../../../dev/simulation/sampleRoute';
import type {Clip} from '../../../src/domain/clips/clip';
import {HOUR_MS} from '../../../src/domain/units';
import {PHONE_VIEWPORT, type PhonePage} from '../../browser/PhonePage';
import type {Scene} from '../Scene';

const LANDSCAPE_VIEWPORT = {width: PHONE_VIEWPORT.height, height: PHONE_VIEWPORT.width};

function createClip(ageHours: number, overrides: Partial<Clip>): Clip {
  const triggeredAt = Date.now() - ageHours * HOUR_MS;
  return createClipFixture({triggeredAt, position: SAMPLE_ROUTE[3], ...overrides});
}

function createPortraitVideo(durationMs: number): Uint8Array {
  const directory = mkdtempSync(path.join(tmpdir(), 'yonna-portrait-'));
  const inputPath = path.join(directory, 'landscape.mp4');
  const outputPath = path.join(directory, 'portrait.mp4');
  writeFileSync(inputPath, createRoadVideo(durationMs));
  runFfmpeg('', inputPath, '-vf crop=ih*9/16:ih,scale=180:320 -preset veryfast', outputPath);
  const video = readFileSync(outputPath);
  rmSync(directory, {recursive: true});
  return video;
}

async function openHome(phone: PhonePage): Promise<void> {
  await phone.run(preview => {
    preview.signInLocally();
    preview.timeScale = 0;
  });
  await phone.waitForText(phone.t('common.startDrive'));
}

function saveClips(phone: PhonePage, clips: Clip[], {hasFiles = true} = {}): Promise<void> {
  return phone.run(
    ({device, services}, argument) =>
      argument.clips.forEach(clip => {
        if (argument.hasFiles) {
          const video = device.videoRecorder.createVideo(clip.durationMs);
          device.files.writeBytes(services.clips.getPath(clip.id), video);
        }
        services.clips.save(clip);
      }),
    {clips, hasFiles},
  );
}

async function openClipsTab(phone: PhonePage): Promise<void> {
  await phone.press(phone.t('common.tabs.records'), 'tab');
  await phone.press(phone.t('records.clips'), 'tab');
}

async function pressStartInDashcamMode(phone: PhonePage): Promise<void> {
  await phone.press(phone.t('common.mode.dashcam'), 'radio');
  await phone.press(phone.t('common.startDrive'));
}

function drive(phone: PhonePage, durationSec: number): Promise<void> {
  return phone.run(({simulator}, seconds) => simulator.runFor(seconds * 1000), durationSec);
}

export const scenes: Record<string, Scene> = {
  async drive({phone, capture}) {
    const {t, page} = phone;
    await openHome(phone);
    await pressStartInDashcamMode(phone);
    await capture('mounting');
    await phone.press(t('clips.mounting.confirm'));
    await phone.waitForText(t('clips.saveClip'));
    await phone.run(({simulator}) => simulator.setCruiseSpeed(40));
    await drive(phone, 110);
    await phone.run(({simulator}) => simulator.inject('hardBrake'));
    await drive(phone, 8);
    await capture('recording');
    await drive(phone, 80);
    await phone.press(t('clips.saveClip'));
    await page.setViewportSize(LANDSCAPE_VIEWPORT);
    await capture('recording-landscape');
    await page.setViewportSize(PHONE_VIEWPORT);
    await phone.press(t('drive.stop'));
    await capture('result-saving');
  },

  async outages({phone, capture}) {
    await openHome(phone);
    await pressStartInDashcamMode(phone);
    await phone.press(phone.t('clips.mounting.confirm'));
    await phone.waitForText(phone.t('clips.saveClip'));
    await phone.run(({device}) => device.videoRecorder.interrupt());
    await drive(phone, 20);
    await capture('paused');
    await phone.run(({device}) => device.videoRecorder.fail());
    await phone.press(phone.t('clips.saveClip'));
    await capture('camera-fault');
    await phone.run(({device}) => device.files.setFreeBytes(0));
    await drive(phone, 20);
    await capture('storage-full');
  },

  async records({phone, capture}) {
    const {t} = phone;
    await openHome(phone);
    await openClipsTab(phone);
    await capture('empty');
    await saveClips(phone, [
      createClip(0.1, {event: {id: 'brake', type: 'hardBrake'}}),
      createClip(0.3, {trigger: 'manual', position: SAMPLE_ROUTE.at(-1)}),
      createClip(24, {event: {id: 'turn', type: 'sharpTurn'}}),
      createClip(72, {trigger: 'impact', durationMs: 34_000, triggerOffsetMs: 19_000}),
    ]);
    const interrupted = {trigger: 'interrupted', position: null, triggerOffsetMs: null} as const;
    await saveClips(phone, [createClip(73, interrupted)], {hasFiles: false});
    await capture('list');
    await phone.press(t('common.event.hardBrake'));
    await phone.press(t('clips.player.pause'));
    await capture('player');
    await phone.page.setViewportSize(LANDSCAPE_VIEWPORT);
    await capture('player-landscape');
    await phone.page.setViewportSize(PHONE_VIEWPORT);
    await phone.press(t('clips.player.delete'));
    await capture('delete');
    await phone.press(t('common.cancel'));
    await phone.press(t('common.back'));
    await phone.press(t('clips.trigger.interrupted'));
    await phone.waitForText(t('clips.player.errorTitle'));
    await capture('player-error');
  },

  async portrait({phone, capture}) {
    await openHome(phone);
    const clip = createClip(1, {trigger: 'manual'});
    await saveClips(phone, [clip], {hasFiles: false});
    await phone.run(
      ({device, services}, {clipId, bytes}) =>
        device.files.writeBytes(services.clips.getPath(clipId), new Uint8Array(bytes)),
      {clipId: clip.id, bytes: [...createPortraitVideo(clip.durationMs)]},
    );
    await openClipsTab(phone);
    await phone.press(phone.t('clips.trigger.manual'));
    await phone.press(phone.t('clips.player.pause'));
    await capture('player-portrait');
    await phone.run(({services: {clips}}) => clips.remove(clips.list()));
    await phone.waitForText(phone.t('clips.player.missingTitle'));
    await capture('player-deleted');
  },

  async limit({phone, capture}) {
    await openHome(phone);
    const clips = Array.from({length: 46}, (_, index) =>
      createClip(index * 9, {trigger: 'manual'}),
    );
    await saveClips(phone, clips, {hasFiles: false});
    await pressStartInDashcamMode(phone);
    await phone.press(phone.t('clips.mounting.confirm'));
    await phone.waitForText(phone.t('clips.limit.nearTitle'));
    await capture('limit-warning');
    await phone.press(phone.t('clips.limit.review'));
    await capture('list-nearly-full');
  },
};
