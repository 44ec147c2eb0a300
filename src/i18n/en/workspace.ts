export const workspace = {
  tabs: { Tables: 'Tables', Ask: 'Ask', Dashboards: 'Dashboards', Erd: 'ERD' },
  status: {
    idle: 'Disconnected',
    connecting: 'Connecting…',
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
    disconnected: 'Disconnected',
    failed: 'Not connected',
  },
  ssh: 'SSH',
  readOnly: 'Read-only',
  disconnect: 'Disconnect',
  reconnect: 'Reconnect',
  offline: 'You can still read what’s saved on this device.',
  accountWithCredits: 'Account, {{credits}}',
  databases: {
    switch: 'Switch database',
    title: 'Choose a database',
    switchOn: '{{name}}, switch database',
    notConnected: 'Databases are listed once you’re connected.',
    more: 'Search to find the other {{hiddenCount, number}}.',
    explanation:
      'This connection has no default database. You can switch at any time.',
    search: 'Search databases',
    emptyTitle: 'No databases',
    emptyMessage:
      'This user can’t see any database. Ask your administrator for access.',
  },
} as const;
