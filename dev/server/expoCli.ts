import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_DIRECTORY = path.dirname(__dirname);

/** Without these, the CLI contacts Expo's servers and downloads React Native DevTools. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The working directory must be dev/, because NativeWind resolves its files against it. */
export function spawnExpo(
  cliArguments: string[],
  environment: Partial<NodeJS.ProcessEnv>,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio,
  });
}
