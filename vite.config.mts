import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';
import {serveReferenceData} from './scripts/browser/serveReferenceData';

const PREVIEW_ROOT = path.join(import.meta.dirname, 'dev', 'preview');

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
const GLOBALS = {__DEV__: 'false', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined'};

const SCRIPT_PATTERN = /\.(m?js|tsx?)$/;
const WORKLET_PATTERN = /'worklet'|from 'react-native-reanimated'/;

/** Reanimated needs its Babel transform on the web as well. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: {id: SCRIPT_PATTERN, code: WORKLET_PATTERN},
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig({
  root: PREVIEW_ROOT,
  cacheDir: path.join(import.meta.dirname, 'node_modules', '.vite'),
  plugins: [transformWorklets(), react(), serveReferenceData()],
  define: GLOBALS,
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: WEB_FIRST_EXTENSIONS,
    // Firebase Auth has `getReactNativePersistence` only in its React Native build, which is
    // CommonJS, so the other Firebase packages must be CommonJS too.
    conditions: ['react-native', 'browser', 'require'],
    // With the default fields, moment's Japanese locale registers on a second copy of moment.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [transformWorklets()],
      moduleTypes: {'.js': 'jsx'},
      resolve: {extensions: WEB_FIRST_EXTENSIONS},
      transform: {define: GLOBALS},
    },
  },
  build: {
    minify: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page => path.join(PREVIEW_ROOT, page)),
      moduleTypes: {'.js': 'jsx'},
    },
  },
  server: {host: '127.0.0.1', port: 5173, strictPort: true},
});
