import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs `command` on this terminal and returns its exit status once it has shut down. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<number> {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: {...process.env, ...environment},
  });
  // The terminal sends Ctrl-C to the child as well; this process stays until the child exits.
  process.on('SIGINT', () => {});
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
