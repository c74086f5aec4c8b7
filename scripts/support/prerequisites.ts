import which from 'which';
import {findChromium} from './findChromium';

const isOnPath = (command: string): boolean => which.sync(command, {nothrow: true}) !== null;

const PREREQUISITES = {
  firebase: {
    isInstalled: () => isOnPath('firebase'),
    message: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  },
  java: {
    isInstalled: () => isOnPath('java'),
    message: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
  },
  chromium: {
    isInstalled: () => findChromium() !== null,
    message: 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  },
  ffmpeg: {
    isInstalled: () => isOnPath('ffmpeg') && isOnPath('ffprobe'),
    message: 'ffmpeg and ffprobe are not on PATH. The video tests need both.',
  },
};

/** Throws an error with one line for each missing program. */
export function assertPrerequisites(...names: (keyof typeof PREREQUISITES)[]): void {
  const missing = names.map(name => PREREQUISITES[name]).filter(({isInstalled}) => !isInstalled());
  if (missing.length > 0) {
    throw new Error(missing.map(({message}) => message).join('\n'));
  }
}
