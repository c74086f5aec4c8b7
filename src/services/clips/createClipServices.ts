import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices, Startable} from '../CoreServices';
import type {DriveRecorder} from '../recorder/DriveRecorder';
import {ClipLibrary} from './ClipLibrary';
import {ClipRecorder, type ClipRecorderPorts} from './ClipRecorder';
import {ClipWriter} from './ClipWriter';
import {SessionJournal} from './SessionJournal';

export interface ClipServices {
  clips: ClipLibrary;
  dashcam: ClipRecorder;
}

export function createClipServices(
  core: ClipRecorderPorts & Pick<CoreServices, 'settings' | 'shareSheet' | 'storage'>,
  recorder: Pick<DriveRecorder, 'addObserver'>,
): ClipServices & Startable {
  const clips = new ClipLibrary(core);
  const journal = new SessionJournal(core.storage);
  const writer = new ClipWriter(core, journal, clips);
  const dashcam = new ClipRecorder(core, journal, clips, writer);
  return {
    clips,
    dashcam,
    start() {
      clips.removeExpired();
      return combineSubscriptions(
        dashcam.start(),
        writer.start(),
        recorder.addObserver(dashcam),
        core.settings.subscribe(() => clips.removeExpired()),
        core.lifecycle.subscribe(isInForeground => {
          if (isInForeground) {
            clips.removeExpired();
            // The user may have freed the space that a clip is waiting for.
            writer.processSessions();
          }
        }),
      );
    },
  };
}
