export type AccountRoutes = { Account: undefined; SignIn: undefined };

export const accountScreens = <></>;
