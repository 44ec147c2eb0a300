import type { ReactNode } from 'react';
import { HistoryList } from './components/HistoryList';

export function AskSidebar(): ReactNode {
  return <HistoryList />;
}
