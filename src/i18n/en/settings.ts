export const settings = {
  saveFailed: 'Couldn’t save this setting',
} as const;
