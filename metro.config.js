const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/](\.|dev[\\/]).*/];

// NativeWind's rem is 14 on the phone by default; Tailwind's scale assumes 16.
module.exports = withNativeWind(config, {input: './src/theme/global.css', inlineRem: 16});
