import { defineConfig } from 'vite';

// The `.web.*` entries select the libraries' own browser files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const define = { __DEV__: 'true', global: 'globalThis' };

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define,
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, transform: { define } },
  },
  server: {
    port: Number(process.env.PREVIEW_PORT || 5173),
    strictPort: true,
    // The API sends no CORS headers, because phones need none.
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT || 3000}`,
        rewrite: path => path.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
});
