import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on PATH. */
export function findChromium(environment: Partial<NodeJS.ProcessEnv> = process.env): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = environment;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH must be an existing file, received ${configuredPath}`);
  }
  const executablePath = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

/** Starts a headless Chromium that can reach no host but loopback. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Without a GPU, software compositing is much faster than an emulated one.
    args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  });
}
