import { createFormatters } from './formatters';

const turkish = createFormatters('tr');
const english = createFormatters('en');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 0, 1) }));
afterEach(() => jest.useRealTimers());

it('omits the current year from a date', () => {
  expect([turkish, english].map((formatters) => formatters.formatDate('2027-01-09'))).toEqual([
    '9 Ocak',
    '9 January',
  ]);
});

it('includes any other year in a date', () => {
  expect(turkish.formatDate('2026-12-31')).toBe('31 Aralık 2026');
});

it('calls two minutes ago yesterday just after midnight', () => {
  expect(turkish.formatDateTime(new Date(2027, 0, 11, 23, 59))).toBe('Dün 23.59');
});

it('lowercases a relative day, but no month name, inside a sentence', () => {
  const texts = [12, 9].map((day) =>
    turkish.formatDateTime(new Date(2027, 0, day, 18, 42), { midSentence: true }),
  );

  expect(texts).toEqual(['bugün 18.42', '9 Ocak 18.42']);
});

it.each([
  [5.9, '0:05'],
  [300, '5:00'],
  [-1, '0:00'],
  [NaN, '0:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(turkish.formatDuration(seconds)).toBe(expected);
});

it('places the percent sign by language', () => {
  expect([turkish.formatPercent(0.64), english.formatPercent(0.64)]).toEqual(['%64', '64%']);
});

it('uses the decimal separator of the language in a speed', () => {
  expect([turkish.formatSpeed(0.75), english.formatSpeed(0.75)]).toEqual(['0,75×', '0.75×']);
});

it.each([
  [100, '1 KB'],
  [2_516_582, '2,4 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(turkish.formatFileSize(byteCount)).toBe(expected);
});
