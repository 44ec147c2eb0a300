import type { RowKey } from '../../tables/table-row';

export type TablesRoutes = {
  TableList: undefined;
  TableView: {
    tableName: string;
    /** The open database by default. */
    database?: string;
    /** Shows only the rows at the end of a followed relationship. */
    rowKey?: RowKey;
  };
};

export type OpenTable = (params: TablesRoutes['TableView']) => void;
