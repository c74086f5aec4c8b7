import {NameIndex} from '../NameIndex';

const places = [
  ['セブン-イレブン', '7-Eleven', 26.1],
  ['ファミリーマート 奥武山店', 'FamilyMart', 26.2],
  ['ファミリーマート 宮古店', 'FamilyMart', 24.8],
  ['首里城公園', null, 26.3],
  ['首里城', 'Shurijō', 26.4],
  [null, null, 26.5],
].map(([name, nameEn, lat], index) => ({id: `${index}`, name, nameEn, lat, lng: 127.7}));

function searchNames(query, origin = null, maxCount = 10) {
  return new NameIndex(places).search(query, origin, maxCount).map(({name}) => name);
}

test.each([
  ['hiragana', 'せぶんいれぶん'],
  ['half-width katakana', 'ｾﾌﾞﾝｲﾚﾌﾞﾝ'],
  ['a long-vowel mark for the hyphen', 'セブンーイレブン'],
  ['full-width capitals', '７－ＥＬＥＶＥＮ'],
  ['surrounding spaces', '　7 eleven '],
])('matches a query with %s', (_description, query) => {
  expect(searchNames(query)).toEqual(['セブン-イレブン']);
});

test('ignores a macron', () => {
  expect(searchNames('shurijo')).toEqual(['首里城']);
});

test('requires every word, in any order', () => {
  expect(searchNames('宮古　ファミリー')).toEqual(['ファミリーマート 宮古店']);
});

test('puts a whole-name match before a nearer partial match', () => {
  expect(searchNames('首里城', {lat: 26.3, lng: 127.7})).toEqual(['首里城', '首里城公園']);
});

test('keeps the nearest matches when there are more than maxCount', () => {
  expect(searchNames('family', {lat: 24.8, lng: 127.7}, 1)).toEqual(['ファミリーマート 宮古店']);
});

test.each(['', '　', '・', '.*', 'null'])('returns nothing for the query %p', query => {
  expect(searchNames(query)).toEqual([]);
});
