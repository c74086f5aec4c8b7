import {runWithEmulators} from './support/emulators';
import {runCommand} from './support/runCommand';

runCommand(async () => {
  console.log('Starting the Firebase emulators. The first start takes about half a minute.');
  process.exitCode = await runWithEmulators('tsx scripts/startDevServers.ts');
});
