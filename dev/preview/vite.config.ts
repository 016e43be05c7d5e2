import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig } from 'vite';
import { createApiProxy } from './createApiProxy.ts';
import { createPrintPlugin } from './createPrintPlugin.ts';

// React Native libraries publish JSX in .js files, import names that only the phone has, and keep web code in .web.* files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const libraryOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), createPrintPlugin()],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { ...libraryOptions, resolve: { extensions } },
  },
  build: {
    outDir: '../../.output/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5_000,
    reportCompressedSize: false,
    rolldownOptions: {
      ...libraryOptions,
      input: ['index.html', 'app.html'].map((page) =>
        resolve(import.meta.dirname, page),
      ),
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: createApiProxy(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
  },
}));
