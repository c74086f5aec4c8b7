import {DAY_MS, MINUTE_MS} from '../../domain/units';
import {createFormatter, formatStopwatch} from '../format/createFormatter';
import {createI18n} from '../i18n/createI18n';

const NOW = new Date(2027, 0, 10, 0, 30).getTime();
const [english, japanese] = ['en', 'ja'].map(language =>
  createFormatter(createI18n().getFixedT(language), language),
);

test('calls 23:30 "Yesterday" an hour later', () => {
  expect(english.formatDay(NOW - 60 * MINUTE_MS, NOW)).toBe('Yesterday');
});

test('adds the year to a date of another year', () => {
  expect(japanese.formatDay(NOW - 10 * DAY_MS, NOW, 'long')).toBe('2026年12月31日（木）');
});

test('gives an age of 28 days in days', () => {
  expect(english.formatAge(NOW - 28 * DAY_MS, NOW)).toBe('28 days ago');
});

test('shows a time ahead of this clock as just past', () => {
  expect(english.formatAge(NOW + DAY_MS, NOW)).toBe('a few seconds ago');
});

test('carries rounded minutes into hours', () => {
  expect(english.formatDuration(119.7 * MINUTE_MS)).toBe('2 h 0 min');
});

test.each([
  [0, '0:00'],
  [768_000, '12:48'],
  [3_725_000, '1:02:05'],
])('formats %d ms as the stopwatch %s', (durationMs, expectedText) => {
  expect(formatStopwatch(durationMs)).toBe(expectedText);
});
