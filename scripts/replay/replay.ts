import path from 'node:path';
import {parseArgs} from 'node:util';
import {runCommand} from '../support/runCommand';
import {formatResultTable} from './formatResultTable';
import {readRecordedDrive} from './readRecordedDrive';
import {replayDrive, type ReplayResult} from './replayDrive';

const USAGE = 'Usage: npm run --silent replay -- [--json] <directory>...';

async function replayDirectories(): Promise<void> {
  const {values, positionals: directories} = parseArgs({
    options: {json: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (directories.length === 0) {
    throw new Error(USAGE);
  }
  const results: ReplayResult[] = [];
  for (const directory of directories) {
    // npm runs scripts from the project root, and keeps the caller's directory in INIT_CWD.
    const drive = readRecordedDrive(path.resolve(process.env.INIT_CWD ?? '', directory));
    const result = await replayDrive(drive);
    results.push(result);
    if (values.json) {
      console.log(JSON.stringify(result));
    }
  }
  if (!values.json) {
    console.log(formatResultTable(directories, results));
  }
}

runCommand(replayDirectories);
