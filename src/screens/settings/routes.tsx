export type SettingsRoutes = { Settings: undefined; Privacy: undefined };

export const settingsScreens = <></>;
