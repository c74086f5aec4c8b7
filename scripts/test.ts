import {quote} from 'shell-quote';
import {runWithEmulators} from './support/emulators';
import {assertPrerequisites} from './support/prerequisites';
import {runCommand} from './support/runCommand';

runCommand(async () => {
  assertPrerequisites('chromium', 'ffmpeg');
  process.exitCode = await runWithEmulators(quote(['jest', ...process.argv.slice(2)]));
});
