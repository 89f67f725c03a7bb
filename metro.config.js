const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  disableTypeScriptGeneration: true,
  // NativeWind's native default is 14; the design tokens assume 16.
  inlineRem: 16,
});
