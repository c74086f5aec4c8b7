import {existsSync, mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {REFERENCE_SOURCE_DIRECTORY} from '../sources/sourceDirectory';

export const describeWithReferenceData = existsSync(REFERENCE_SOURCE_DIRECTORY)
  ? describe
  : describe.skip;

const temporaryDirectories = [];
afterAll(() => temporaryDirectories.forEach(directory => rmSync(directory, {recursive: true})));

export function createTemporaryDirectory() {
  temporaryDirectories.push(mkdtempSync(path.join(tmpdir(), 'yonna-data-test-')));
  return temporaryDirectories.at(-1);
}

export function readFiles(directory) {
  return Object.fromEntries(
    readdirSync(directory).map(name => [name, readFileSync(path.join(directory, name), 'utf8')]),
  );
}
