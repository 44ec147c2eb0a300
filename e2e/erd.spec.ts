import {
  buildEdgeCaseScript,
  buildLargeScript,
  expect,
  LINKED_TABLES_SCRIPT,
  test as erdTest,
} from './support/erd-page';

const DRAG_DISTANCE = { x: 60, y: 140 };

const test = erdTest.extend({
  /** A database of two linked tables, with its diagram open. */
  library: async ({ erd, createDatabase }, provide) => {
    const database = await createDatabase(LINKED_TABLES_SCRIPT);
    await erd.openDiagram({ database: database.name });
    await provide(database);
  },
});

test.describe('two linked tables', () => {
  test.beforeEach(({ library }) => library);

  test('acceptance 12: a line joins two boxes at their key columns', async ({
    app,
    erd,
  }) => {
    const [authors, books] = [erd.getBox('authors'), erd.getBox('books')];
    const { x, width } = await authors.boundingBox();
    const parentRow = await erd.getCenter(authors.getByText('id'));
    const childRow = await erd.getCenter(books.getByText('author_id'));

    await expect(erd.boxes).toHaveCount(2);
    await expect(app.getText('2 tables · 1 relationship')).toBeVisible();
    expect(await erd.isOnLine({ x: x + width + 2, y: parentRow.y })).toBe(true);
    expect(
      await erd.isOnLine({
        x: (await books.boundingBox()).x - 2,
        y: childRow.y,
      }),
    ).toBe(true);
  });

  test('acceptance 12: a dragged box keeps its position after a relaunch', async ({
    erd,
  }) => {
    const { x, y } = await erd.getPosition('books');

    await erd.dragBox('books', DRAG_DISTANCE);
    await erd.relaunchApp();

    expect(await erd.getPosition('books')).toEqual({ x: x + 60, y: y + 140 });
  });

  test('the line follows a box before it is dropped', async ({ erd }) => {
    const books = erd.getBox('books');
    const { x } = await books.boundingBox();
    const childRow = await erd.getCenter(books.getByText('author_id'));

    await erd.startDrag(childRow, DRAG_DISTANCE);

    await expect
      .poll(() => erd.isOnLine({ x: x + 58, y: childRow.y + 140 }))
      .toBe(true);
  });

  test('a box dropped on another settles beside it', async ({ erd }) => {
    const authors = await erd.getPosition('authors');

    await erd.dragBox('books', { x: -120, y: 0 });

    expect((await erd.getPosition('books')).x).toBe(authors.x + 236);
  });

  test('dragging the background pans and moves no box', async ({ erd }) => {
    const position = await erd.getPosition('books');
    const { y } = await erd.getCenter(erd.getBox('books'));

    await erd.startDrag({ x: 400, y: 150 }, DRAG_DISTANCE);

    await expect
      .poll(async () => (await erd.getCenter(erd.getBox('books'))).y)
      .toBeGreaterThan(y + 100);
    expect(await erd.getPosition('books')).toEqual(position);
  });

  test('a pinch that starts on a box zooms and does not move it', async ({
    erd,
  }) => {
    const position = await erd.getPosition('books');

    await erd.pinchAt(await erd.getCenter(erd.getBox('books')), 40, 400);

    await expect(erd.zoomButton).toHaveText('200%');
    expect(await erd.getPosition('books')).toEqual(position);
  });

  test('tapping a box opens the table', async ({ erd, page }) => {
    await erd.getBox('books').click();

    await expect(page.getByRole('heading', { name: 'books' })).toBeVisible();
  });

  test('a long press selects a box, which buttons then move', async ({
    app,
    erd,
    page,
  }) => {
    const { x, y } = await erd.getPosition('books');
    await erd.getBox('books').hover();
    await page.mouse.down();
    await app.getButton('Move').waitFor();
    await page.mouse.up();

    await app.getButton('Move').click();
    await app.getButton('Move down').click();

    await expect.poll(() => erd.getPosition('books')).toEqual({ x, y: y + 40 });
  });

  test('Refresh adds a new table and moves no other', async ({
    app,
    erd,
    library,
  }) => {
    await erd.dragBox('books', DRAG_DISTANCE);
    const getPositions = () =>
      Promise.all(['authors', 'books'].map(name => erd.getPosition(name)));
    const positions = await getPositions();
    await library.runSql(
      'CREATE TABLE awards (author_id INT, FOREIGN KEY (author_id) REFERENCES authors (id));',
    );

    await app.getButton('Refresh diagram').click();

    await expect(erd.getBox('awards')).toBeVisible();
    expect(await getPositions()).toEqual(positions);
  });

  test('Refresh removes a dropped table', async ({ app, erd, library }) => {
    await library.runSql('DROP TABLE books;');

    await app.getButton('Refresh diagram').click();

    await expect(erd.boxes).toHaveCount(1);
  });

  test('Arrange restores the layout after a confirmation', async ({
    app,
    erd,
  }) => {
    const position = await erd.getPosition('books');
    await erd.dragBox('books', DRAG_DISTANCE);

    await app.getButton('Arrange').click();
    await app.getButton('Arrange tables').click();

    await expect.poll(() => erd.getPosition('books')).toEqual(position);
  });

  test('cancelling Arrange keeps a dragged position', async ({ app, erd }) => {
    await erd.dragBox('books', DRAG_DISTANCE);
    const position = await erd.getPosition('books');

    await app.getButton('Arrange').click();
    await app.getButton('Cancel').click();

    expect(await erd.getPosition('books')).toEqual(position);
  });

  test('rotating the tablet keeps both boxes in view', async ({
    erd,
    page,
  }) => {
    await page.setViewportSize({ width: 834, height: 1194 });

    await expect(erd.getBox('books')).toBeInViewport({ ratio: 1 });
    await expect(erd.getBox('authors')).toBeInViewport({ ratio: 1 });
  });

  test('Fit brings every box into view', async ({ app, erd, page }) => {
    await erd.startDrag({ x: 1150, y: 150 }, { x: -700, y: 0 });
    await page.mouse.up();
    await expect(erd.getBox('authors')).not.toBeInViewport();

    await app.getButton('Fit').click();

    await expect(erd.getBox('authors')).toBeInViewport({ ratio: 1 });
    await expect(erd.getBox('books')).toBeInViewport({ ratio: 1 });
  });
});

test('draws from the cache after an offline relaunch', async ({
  app,
  erd,
  page,
}) => {
  await erd.openDiagram();
  await page.reload();
  await app.setOnline(false);

  await page.getByRole('button', { name: 'Open Harbor Coffee' }).click();
  await app.openTab('ERD');

  await expect(page.getByRole('alert')).toContainText('No network');
  await expect(erd.boxes).toHaveCount(9);
});

test('Return in Find selects the closest match', async ({ erd }) => {
  await erd.openDiagram();

  await erd.searchField.fill(' ORDER');
  await erd.searchField.press('Enter');

  await expect(erd.getBox('orders')).toHaveAttribute('aria-selected', 'true');
});

test('a phone opens on every name, and Find shows a table’s columns', async ({
  erd,
  page,
}) => {
  await page.setViewportSize({ width: 393, height: 852 });
  await erd.openDiagram();
  await expect(erd.boxes).toHaveCount(9);
  await expect(erd.getBox('payments')).toHaveText('payments');

  await erd.findTable('payments');

  await expect(erd.getBox('payments')).toContainText('order_id');
});

test.describe('every kind of key', () => {
  test.beforeEach(async ({ erd, createDatabase }) => {
    const library = await createDatabase(
      `${LINKED_TABLES_SCRIPT} INSERT authors VALUES (1, 'Austen'); INSERT books VALUES (1, 'Emma', 1);`,
    );
    const database = await createDatabase(buildEdgeCaseScript(library.name));
    await erd.openDiagram({ database: database.name });
  });

  test('counts a composite key once', async ({ app }) => {
    await expect(app.getText('6 tables · 8 relationships')).toBeVisible();
  });

  test('shortens a table of 200 columns to its keys and first columns', async ({
    erd,
  }) => {
    await erd.findTable('surveys');

    await expect(erd.getBox('surveys')).toContainText(
      /staff_id.*185 more columns/,
    );
  });

  test('opens a table of another database', async ({ app, erd }) => {
    await erd.getBox('shop_\\w+\\.books').click();

    await expect(app.getText('Emma')).toBeVisible();
  });
});

test('with 500 tables, mounts only the boxes near the view', async ({
  app,
  erd,
  page,
  createDatabase,
}) => {
  const database = await createDatabase(buildLargeScript(500));
  await erd.openDiagram({ database: database.name });

  await erd.findTable('part_499');
  expect(await erd.boxes.count()).toBeLessThan(60);

  await erd.zoomThrough('Zoom out', [80, 60, 40]);
  await expect(erd.canvas).not.toContainText('parent_id');

  await app.getButton('Fit').click();
  await expect(erd.boxes).toHaveCount(1);
  expect(await page.getByTestId('erd-surface').boundingBox()).toEqual(
    await erd.canvas.boundingBox(),
  );

  await erd.canvas.click();
  await expect(erd.zoomButton).toHaveText('40%');
});
