import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MISSING_FIREBASE_SETTINGS_MESSAGE} from '../../src/config/parseAppConfig';
import {runCommand} from '../support/runCommand';
import {checkCodegen} from './checkCodegen';
import {findBundleProblems} from './findBundleProblems';
import {PLATFORMS, type Platform} from './reactNativeCli';
import {buildReleaseBundle} from './releaseBundle';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 11;

const PLACEHOLDER_SETTINGS = {
  FIREBASE_PROJECT_ID: 'placeholder-project',
  FIREBASE_API_KEY: 'placeholder-api-key',
  FIREBASE_APP_ID: '1:0:web:placeholder',
  MAPBOX_ACCESS_TOKEN: 'pk.placeholder',
};

async function checkMissingSettings(outputDirectory: string): Promise<void> {
  // Blank variables take precedence over a developer's .env.
  const blankSettings = Object.fromEntries(
    Object.keys(PLACEHOLDER_SETTINGS).map(name => [name, '']),
  );
  const bundlePath = path.join(outputDirectory, 'without-settings.bundle');
  const outcome = await buildReleaseBundle('android', bundlePath, blankSettings).then(
    () => 'it succeeded',
    (error: Error) => error.message,
  );
  if (!outcome.includes(MISSING_FIREBASE_SETTINGS_MESSAGE)) {
    throw new Error(`A release bundle without settings must fail and name them, but: ${outcome}`);
  }
}

async function checkBundle(platform: Platform, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const bundle = await buildReleaseBundle(platform, bundlePath, PLACEHOLDER_SETTINGS);
  const bytecodeMb = bundle.bytecode.length / BYTES_PER_MB;
  console.log(`${platform}: ${bytecodeMb.toFixed(2)} MB of Hermes bytecode`);
  if (bytecodeMb > MAX_BYTECODE_MB) {
    throw new Error(`The ${platform} bytecode exceeds the limit of ${MAX_BYTECODE_MB} MB`);
  }

  const problems = findBundleProblems(bundle, PLACEHOLDER_SETTINGS);
  if (problems.length > 0) {
    throw new Error(`The ${platform} bundle is unfit for release:\n- ${problems.join('\n- ')}`);
  }
  console.log(`${platform}: no development code or emulator address`);
}

runCommand(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'yonna-drive-release-'));
  try {
    await checkCodegen(path.join(outputDirectory, 'codegen'));
    console.log('codegen: the screen lock module matches its spec on both platforms');
    await checkMissingSettings(outputDirectory);
    console.log('settings: a release bundle fails without them');
    for (const platform of PLATFORMS) {
      await checkBundle(platform, outputDirectory);
    }
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
});
