import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const TABLET_INSETS = { top: 24, bottom: 20 };

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  projects: [
    { name: 'phone', use: { ...PHONE, deviceScaleFactor: 2 } },
    {
      name: 'tablet',
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: TABLET_INSETS },
    },
    {
      name: 'desktop',
      use: { viewport: { width: 1366, height: 1024 }, safeAreaInsets: TABLET_INSETS },
    },
    {
      name: 'small-phone',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
    },
    {
      name: 'landscape',
      use: {
        viewport: { width: 844, height: 390 },
        safeAreaInsets: { left: 47, right: 47, bottom: 21 },
      },
    },
    { name: 'large-text', use: { ...PHONE, fontScale: 2 } },
  ],
});
