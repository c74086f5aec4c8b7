import type {Clip} from '../../src/domain/clips/clip';
import type {ClipLibrary} from '../../src/services/clips/ClipLibrary';
import type {FakeDevice} from '../fakes/createFakeDevice';
import {createClipFixture} from './createClipFixture';

/** Saves a playable clip without a drive. It is triggered now, unless `overrides` says otherwise. */
export function seedClip(
  {clock, files, videoRecorder}: Pick<FakeDevice, 'clock' | 'files' | 'videoRecorder'>,
  library: ClipLibrary,
  overrides: Partial<Clip> = {},
): Clip {
  const fixture = createClipFixture({triggeredAt: clock.now(), ...overrides});
  const video = videoRecorder.createVideo(fixture.durationMs);
  const clip = {...fixture, sizeBytes: overrides.sizeBytes ?? video.length};
  files.writeBytes(library.getPath(clip.id), video);
  library.save(clip);
  return clip;
}
