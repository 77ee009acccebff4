import path from 'node:path';

import react from '@vitejs/plugin-react';
import {defineConfig, type Rolldown} from 'vite';

const PAGES = ['index.html', 'phone.html'];

/** Libraries ship their browser implementations in `.web` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const define = {global: 'globalThis', __DEV__: 'true'};

const libraryOptions = {
  moduleTypes: {'.js': 'jsx'},
  // The widget library imports Android-only names from react-native.
  shimMissingExports: true,
  // The chart library draws its gradients with CSS in a browser.
  external: ['react-native-linear-gradient'],
} satisfies Rolldown.InputOptions;

export default defineConfig({
  root: import.meta.dirname,
  appType: 'mpa',
  logLevel: 'error',
  plugins: [react()],
  define,
  resolve: {
    // The renderer is the only alias. Stand-ins are passed in by the entry point.
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      ...libraryOptions,
      resolve: {extensions},
      transform: {define},
    },
  },
  build: {
    minify: false,
    rolldownOptions: {
      ...libraryOptions,
      input: PAGES.map(page => path.join(import.meta.dirname, page)),
    },
  },
});
