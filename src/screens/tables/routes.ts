export type TablesRoutes = {
  TableList: undefined;
  TableView: { tableName: string };
};
