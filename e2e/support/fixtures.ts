import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { runSqlScript } from '../../dev/database/database-server';
import { createSampleDatabase } from '../../dev/database/sample-database';
import { AppPage } from './app-page';

/** Console output that comes from the browser or react-native-web and has no counterpart on a device. */
const BROWSER_ONLY_MESSAGES = [
  /^Failed to load resource/,
  /Reduced motion setting is enabled/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /TouchableWithoutFeedback is deprecated/,
  /could not find scrollable ref/,
];

export const test = baseTest.extend({
  stack: ({}, provide) => provide(JSON.parse(process.env.TEST_STACK)),

  /** Fails the test if the app logs an error or warning. */
  app: async ({ page, stack }, provide) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (
        isProblem &&
        !BROWSER_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))
      ) {
        messages.push(message.text());
      }
    });
    await provide(new AppPage(page, stack));
    expect(messages).toEqual([]);
  },

  /**
   * Creates a database for a test that changes data, from `script` or else as a copy of the sample.
   * Returns its `name` and `runSql`, which returns tab-separated rows.
   */
  createDatabase: ({ stack }, provide) =>
    provide(async script => {
      const server = stack.sampleConnection;
      const name = `shop_${randomUUID().slice(0, 6)}`;
      if (script === undefined) {
        await createSampleDatabase(server, name);
      } else {
        await runSqlScript(
          server,
          `CREATE DATABASE ${name}; USE ${name};\n${script}`,
        );
      }
      return { name, runSql: sql => runSqlScript(server, sql, name) };
    }),

  /** Checks that every control has a role and a label, then saves build/screenshots/<size>-<theme>/<name>.png. */
  captureScreen: ({ page }, provide, testInfo) =>
    provide(async name => {
      const directory = testInfo.project.name.replace('screenshots-', '');
      await page.screenshot({
        path: `build/screenshots/${directory}/${name}.png`,
        animations: 'disabled',
      });
      expect
        .soft(await page.evaluate(findUnlabelledControls), name)
        .toEqual([]);
    }),
});

/** Runs in the page. */
function findUnlabelledControls() {
  return [
    ...document.querySelectorAll('[tabindex="0"], button, input, textarea'),
  ]
    .filter(
      element =>
        element.offsetHeight > 0 && !element.closest('[aria-hidden="true"]'),
    )
    .filter(element => {
      const control =
        element.closest('[role="combobox"]') ??
        element.querySelector('[role="menuitem"]') ??
        element;
      const hasRole = control.matches('[role], button, input, textarea');
      return !hasRole || !(control.ariaLabel || control.textContent);
    })
    .map(element => element.outerHTML.slice(0, 200));
}

export { expect };
