import path from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const { API_PORT = '8000', PREVIEW_PORT = '5173', DEV_STATE_DIRECTORY } = process.env;
const STATE_DIRECTORY = DEV_STATE_DIRECTORY ?? path.resolve(import.meta.dirname, '../../../../.dev');

// React Native libraries ship `.web.*` variants, and JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  cacheDir: path.join(STATE_DIRECTORY, 'node_modules/.vite'),
  clearScreen: false,
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'import.meta.env.API_URL': JSON.stringify(`http://127.0.0.1:${API_PORT}`),
  },
  logLevel: 'warn',
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  plugins: [
    react(),
    babel({
      presets: [
        {
          preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
          rolldown: { filter: { code: /worklet|react-native-(reanimated|gesture-handler)/ } },
        },
      ],
    }),
  ],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  server: { host: '127.0.0.1', port: Number(PREVIEW_PORT), strictPort: true },
});
