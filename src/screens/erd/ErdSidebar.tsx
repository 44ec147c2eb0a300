import type { ReactNode } from 'react';

export function ErdSidebar(): ReactNode {
  return null;
}
