import type { ReactNode } from 'react';

export function TablesSidebar(): ReactNode {
  return null;
}
