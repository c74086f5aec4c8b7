const {readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

/** Inlines the variables that .env.example lists. metro.config.js loads and validates them. */
function getInlineSettingsPlugin() {
  const example = parseEnv(readFileSync(path.join(__dirname, '.env.example'), 'utf8'));
  return ['transform-inline-environment-variables', {include: Object.keys(example)}];
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ...(api.caller(caller => caller?.name === 'metro') ? [getInlineSettingsPlugin()] : []),
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
});
