import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

/** Libraries ship their browser implementations in `.web` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const define = {global: 'globalThis', __DEV__: 'true'};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: process.env.WRISTPOINT_VITE_CACHE,
  plugins: [react()],
  define,
  resolve: {
    // The renderer is the only alias. Stand-ins are passed in by the entry point.
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes: {'.js': 'jsx'},
      transform: {define},
      // The widget library imports Android-only names from react-native.
      shimMissingExports: true,
      // The chart library draws its gradients with CSS in a browser.
      external: ['react-native-linear-gradient'],
    },
  },
  server: {host: '127.0.0.1', port: 5173, strictPort: true},
});
