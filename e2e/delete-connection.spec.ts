import { randomUUID } from 'node:crypto';
import { mergeTests } from '@playwright/test';
import { startSignedIn } from './support/account';
import { test as askTest, QUESTIONS } from './support/ask-page';
import { test as erdTest, expect } from './support/erd-page';

const DELETED = { id: randomUUID(), name: 'Staging' };
const KEPT = { id: randomUUID(), name: 'Production' };

const test = mergeTests(askTest, erdTest).extend({
  /** Gives both connections every kind of local record, deletes one, and returns the positions of the `orders` box. */
  positions: async ({ app, ask, erd }, provide) => {
    await startSignedIn(app, { isAiAllowed: true });
    await app.launch([DELETED, KEPT]);
    await createRecords({ app, ask, erd }, DELETED.name);
    const positions = await createRecords({ app, ask, erd }, KEPT.name);

    await app.getButton(`Actions for ${DELETED.name}`).click();
    await app.getButton('Delete').click();
    await app.getButton('Delete connection').click();
    await expect(app.getButton(`Actions for ${DELETED.name}`)).toBeHidden();
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await provide(positions);
  },
});

async function createRecords({ app, ask, erd }, connectionName) {
  await app.openConnection(connectionName);
  await ask.askQuestion(QUESTIONS.topCustomers);
  await ask.pressRun();
  await app.getButton('Save as chart').click();
  await app.getButton('Save').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();

  await app.openTab('ERD');
  const arranged = await erd.getPosition('orders');
  await erd.dragBox('orders', { x: 30, y: 0 });
  const dragged = await erd.getPosition('orders');
  expect(dragged).not.toEqual(arranged);
  await app.getButton('Disconnect').click();
  return { arranged, dragged };
}

/** Without a network, the screens show only what the device has stored. */
async function openOffline(app, connectionName) {
  const openButton = app.page.getByRole('button', {
    name: `Open ${connectionName}`,
  });
  await openButton.waitFor();
  await app.setOnline(false);
  await openButton.click();
  await app.openTab('Ask');
}

test('deleting a connection removes its history, dashboards, widgets, cache and layout', async ({
  app,
  erd,
  page,
  positions,
}) => {
  const storedText = JSON.stringify(await page.context().storageState());
  const tombstoneKey = `deleted-connection.${DELETED.id}`;
  expect(storedText.replace(tombstoneKey, '')).not.toContain(DELETED.id);

  // A connection with the same id would show any record that was left behind.
  await page.evaluate(() => localStorage.removeItem('preview:initialized'));
  await app.launch([DELETED]);
  await openOffline(app, DELETED.name);

  await expect(
    app.getText(/^Your questions and SQL appear here/),
  ).toBeVisible();
  await app.openTab('Dashboards');
  await expect(app.getText('Build your first dashboard')).toBeVisible();
  await app.openTab('ERD');
  await expect(app.getText('Waiting for the connection')).toBeVisible();
  await app.setOnline(true);
  expect(await erd.getPosition('orders')).toEqual(positions.arranged);
});

test('deleting a connection keeps the records of another', async ({
  app,
  erd,
  page,
  positions,
}) => {
  await page.reload();
  await openOffline(app, KEPT.name);

  await app.getButton(QUESTIONS.topCustomers).first().click();
  await expect(app.getButton('Copy SQL')).toBeVisible();
  await app.openTab('Dashboards');
  await expect(
    page.getByRole('region', { name: QUESTIONS.topCustomers }),
  ).toBeVisible();
  await app.openTab('ERD');
  expect(await erd.getPosition('orders')).toEqual(positions.dragged);
});
