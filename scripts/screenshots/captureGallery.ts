import {quote} from 'shell-quote';
import {runWithEmulators} from '../support/emulators';
import {assertPrerequisites} from '../support/prerequisites';
import {runCommand} from '../support/runCommand';

runCommand(async () => {
  assertPrerequisites('chromium', 'ffmpeg');
  const command = ['tsx', 'scripts/screenshots/captureScenes.ts', ...process.argv.slice(2)];
  process.exitCode = await runWithEmulators(quote(command));
});
