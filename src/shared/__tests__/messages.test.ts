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

test.each(['<b>Kazu</b> & 和子', '{{name}}', '$t(common.ok)', '$&', '🚗👵'])(
  'shows the name %s as typed',
  name => {
    expect(createI18n().t('home.greeting.evening', {name, lng: 'en'})).toBe(
      `Good evening, ${name}`,
    );
  },
);
