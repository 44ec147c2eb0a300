import type { ReactNode } from 'react';

export function ConnectPromptSheet(): ReactNode {
  return null;
}
