import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  logLevel: 'warn',
  build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
});
