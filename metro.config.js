const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {existsSync} = require('node:fs');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const {parseAppConfig, MISSING_FIREBASE_SETTINGS_MESSAGE} = tsx.require(
  './src/config/parseAppConfig.ts',
  __filename,
);

// Metro's workers inherit these variables, and Babel inlines them.
const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}
const appConfig = parseAppConfig(process.env);
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Cached transforms hold inlined settings, so the settings are part of the cache key.
  cacheVersion: JSON.stringify(appConfig),
  resolver: {
    // Some Firebase packages import @firebase/component and others require it, which would put
    // both of its builds into the bundle.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === '@firebase/component' ? {...context, isESMImport: false} : context,
        moduleName,
        platform,
      ),
  },
  transformer: {
    // Metro calls this before it builds each bundle.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && appConfig.firebase === null) {
        throw new Error(MISSING_FIREBASE_SETTINGS_MESSAGE);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
