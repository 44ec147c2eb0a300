import { buildWidget } from '../../test/fakes/build-dashboard';
import { FakeKeyValueStorage } from '../../test/fakes/fake-key-value-storage';
import recordV1 from '../../test/fixtures/records/dashboards-v1.json';
import { removeConnectionRecords } from '../storage/local-records';
import {
  buildDashboardsKey,
  loadDashboards,
  saveChange,
} from './dashboard-repository';

const SCOPE = { connectionId: 'harbor', database: 'shop' };
let storage;

function changeDashboard(type, fields) {
  return saveChange(storage, SCOPE, { type, dashboardId: 'sales', ...fields });
}

async function listTitles() {
  const [dashboard] = await loadDashboards(storage, SCOPE);
  return dashboard.widgets.map(widget => widget.title).join('');
}

beforeEach(async () => {
  storage = new FakeKeyValueStorage();
  await changeDashboard('createDashboard', {
    name: 'Sales',
    widgets: [...'ABC'].map(title => buildWidget(title)),
  });
});

it('opens a version 1 record', async () => {
  await storage.setItem(
    'connection/harbor/database/shop/dashboards',
    JSON.stringify(recordV1),
  );

  expect(await loadDashboards(storage, SCOPE)).toEqual(recordV1.data);
});

it('keeps an edited widget in its position', async () => {
  await changeDashboard('saveWidget', {
    widget: { ...buildWidget('B'), title: 'X' },
  });

  expect(await listTitles()).toBe('AXC');
});

it.each([
  ['A', 2, 'BCA'],
  ['C', 0, 'CAB'],
  ['A', 1, 'BAC'],
])('moves widget %s to index %d', async (widgetId, toIndex, expected) => {
  await changeDashboard('moveWidget', { widgetId, toIndex });

  expect(await listTitles()).toBe(expected);
});

it('applies every one of several concurrent changes', async () => {
  await Promise.all([
    changeDashboard('saveWidget', { widget: buildWidget('D') }),
    changeDashboard('deleteWidget', { widgetId: 'A' }),
    changeDashboard('saveWidget', { widget: buildWidget('E') }),
  ]);

  expect(await listTitles()).toBe('BCDE');
});

it('saves the next change after a failed write', async () => {
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('Disk is full'));

  await expect(
    changeDashboard('deleteWidget', { widgetId: 'A' }),
  ).rejects.toThrow('Disk is full');
  await changeDashboard('deleteWidget', { widgetId: 'B' });

  expect(await listTitles()).toBe('AC');
});

it('rejects a widget for a deleted dashboard', async () => {
  await changeDashboard('deleteDashboard');

  await expect(
    changeDashboard('saveWidget', { widget: buildWidget('D') }),
  ).rejects.toThrow('dashboardId=sales');
});

it.each([
  ['{"version":1,', 'corruptRecord'],
  ['{"version":2,"data":{}}', 'newerRecord'],
])('does not overwrite the unreadable record %s', async (text, code) => {
  const key = buildDashboardsKey(SCOPE);
  await storage.setItem(key, text);

  await expect(
    changeDashboard('createDashboard', { name: 'New', widgets: [] }),
  ).rejects.toMatchObject({ code });
  expect(await storage.getItem(key)).toBe(text);
});

it('keeps each database’s dashboards separate', async () => {
  expect(
    await loadDashboards(storage, { ...SCOPE, database: 'staging' }),
  ).toEqual([]);
});

it('loses its dashboards with the connection', async () => {
  await removeConnectionRecords(storage, SCOPE.connectionId);

  expect(await storage.listKeys()).toEqual([]);
});
