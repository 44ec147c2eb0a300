import { readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import type { AppPage } from './app-page';
import { expect, test as appTest } from './fixtures';

export const EDGE_CASE_SCRIPT = readFileSync(
  path.join(__dirname, '../../test/fixtures/edge-case-tables.sql'),
  'utf8',
);

export const WIDE_TABLE_SCRIPT = `
  CREATE TABLE survey_answers (id INT PRIMARY KEY, ${range(1, 200).map(
    index => `answer_${index} INT DEFAULT ${index}`,
  )});
  INSERT INTO survey_answers (id) VALUES (1), (2);`;

export const SLOW_VIEW_SCRIPT =
  'CREATE VIEW slow_report AS SELECT SLEEP(50) AS delay;';

class TablesPage {
  constructor(private readonly app: AppPage) {}

  get grid() {
    return this.app.page.getByRole('table', { name: 'Rows' });
  }

  getField(name) {
    return this.app.page.getByRole('textbox', { name, exact: true });
  }

  /** `label` is "column: value". */
  getCell(label) {
    return this.grid.getByLabel(label, { exact: true }).first();
  }

  /** The column's mounted cells, from the top. */
  getColumnCells(columnName) {
    return this.grid.locator(`[aria-label^="${columnName}: "]`);
  }

  /** Opens a table from the sidebar, or on a phone from the list screen. */
  async openTable(name) {
    const search = this.app.page.getByRole('searchbox', {
      name: 'Search tables',
    });
    await expect(async () => {
      if (await search.isHidden()) {
        await this.app.getButton('Back').click({ timeout: 1000 });
      }
      await expect(search).toBeVisible({ timeout: 1000 });
    }).toPass();
    await search.fill(name);
    await this.app.page
      .getByRole('button')
      .filter({ has: this.app.page.getByText(name, { exact: true }) })
      .first()
      .click();
    await expect(
      this.app.page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
    if (await search.isVisible()) {
      await search.clear();
      await search.blur();
    }
  }

  async searchRows(text) {
    await this.app.page
      .getByRole('searchbox', { name: 'Search rows' })
      .fill(text);
  }

  async showPaidOrdersByTotal() {
    await this.openTable('orders');
    await this.app.getButton('Filter').click();
    await this.app.selectOption('Column', 'status');
    await this.app.selectOption('Value', 'paid');
    await this.app.getButton('Apply').click();
    await this.app.getButton('Sort by total').click();
    await this.app.getButton('Sort by total').click();
    await this.waitForRows();
  }

  async waitForRows() {
    await expect(this.app.getButton('Share page as CSV')).toBeEnabled();
  }

  async editRow(cellLabel) {
    await this.getCell(cellLabel).click();
    await this.app.getButton('Edit').click();
  }

  async saveRow() {
    await this.app.getButton('Save').click();
    await expect(this.app.getText('1 row affected')).toBeVisible();
  }

  /** `axis` is "vertical" or "horizontal". */
  async scrollGrid(axis, offset) {
    await this.grid
      .getByTestId(`grid-${axis}-scroll`)
      .evaluate((element, value) => {
        element.scrollTop = value;
        element.scrollLeft = value;
      }, offset);
  }
}

export const test = appTest.extend({
  tables: ({ app }, provide) => provide(new TablesPage(app)),
});

export { expect };
