import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/editor/',
  plugins: [react()],
  // One bundle: a lazily loaded chunk would fail after a deployment, while a form holds unsaved text.
  build: { chunkSizeWarningLimit: 1500 },
});
