import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** A reader of `filePath` sees the old or the new content, never a part of it. */
export function writeFileAtomically(filePath: string, content: string): void {
  const temporaryPath = `${filePath}.tmp`;
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
