import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createI18n} from '../i18n/createI18n';
import {en, ja} from '../i18n/resources';

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{\w+}}/g))].sort();
}

/** The keys written in the app's source. A `${...}` in a template literal matches any name. */
function listKeyPatterns() {
  const sourceDirectory = path.join(__dirname, '..', '..');
  return readdirSync(sourceDirectory, {recursive: true, encoding: 'utf8'})
    .filter(fileName => /\.tsx?$/.test(fileName) && !fileName.includes('__tests__'))
    .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap(source => [...source.matchAll(/['`](\w+\.(?:[\w.]|\${[^}]+})+)['`]/g)])
    .map(([, key]) => key.replace(/\${[^}]+}/g, '\\w+').replaceAll('.', '\\.'))
    .map(pattern => new RegExp(`^${pattern}(_other)?$`));
}

const english = new Map(flattenMessages(en).filter(([key]) => !key.endsWith('_one')));
const japanese = new Map(flattenMessages(ja));

test('both languages have every key', () => {
  expect([...japanese.keys()].sort()).toEqual([...english.keys()].sort());
});

test('both languages use the same placeholders', () => {
  const mismatchedKeys = [...english.keys()].filter(
    key =>
      String(listPlaceholders(english.get(key))) !== String(listPlaceholders(japanese.get(key))),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('no message key is unused', () => {
  const patterns = listKeyPatterns();
  const unusedKeys = [...english.keys()].filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

test.each(['<b>Kazu</b> & 和子', '{{name}}', '$t(common.done)', '$&', '🚗👵'])(
  'shows the name %s as typed',
  name => {
    expect(createI18n().t('home.greeting.evening', {name, lng: 'en'})).toBe(
      `Good evening, ${name}`,
    );
  },
);
