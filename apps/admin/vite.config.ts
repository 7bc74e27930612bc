import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  base: '/admin/',
  // `npm run dev` shares its terminal with Expo.
  clearScreen: false,
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // The admin's Content-Security-Policy allows no inlined fonts.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 2500 },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: { '/admin/api': apiUrl, '/media': apiUrl },
  },
});
