/** Checks the generated native files that `expo config --type introspect` does not report. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..', '..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src/theme'];

let outputDirectory: string;

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'nearwild-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

test('the iOS app excludes its document directory from backups before launch returns', () => {
  expect(readGeneratedFile('ios/Nearwild/AppDelegate.swift')).toMatch(
    /documentsDirectory.*isExcludedFromBackupKey[^}]*didFinishLaunchingWithOptions: launchOptions/,
  );
});

test('the Android app lifts the request limit per host before React Native loads', () => {
  expect(
    readGeneratedFile('android/app/src/main/java/org/nearwild/app/MainApplication.kt'),
  ).toMatch(/super\.onCreate\(\)[^]*maxRequestsPerHost[^]*loadReactNative\(this\)/);
});

test('iOS refuses unencrypted connections to the internet', () => {
  expect(readGeneratedFile('ios/Nearwild/Info.plist')).toMatch(
    /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
  );
});

test.each(['dark', 'tinted'])('the iOS icon has a %s appearance', (appearance) => {
  expect(
    readGeneratedFile('ios/Nearwild/Images.xcassets/AppIcon.appiconset/Contents.json'),
  ).toContain(`"value": "${appearance}"`);
});

test.each(['background', 'foreground', 'monochrome'])(
  'the Android icon has a %s layer',
  (layer) => {
    expect(
      readGeneratedFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toContain(`@mipmap/ic_launcher_${layer}`);
  },
);
