import { expect, test } from './support/tables-page';

/** 120 orders whose total is their id. The 80 whose id is no multiple of 3 are paid. */
const SHOP_SCRIPT = `
  CREATE TABLE customers (id INT PRIMARY KEY AUTO_INCREMENT, name VARCHAR(40) NOT NULL UNIQUE);
  CREATE TABLE orders (id INT PRIMARY KEY AUTO_INCREMENT, customer_id INT NOT NULL,
    status ENUM('pending', 'paid') NOT NULL, total DECIMAL(10,2) NOT NULL, note TEXT,
    FOREIGN KEY (customer_id) REFERENCES customers (id) ON DELETE CASCADE);
  INSERT INTO customers SELECT seq, CONCAT('Café ', seq) FROM seq_1_to_120;
  INSERT INTO orders SELECT seq, seq, IF(seq % 3, 'paid', 'pending'), seq, 'Gift wrap' FROM seq_1_to_120;`;

test.describe('a shop', () => {
  let database;
  test.beforeEach(async ({ app, createDatabase }) => {
    database = await createDatabase(SHOP_SCRIPT);
    await app.openWorkspace('Tables', { database: database.name });
  });

  test('filters and sorts orders, 50 a page', async ({ app, tables }) => {
    await tables.showPaidOrdersByTotal();

    await expect(app.page.getByText('Rows 1–50 of 80')).toBeVisible();
    const totals = await tables.getColumnCells('total').allTextContents();
    expect(totals.slice(0, 4)).toEqual([
      '119.00',
      '118.00',
      '116.00',
      '115.00',
    ]);
    expect(
      new Set(await tables.getColumnCells('status').allTextContents()),
    ).toEqual(new Set(['paid']));

    await app.getButton('Next page').click();
    await expect(tables.getColumnCells('total').first()).toHaveText('44.00');
  });

  test('numbers the last page and the one before it', async ({
    app,
    tables,
  }) => {
    await tables.openTable('orders');

    await app.getButton('Last page').click();
    await expect(app.getText('Page 3 of 3')).toBeVisible();
    await expect(tables.getColumnCells('id').first()).toHaveText('101');

    await app.getButton('Previous page').click();
    await expect(app.getText('Page 2 of 3')).toBeVisible();
    await expect(tables.getColumnCells('id').first()).toHaveText('51');
  });

  test('inserts a customer, who appears in the grid', async ({
    app,
    tables,
  }) => {
    await tables.openTable('customers');

    await app.getButton('Add row').click();
    await tables.getField('name').fill("O'Neil’s ☕");
    await tables.saveRow();

    await expect(tables.getCell("name: O'Neil’s ☕")).toBeInViewport();
  });

  test('keeps a new row on top of the last page', async ({ app, tables }) => {
    await tables.openTable('customers');
    await app.getButton('Last page').click();
    await expect(app.getText('Page 3 of 3')).toBeVisible();

    await app.getButton('Add row').click();
    await tables.getField('name').fill('Roastery');
    await tables.saveRow();

    await expect(tables.getColumnCells('id')).toContainText(['121', '101']);
  });

  test('names every required field that a new row lacks', async ({
    app,
    tables,
  }) => {
    await tables.openTable('orders');
    await app.getButton('Add row').click();

    await app.getButton('Save').click();

    await expect(
      app.page.getByText('no default for customer_id, total.'),
    ).toBeVisible();
  });

  test('shows the member that an untouched ENUM will take', async ({
    app,
    tables,
  }) => {
    await tables.openTable('orders');

    await app.getButton('Add row').click();

    await expect(app.page.getByText("Default: 'pending'")).toBeVisible();
  });

  test('opens the customer of an order', async ({ app, tables }) => {
    await tables.openTable('orders');

    await tables.getCell('customer_id: 7').click();

    await expect(
      app.page.getByRole('heading', { name: 'customers' }),
    ).toBeVisible();
    await expect(tables.getColumnCells('name')).toHaveText(['Café 7']);
  });

  test('restores the filter, page and scroll position on Back', async ({
    app,
    tables,
  }) => {
    await tables.showPaidOrdersByTotal();
    await app.getButton('Next page').click();
    await expect(app.getText('Page 2 of 2')).toBeVisible();
    await tables.scrollGrid('vertical', 2000);
    await tables.getCell('customer_id: 1').click();
    await expect(tables.getCell('name: Café 1')).toBeVisible();

    await app.getButton('Back').click();

    await expect(app.getText('status = paid')).toBeVisible();
    await expect(app.getText('Page 2 of 2')).toBeVisible();
    await expect(tables.getCell('customer_id: 1')).toBeInViewport();
  });

  test('opens an order from its customer’s "Referenced by"', async ({
    app,
    tables,
  }) => {
    await tables.openTable('customers');
    await tables.getCell('name: Café 5').click();

    await app.getButton('orders 1 row').click();

    await expect(tables.getColumnCells('total')).toHaveText(['5.00']);
  });

  test('edits through the lookup, the picker and the NULL toggle', async ({
    app,
    tables,
  }) => {
    await tables.openTable('orders');
    await tables.editRow('id: 1');

    await app.getButton('Look up customer_id').click();
    await app.page.getByRole('searchbox').fill('cafe 99');
    await app.getButton('Café 99 id 99').click();
    await app.page.getByRole('combobox', { name: 'status' }).click();
    await app.page.getByRole('radio', { name: 'pending' }).click();
    await app.page.getByRole('checkbox', { name: 'note is NULL' }).click();
    await tables.saveRow();

    expect(
      (await database.runSql('SELECT * FROM orders WHERE id = 1')).trim(),
    ).toBe('1\t99\tpending\t1.00\tNULL');
  });

  test('keeps the input after a database error', async ({ app, tables }) => {
    await tables.openTable('customers');
    await tables.editRow('id: 1');

    await tables.getField('name').fill('Café 2');
    await app.getButton('Save').click();

    await expect(app.page.getByText("Duplicate entry 'Café 2'")).toBeVisible();
    await expect(tables.getField('name')).toHaveValue('Café 2');
  });

  test('shows someone else’s change before replacing it', async ({
    app,
    tables,
  }) => {
    await tables.openTable('orders');
    await tables.editRow('id: 1');
    await database.runSql('UPDATE orders SET total = 8 WHERE id = 1');

    await tables.getField('total').fill('9.5');
    await app.getButton('Save').click();
    await expect(app.getText('Someone else changed this row')).toBeVisible();
    await expect(app.getText('was 8.00')).toBeVisible();

    await tables.saveRow();
    await expect(tables.getCell('total: 9.50')).toBeVisible();
  });

  test('names the cascading table before deleting', async ({ app, tables }) => {
    await tables.openTable('customers');
    await tables.editRow('id: 1');

    await app.getButton('Delete row').click();
    await expect(app.getText('orders')).toBeVisible();
    await app.getButton('Delete').click();

    await expect(app.getText('1 row affected')).toBeVisible();
    await expect(tables.getColumnCells('id').first()).toHaveText('2');
  });

  test('follows a key from another database and back', async ({
    app,
    tables,
    createDatabase,
  }) => {
    const other = await createDatabase(`
      CREATE TABLE visits (id INT PRIMARY KEY, visitor_id INT, FOREIGN KEY (visitor_id) REFERENCES ${database.name}.customers (id));
      INSERT INTO visits VALUES (1, 4);`);
    await tables.openTable('customers');
    await tables.getCell('name: Café 4').click();

    await app.getButton(`${other.name}.visits 1 row`).click();
    await tables.getCell('visitor_id: 4').click();

    await expect(tables.getColumnCells('name')).toHaveText(['Café 4']);
  });
});

test('a table without a primary key is read-only', async ({ app, tables }) => {
  await app.openWorkspace('Tables');
  await tables.openTable('request_log');

  await tables.getColumnCells('path').first().click();

  await expect(app.page.getByRole('alert')).toContainText('no primary key');
  await expect(app.getButton('Close row details')).toBeVisible();
  await expect(
    app.page.getByRole('button', { name: /^(Add row|Edit|Delete)/ }),
  ).toHaveCount(0);
});
