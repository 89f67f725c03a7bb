// Prints, as JSON, the styles that Metro would bundle for the platform in NATIVEWIND_OS.
const { readFileSync } = require('node:fs');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwindcss = require('tailwindcss');

const tailwindConfig = require('../../tailwind.config');

const inputPath = require.resolve('../../global.css');

postcss([tailwindcss(tailwindConfig)])
  .process(readFileSync(inputPath, 'utf8'), { from: inputPath })
  .then(({ css }) => {
    const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
    process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });
