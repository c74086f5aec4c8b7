import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {EMULATOR_PROJECT_ID} from '../../dev/emulatorConfig';
import {assertPrerequisites} from './prerequisites';
import {runProcess} from './runProcess';

/** A private CLI configuration that turns off usage reports and the message-of-the-day request. */
function createCliConfigDirectory(): string {
  const configDirectory = mkdtempSync(path.join(tmpdir(), 'yonna-firebase-'));
  mkdirSync(path.join(configDirectory, 'configstore'));
  writeFileSync(
    path.join(configDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({usage: false, motd: {fetched: Date.now()}}),
  );
  return configDirectory;
}

/** Builds the functions, runs `shellCommand` beside the emulators and returns its exit status. */
export async function runWithEmulators(shellCommand: string): Promise<number> {
  assertPrerequisites('firebase', 'java');
  execFileSync('npm', ['run', '--silent', 'build', '--prefix', 'functions'], {stdio: 'inherit'});
  const configDirectory = createCliConfigDirectory();
  const options = ['--only', 'auth,firestore,functions', '--project', EMULATOR_PROJECT_ID];
  try {
    return await runProcess(
      'firebase',
      ['emulators:exec', ...options, '--log-verbosity', 'QUIET', shellCommand],
      {
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        XDG_CONFIG_HOME: configDirectory,
      },
    );
  } finally {
    rmSync(configDirectory, {recursive: true});
  }
}
