const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

function checkReleaseApiUrl() {
  if (!/^https:\/\/[^\s?#]+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      'A release bundle needs EXPO_PUBLIC_API_URL to be an HTTPS base URL such as ' +
        `https://api.example.com, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}. ` +
        'Set it in the environment or in .env.production.local.',
    );
  }
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/](\.|dev[\\/]).*/];

// A release inlines the URL into a cached module, and Expo ignores --reset-cache when CI is set.
config.cacheVersion = apiUrl;

// Metro calls this for every bundle, whether Gradle, Xcode or `npm run bundle` started it.
const {getTransformOptions} = config.transformer;
config.transformer.getTransformOptions = (entryPoints, options, getDependenciesOf) => {
  if (!options.dev) {
    checkReleaseApiUrl();
  }
  return getTransformOptions(entryPoints, options, getDependenciesOf);
};

// NativeWind's rem is 14 on the phone by default; Tailwind's scale assumes 16.
module.exports = withNativeWind(config, {input: './src/theme/global.css', inlineRem: 16});
