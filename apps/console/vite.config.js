import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  resolve: { tsconfigPaths: true },
  build: { reportCompressedSize: false, chunkSizeWarningLimit: 800 },
});
