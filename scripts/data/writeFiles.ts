import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** Writes every file under a temporary name first, so that a full disk replaces none of them. */
export function writeFiles(directory: string, contentsByFileName: Record<string, string>): void {
  mkdirSync(directory, {recursive: true});
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    writeFileSync(path.join(directory, `${fileName}.tmp`), content);
  }
  for (const fileName of Object.keys(contentsByFileName)) {
    renameSync(path.join(directory, `${fileName}.tmp`), path.join(directory, fileName));
  }
}
