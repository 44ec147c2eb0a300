import type { ReactNode } from 'react';
import { Text } from './Text';

interface Props {
  label: string;
  className?: string;
}

export function SectionLabel({ label, className = '' }: Props): ReactNode {
  return (
    <Text
      role="heading"
      variant="label"
      tone="muted"
      className={`px-3 pb-2 uppercase tracking-wide ${className}`}
    >
      {label}
    </Text>
  );
}
