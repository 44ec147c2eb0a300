export const erd = {
  relationships_one: '{{count, number}} relationship',
  relationships_other: '{{count, number}} relationships',
  refresh: 'Refresh diagram',
  loading: 'Reading the tables…',
  arranging_one: 'Arranging {{count, number}} table…',
  arranging_other: 'Arranging {{count, number}} tables…',
  emptyTitle: 'Nothing to draw yet',
  saveFailed: 'Couldn’t save the layout',
  unreadable: {
    title: 'Can’t open your saved layout',
    newerTitle: 'Update Rowbeam to open your saved layout',
    message: 'It has been left as it is. Tables you move now won’t be saved.',
  },
  find: {
    title: 'Find a table',
    firstMatches:
      'Showing {{count, number}} of {{total, number}}. Type to narrow the list.',
  },
  box: {
    table: '{{title}}, {{columns}}',
    view: '{{title}}, view, {{columns}}',
    external: '{{title}}, outside this database',
    references: '{{description}}, references {{parents}}',
    moreColumns_one: '{{count, number}} more column',
    moreColumns_other: '{{count, number}} more columns',
  },
  toolbar: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    percent: '{{percent}}%',
    resetZoom: 'Zoom {{percent}}%, reset to 100%',
    fit: 'Fit',
    arrange: 'Arrange',
  },
  selection: {
    open: 'Open',
    move: 'Move',
    clear: 'Clear selection',
  },
  move: {
    left: 'Move left',
    up: 'Move up',
    down: 'Move down',
    right: 'Move right',
  },
  confirmArrange: {
    title: 'Arrange all tables?',
    message: 'The tables you moved will lose their positions.',
    confirm: 'Arrange tables',
  },
} as const;
