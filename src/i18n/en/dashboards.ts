export const dashboards = {
  newDashboard: 'New dashboard',
  addWidget: 'Add widget',
  widgetCount_one: '{{count}} widget',
  widgetCount_other: '{{count}} widgets',
  updatedJustNow: 'Updated just now',
  updatedAgo: 'Updated {{duration}} ago',
  saveFailed: {
    title: 'Couldn’t save',
    message:
      'Nothing was changed. Check that this device has free space, then try again.',
    toast: 'Couldn’t save. Nothing was changed.',
  },
  noDashboards: {
    title: 'Build your first dashboard',
    message:
      'Keep the numbers you check most in one place, from your own SQL or an answer in Ask.',
    action: 'Create a dashboard',
  },
  noWidgets: {
    title: 'No widgets yet',
    message:
      'Write a query here, or choose “Save as chart” on an answer in Ask.',
    action: 'Add your first widget',
  },
  menu: {
    open: 'Dashboard options',
    rename: 'Rename dashboard',
    delete: 'Delete dashboard',
  },
  confirm: {
    title: 'Delete “{{name}}”?',
    deleteDashboard:
      'The dashboard and its widgets are removed from this device. Your database isn’t changed.',
    deleteWidget:
      'The widget and its SQL are removed from this dashboard. Your database isn’t changed.',
  },
  name: { label: 'Name', placeholder: 'Sales overview', create: 'Create' },
  widget: {
    options: 'Options for {{title}}',
    edit: 'Edit widget',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    delete: 'Delete widget',
    notConnected: 'Not connected',
  },
  notRead: {
    title: 'Widgets only read data',
    message: 'This statement would change the database. Use a SELECT instead.',
  },
  editor: {
    newTitle: 'New widget',
    saveAsChart: 'Save as chart',
    title: 'Title',
    titlePlaceholder: 'Orders by status',
    sqlPlaceholder:
      'SELECT status, COUNT(*) AS orders\nFROM orders\nGROUP BY status',
    dashboard: 'Dashboard',
    defaultDashboardName: 'Overview',
    chartType: 'Chart type',
    xColumn: 'X column',
    yColumn: 'Y column',
    yColumns: 'Y columns',
    chooseColumn: 'Choose a column',
    preview: 'Preview',
    runPreview: 'Run preview',
    previewHint: 'Run the query to see the chart and choose its columns.',
    previewOffline: 'You can save now. The widget runs once you’re connected.',
    noPreview: 'No preview yet',
    savedTo: 'Saved to {{name}}',
  },
  validation: {
    nameRequired: 'Enter a name.',
    nameTaken: 'Another dashboard has this name.',
    titleRequired: 'Enter a title.',
    sqlRequired: 'Enter a query.',
    tooLong: 'Use {{maxLength, number}} characters or fewer.',
  },
} as const;
