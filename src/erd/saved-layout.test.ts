import { FakeKeyValueStorage } from '../../test/fakes/fake-key-value-storage';
import layoutV1 from '../../test/fixtures/records/erd-layout-v1.json';
import { EMPTY_LAYOUT, loadLayout, saveLayout } from './saved-layout';

const SCOPE = { connectionId: 'first', database: 'shop' };
const LAYOUT = {
  positions: new Map([
    ['customers', { x: -40, y: 12 }],
    ['`auth`.`users`', { x: 296, y: 0 }],
  ]),
  hasMovedBoxes: true,
};

it('opens a version 1 record', async () => {
  const storage = new FakeKeyValueStorage();
  await storage.setItem(
    'connection/first/database/shop/erd-layout',
    JSON.stringify(layoutV1),
  );

  expect(await loadLayout(storage, SCOPE)).toEqual(LAYOUT);
});

it('keeps a layout for each database', async () => {
  const storage = new FakeKeyValueStorage();

  await saveLayout(storage, SCOPE, LAYOUT);

  expect(await loadLayout(storage, SCOPE)).toEqual(LAYOUT);
  expect(await loadLayout(storage, { ...SCOPE, database: 'blog' })).toEqual(
    EMPTY_LAYOUT,
  );
});
