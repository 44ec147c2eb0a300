import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';

const VIEWPORTS = {
  phone: { width: 393, height: 852 },
  portrait: { width: 834, height: 1194 },
  landscape: { width: 1194, height: 834 },
};

const screenshotProjects = Object.entries(VIEWPORTS).flatMap(
  ([size, viewport]) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `screenshots-${size}-${colorScheme}`,
      testMatch: '*.screens.ts',
      use: { viewport, colorScheme },
    })),
);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/start-test-stack.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Berlin',
  },
  projects: [
    {
      name: 'flows',
      testMatch: '*.spec.ts',
      use: { viewport: VIEWPORTS.landscape },
    },
    ...screenshotProjects,
  ],
});
