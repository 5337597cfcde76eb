import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  getDatabaseUrl,
  PREVIEW_URL,
  usesRunningServers,
} from './environment';

/** Without a GPU, only WebGL should go through the emulated one. */
const SOFTWARE_RENDERING_FLAGS = [
  '--enable-unsafe-swiftshader',
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
];

const servers = [
  {
    command: 'npx tsx dev/index.ts',
    cwd: '../server',
    env: { PORT: API_PORT, DATABASE_URL: getDatabaseUrl('kerfbench_e2e') },
    url: `${API_URL}/health`,
    timeout: 120_000,
  },
  {
    command: `npx expo export --platform web && npx serve dist --no-clipboard --no-request-logging --listen tcp://${new URL(PREVIEW_URL).host}`,
    cwd: '../dev',
    env: { PORT: API_PORT, EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
    url: PREVIEW_URL,
    timeout: 600_000,
  },
];

export const baseConfig = defineConfig({
  outputDir: '../test-results',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  webServer: usesRunningServers ? [] : servers,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: SOFTWARE_RENDERING_FLAGS },
  },
});
