import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryProgress } from '../../../components/QueryProgress';

const DELAY_MS = 1000;

interface Props {
  onCancel: () => void;
  className?: string;
}

/** Mount it when a statement starts. Elapsed time and Cancel appear once the statement proves slow. */
export function SlowQueryCard({ onCancel, className = '' }: Props): ReactNode {
  const [startedAt] = useState(Date.now);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <View
        className={`rounded-card border border-border bg-card p-3 ${className}`}
      >
        <QueryProgress startedAt={startedAt} onCancel={onCancel} />
      </View>
    )
  );
}
