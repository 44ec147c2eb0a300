import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Stack } from '../../dev/stack';

/** Steps that the flows of several areas share. */
export class AppPage {
  private isOnline = true;

  constructor(readonly page: Page, readonly stack: Stack) {}

  /** Opens the app with one saved connection per entry, each overriding fields of the sample connection. */
  async launch(overrides = [{}]) {
    const connections = overrides.map(fields => ({
      ...this.stack.sampleConnection,
      id: randomUUID(),
      ...fields,
    }));
    await this.page.route('**/initial-connections.json', route =>
      route.fulfill({ json: connections }),
    );
    await this.page.route('**/api/**', route =>
      this.isOnline ? route.fallback() : route.abort('internetdisconnected'),
    );
    await this.page.goto(this.stack.previewUrl);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens beneath the current one stay mounted, so this matches visible text only. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async openConnection(name = 'Harbor Coffee') {
    await this.page.getByRole('button', { name: `Open ${name}` }).click();
    await expect(this.getButton('Disconnect')).toBeVisible();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Launches the app, connects and opens a tab. `fields` override the sample connection. */
  async openWorkspace(tabName, fields = {}) {
    await this.launch([fields]);
    await this.openConnection(fields.name);
    await this.openTab(tabName);
  }

  async selectOption(label, optionLabel) {
    await this.page.getByRole('combobox', { name: label, exact: true }).click();
    await this.page
      .getByRole('menuitem', { name: optionLabel, exact: true })
      .click();
  }

  /** Playwright's own offline mode would also cut the bridge, which stands in for native code. */
  async setOnline(isOnline) {
    this.isOnline = isOnline;
    await this.page.evaluate(value => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      window.dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, isOnline);
  }
}
