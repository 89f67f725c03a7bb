import { findChromium } from '../../dev/automation/launchChromium';

test('findChromium prefers CHROMIUM_PATH', () => {
  expect(findChromium({ ...process.env, CHROMIUM_PATH: __filename })).toBe(__filename);
});

test('findChromium rejects a CHROMIUM_PATH that does not exist', () => {
  expect(() => findChromium({ CHROMIUM_PATH: 'missing' })).toThrow(
    'CHROMIUM_PATH must be an existing file, received missing',
  );
});

test('findChromium says what to do when PATH has no Chromium', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow('Install it, or set CHROMIUM_PATH');
});
