import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {runReactNativeCli} from './reactNativeCli';

function readGeneratedFile(directory: string, pathSuffix: string): string {
  const filePath = readdirSync(directory, {recursive: true, encoding: 'utf8'}).find(candidate =>
    candidate.endsWith(pathSuffix),
  );
  if (filePath === undefined) {
    throw new Error(`Codegen did not write ${pathSuffix}`);
  }
  return readFileSync(path.join(directory, filePath), 'utf8');
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

function assertImplements(sourcePath: string, declarations: string[]): void {
  if (declarations.length === 0) {
    throw new Error(`Codegen declared no method for ${sourcePath}`);
  }
  const source = removeWhitespace(readFileSync(sourcePath, 'utf8'));
  const missing = declarations.filter(text => !source.includes(removeWhitespace(text)));
  if (missing.length > 0) {
    throw new Error(`${sourcePath} lacks generated declarations: ${missing.join('; ')}`);
  }
}

function checkKotlinModule(outputDirectory: string): void {
  const spec = readGeneratedFile(outputDirectory, 'NativeScreenLockSpec.java');
  const overrides = [...spec.matchAll(/public abstract void (\w+)\((.*)\);/g)].map(
    ([, name, parameters]) =>
      `override fun ${name}(${parameters.replace(/(\w+) (\w+)/g, '$2: $1')})`,
  );
  assertImplements(
    'android/app/src/main/java/com/yonnadrive/app/screenlock/ScreenLockModule.kt',
    overrides,
  );
}

function checkObjectiveCModule(outputDirectory: string): void {
  const spec = readGeneratedFile(outputDirectory, 'YonnaDriveSpec/YonnaDriveSpec.h');
  const protocol = spec.match(/@protocol NativeScreenLockSpec[^]*?@end/)?.[0] ?? '';
  assertImplements('ios/YonnaDrive/YDScreenLockModule.mm', protocol.match(/^- [^;]+/gm) ?? []);

  const providers = readGeneratedFile(outputDirectory, 'RCTModuleProviders.mm');
  if (!providers.includes('@"ScreenLock": @"YDScreenLockModule"')) {
    throw new Error('Codegen did not register YDScreenLockModule as ScreenLock');
  }
}

/** Runs codegen and compares the screen lock module of each platform with its generated spec. */
export async function checkCodegen(outputDirectory: string): Promise<void> {
  await runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', outputDirectory]);
  checkKotlinModule(outputDirectory);
  checkObjectiveCModule(outputDirectory);
}
