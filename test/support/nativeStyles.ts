import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Runs in a child process, because Tailwind needs Node's own module loader. */
export function compileNativeStyles() {
  const output = execFileSync(process.execPath, [require.resolve('./compileNativeStyles')], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** Makes `className` resolve to styles, as on a phone. Under Jest it is otherwise a plain prop. */
export function enableNativeStyles() {
  jest.requireActual('react-native-css-interop/dist/runtime/components');
  injectData(compileNativeStyles());
}
