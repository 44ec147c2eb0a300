import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../i18n';
import { usePalette } from '../theme/ThemeProvider';
import type { Tone } from './Text';

interface Props {
  tone?: Tone;
}

export function Spinner({ tone = 'muted' }: Props): ReactNode {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette()[tone]}
    />
  );
}
