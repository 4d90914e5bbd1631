const { createMetroConfig } = require('./metro.base');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY ?? '';

const config = createMetroConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Gradle, Xcode, EAS and `expo export` all bundle through this hook, after loading the .env files.
config.transformer.getTransformOptions = async (entryFiles, options) => {
  const isPhone = options.platform === 'ios' || options.platform === 'android';
  const isValidUrl = /^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl);
  if (isPhone && !isValidUrl) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL, but is "${apiUrl}". Set it in .env.production.`,
    );
  }
  return getTransformOptions(entryFiles, options);
};

// Babel inlines these values, but Metro's cache key does not include them.
config.cacheVersion += apiUrl + apiKey;

module.exports = config;
