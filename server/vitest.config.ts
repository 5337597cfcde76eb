import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    dedupe: ['zod'],
    // The app's aliases, for tests that load the in-memory server or the app's sync engine.
    alias: {
      '@core': fileURLToPath(new URL('../core', import.meta.url)),
      '@': fileURLToPath(new URL('../src', import.meta.url)),
    },
  },
  test: {
    include: ['tests/**/*.test.ts'],
    // Each file has its own database and mocks no module, so files can share loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 20 } },
  },
});
