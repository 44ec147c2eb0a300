import type { ReactNode } from 'react';

export function AskSidebar(): ReactNode {
  return null;
}
