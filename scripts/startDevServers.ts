import {concurrently} from 'concurrently';
import {EMULATOR_ENVIRONMENT, EMULATOR_PROJECT_ID} from '../dev/emulatorConfig';
import {publishSpots} from './data/publishSpots';
import {runCommand} from './support/runCommand';

// Runs beside the emulators, which stop when this process ends.
runCommand(async () => {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  await publishSpots(EMULATOR_PROJECT_ID);

  const {result} = concurrently(
    [
      {name: 'metro', command: 'react-native start --host 127.0.0.1 --no-interactive'},
      {
        name: 'preview',
        command: 'vite --clearScreen false',
        env: {VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true'},
      },
    ],
    {killOthersOn: ['success', 'failure']},
  );
  // concurrently has already printed which command failed.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
