import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {PROJECT_ROOT} from '../support/paths';
import {runReactNativeCli, type Platform} from './reactNativeCli';

export interface ReleaseBundle {
  /** What the app ships. ASCII string literals appear in it verbatim; comments do not. */
  bytecode: Buffer;
  /** The source map's files, relative to the project root. */
  sourcePaths: string[];
}

/** Compiles the bundle as a release build does. */
async function compileBytecode(bundlePath: string): Promise<Buffer> {
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = `node_modules/hermes-compiler/hermesc/${hostDirectory}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  await promisify(execFile)(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    // Moves the debug information out of the bytecode.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return readFile(bytecodePath);
}

/** Bundles index.js with the options that Gradle and Xcode use for Hermes. */
export async function buildReleaseBundle(
  platform: Platform,
  bundlePath: string,
  settings: Record<string, string>,
): Promise<ReleaseBundle> {
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    settings,
  );
  const {sources}: {sources: string[]} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return {
    bytecode: await compileBytecode(bundlePath),
    sourcePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
  };
}
