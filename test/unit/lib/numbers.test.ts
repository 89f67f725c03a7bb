import { formatByteCount, formatCount } from '~/lib/numbers';

test.each([
  ['0', 0, 'en'],
  ['2,400', 2_400, 'en'],
  ['2.400', 2_400, 'de'],
])('formatCount returns "%s" for %d in %s', (expectedText, count, locale) => {
  expect(formatCount(count, locale)).toBe(expectedText);
});

test.each([
  ['0 B', 0, 'en'],
  ['1 kB', 1_000, 'en'],
  ['999 kB', 999_499, 'en'],
  ['1.0 MB', 999_500, 'en'],
  ['3,2 MB', 3_240_000, 'de'],
  ['1.0 GB', 999_960_000, 'en'],
])('formatByteCount returns "%s" for %d in %s', (expectedText, byteCount, locale) => {
  expect(formatByteCount(byteCount, locale)).toBe(expectedText);
});
