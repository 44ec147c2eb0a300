import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  loadDashboards,
  saveChange,
} from '../../../src/dashboards/dashboard-repository';
import { buildConnection } from '../../fakes/build-connection';
import { buildResult } from '../../fakes/fake-db-driver';
import { createFakeServices } from '../../fakes/fake-services';
import { pressButton, renderWorkspace } from '../../render-app';

const connection = buildConnection();
export const SCOPE = {
  connectionId: connection.id,
  database: connection.database,
};

/** Stores `dashboards`, answers each SQL fragment in `responses`, and opens the Dashboards tab. */
export async function renderDashboards(
  dashboards,
  { responses = {}, services = createFakeServices(), size } = {},
) {
  for (const { id, name, widgets } of dashboards) {
    await saveChange(services.keyValueStorage, SCOPE, {
      type: 'createDashboard',
      dashboardId: id,
      name,
      widgets,
    });
  }
  for (const [fragment, response] of Object.entries(responses)) {
    services.dbDriver.onQuery(fragment, response);
  }
  return renderWorkspace('Dashboards', { services, connection, size });
}

export function buildCount(text) {
  return buildResult({ count: 'number' }, [[text]]);
}

export function createPendingResponse() {
  return new Promise(() => {});
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses Save, waits for the sheet to close and returns the stored widgets of the first dashboard. */
export async function saveWidget(services) {
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryByLabelText('SQL')).not.toBeOnTheScreen(),
  );
  const [dashboard] = await loadDashboards(services.keyValueStorage, SCOPE);
  return dashboard.widgets;
}
