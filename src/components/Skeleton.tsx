import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';

const WIDTH_CLASSES = ['w-4/5', 'w-3/5', 'w-11/12', 'w-2/3'];

interface Props {
  lineCount: number;
  className?: string;
}

/** Lines that stand for text or list rows while they load. */
export function Skeleton({ lineCount, className = '' }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={`gap-5 ${className}`}
    >
      {range(lineCount).map(index => (
        <View
          key={index}
          className={`h-3.5 rounded-full bg-muted/15 ${
            WIDTH_CLASSES[index % WIDTH_CLASSES.length]
          }`}
        />
      ))}
    </View>
  );
}
