import type { ReactNode } from 'react';

export function DashboardsSidebar(): ReactNode {
  return null;
}
