import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** Libraries change less often than the page, so their chunks stay cached across releases. */
const LIBRARY_CHUNKS = [
  { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
  { name: 'mantine', test: /node_modules[\\/]@mantine[\\/]/ },
];

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  build: { rolldownOptions: { output: { codeSplitting: { groups: LIBRARY_CHUNKS } } } },
});
