import {spawnSync} from 'node:child_process';

/** Returns the standard output. Throws when the tool is missing, fails or logs any error. */
function runTool(command: 'ffmpeg' | 'ffprobe', args: string[]): string {
  const {error, status, stdout, stderr} = spawnSync(command, ['-v', 'error', ...args], {
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(`Could not run ${command}; it must be on PATH: ${error.message}`);
  }
  if (status !== 0 || stderr !== '') {
    throw new Error(`${command} ${args.join(' ')} exited with code ${status}: ${stderr}`);
  }
  return stdout;
}

/** Each options string holds arguments separated by spaces. */
export function runFfmpeg(
  inputOptions: string,
  input: string,
  outputOptions: string,
  output: string,
): string {
  const split = (options: string): string[] => options.split(' ').filter(Boolean);
  return runTool('ffmpeg', [
    '-y',
    ...split(inputOptions),
    '-i',
    input,
    ...split(outputOptions),
    output,
  ]);
}

/** Returns the values of `entries`, for example `format=duration`, for the video stream. */
export function runFfprobe(filePath: string, entries: string): string[] {
  const args = ['-select_streams', 'v', '-show_entries', entries, '-of', 'default=nw=1:nk=1'];
  return runTool('ffprobe', [...args, filePath])
    .split('\n')
    .filter(Boolean);
}
