import {EMULATOR_FIREBASE_CONFIG} from '../../dev/emulatorConfig';
import type {ReleaseBundle} from './releaseBundle';

const DEVELOPMENT_PATH_PATTERN = /^(dev|e2e|scripts|test)\/|^src\/.*__tests__\//;

const {options, emulators} = EMULATOR_FIREBASE_CONFIG;
const EMULATOR_STRINGS = [options.projectId, options.apiKey, emulators.host];

/**
 * Entry files of packages that keep global state and publish both CommonJS and ES modules. With two
 * builds of one in a bundle, Firebase fails at launch and moment loses its Japanese locale.
 */
const SINGLE_BUILD_PATTERNS = {
  '@firebase/app': /node_modules\/@firebase\/app\//,
  '@firebase/component': /node_modules\/@firebase\/component\//,
  '@firebase/util': /node_modules\/@firebase\/util\/.*index\./,
  moment: /node_modules\/moment\/(.*\/)?moment\.js$/,
};

function findDuplicateBuilds(sourcePaths: string[]): string[] {
  return Object.entries(SINGLE_BUILD_PATTERNS).flatMap(([packageName, pattern]) => {
    const buildPaths = sourcePaths.filter(sourcePath => pattern.test(sourcePath));
    return buildPaths.length > 1 ? [`two builds of ${packageName}: ${buildPaths.join(', ')}`] : [];
  });
}

/** Lists what makes `bundle` unfit for release. It was built with `settings`. */
export function findBundleProblems(
  {bytecode, sourcePaths}: ReleaseBundle,
  settings: Record<string, string>,
): string[] {
  return [
    ...(sourcePaths.includes('index.js') ? [] : ['the source map does not list index.js']),
    ...sourcePaths
      .filter(sourcePath => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
      .map(sourcePath => `development file ${sourcePath}`),
    ...EMULATOR_STRINGS.filter(text => bytecode.includes(text)).map(
      text => `emulator setting ${text}`,
    ),
    ...Object.entries(settings)
      .filter(([, value]) => !bytecode.includes(value))
      .map(([name]) => `${name} was not inlined`),
    ...findDuplicateBuilds(sourcePaths),
  ];
}
