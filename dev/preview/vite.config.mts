import {resolve} from 'node:path';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {API_PATH} from './apiProxy.mts';
import {createAirplaneModePlugin} from './plugins/airplaneModePlugin.mts';
import {createWorkletsPlugin} from './plugins/workletsPlugin.mts';

const {API_PORT = '8000', PREVIEW_PORT = '5173'} = process.env;
const root = import.meta.dirname;

// Libraries ship their browser builds as `.web.*` files. The app has none.
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const serverOptions = {
  host: '127.0.0.1',
  port: Number(PREVIEW_PORT),
  strictPort: true,
  proxy: {
    [`${API_PATH}/`]: {
      target: `http://127.0.0.1:${API_PORT}`,
      rewrite: (path: string) => path.slice(API_PATH.length),
      ws: true,
    },
  },
};

// The port in the directory names lets several previews run from one checkout.
export default defineConfig(({mode}) => ({
  root,
  cacheDir: resolve(root, `../../node_modules/.vite/${PREVIEW_PORT}`),
  clearScreen: false,
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  plugins: [createWorkletsPlugin(), react(), createAirplaneModePlugin()],
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      plugins: [createWorkletsPlugin()],
      resolve: {extensions},
    },
  },
  build: {
    outDir: resolve(root, `../../build/preview-${PREVIEW_PORT}`),
    emptyOutDir: true,
    // Older targets transpile light-dark(), which then ignores an inline color-scheme.
    cssTarget: 'chrome123',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {
      input: [resolve(root, 'index.html'), resolve(root, 'app.html')],
      moduleTypes: {'.js': 'jsx'},
    },
  },
  server: serverOptions,
  preview: serverOptions,
}));
