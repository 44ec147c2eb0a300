export type DashboardsRoutes = {
  DashboardList: undefined;
  Dashboard: { dashboardId: string };
};
