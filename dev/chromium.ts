import type { LaunchOptions } from '@playwright/test';
import { findExecutable } from './system';

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      findExecutable(
        ['chromium', 'chromium-browser', 'google-chrome'],
        'Chromium',
      ),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
