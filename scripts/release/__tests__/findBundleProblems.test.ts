import {findBundleProblems} from '../findBundleProblems';

const SETTINGS = {FIREBASE_PROJECT_ID: 'placeholder-project'};
const CLEAN_STRINGS = 'projectId placeholder-project';
const CLEAN_PATHS = [
  'index.js',
  'node_modules/@firebase/app/dist/index.cjs.js',
  'node_modules/moment/moment.js',
  'node_modules/moment/locale/ja.js',
  'node_modules/react-native/scripts/helper.js',
];

function findProblems({strings = CLEAN_STRINGS, extraPaths = []}) {
  const sourcePaths = [...CLEAN_PATHS, ...extraPaths];
  return findBundleProblems({bytecode: Buffer.from(strings), sourcePaths}, SETTINGS);
}

it('accepts a clean bundle', () => {
  expect(findProblems({})).toEqual([]);
});

it.each([
  'dev/fakes/FakeClock.ts',
  'test/support/createTestCore.ts',
  'scripts/support/paths.ts',
  'src/native/__tests__/helper.ts',
])('reports the development file %s', sourcePath => {
  expect(findProblems({extraPaths: [sourcePath]})).toEqual([`development file ${sourcePath}`]);
});

it.each(['127.0.0.1', 'demo-yonna-drive'])('reports the emulator setting %s', text => {
  expect(findProblems({strings: `${CLEAN_STRINGS} "${text}"`})).toEqual([
    `emulator setting ${text}`,
  ]);
});

it('reports a setting that is missing from the bytecode', () => {
  expect(findProblems({strings: 'process.env.FIREBASE_PROJECT_ID'})).toEqual([
    'FIREBASE_PROJECT_ID was not inlined',
  ]);
});

it.each([
  ['@firebase/app', 'node_modules/@firebase/app/dist/esm/index.esm.js'],
  ['moment', 'node_modules/moment/dist/moment.js'],
])('reports a second build of %s', (packageName, sourcePath) => {
  expect(findProblems({extraPaths: [sourcePath]})).toEqual([
    expect.stringContaining(`two builds of ${packageName}`),
  ]);
});

it('reports a source map whose paths it cannot interpret', () => {
  expect(
    findBundleProblems(
      {bytecode: Buffer.from(CLEAN_STRINGS), sourcePaths: ['../index.js']},
      SETTINGS,
    ),
  ).toEqual(['the source map does not list index.js']);
});
