import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useCurrentTime } from '../../../components/use-current-time';
import { t } from '../../../i18n';

function formatCountdown(totalSeconds: number): string {
  const seconds = `${totalSeconds % 60}`.padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

interface Props {
  resendTime: number;
  isBusy: boolean;
  onPress: () => void;
}

/** A countdown that becomes a button at `resendTime`. */
export function ResendButton({
  resendTime,
  isBusy,
  onPress,
}: Props): ReactNode {
  const remainingMs = resendTime - useCurrentTime(500);
  if (remainingMs <= 0) {
    return (
      <Button
        variant="text"
        label={t('account.code.resend')}
        isBusy={isBusy}
        onPress={onPress}
      />
    );
  }
  const time = formatCountdown(Math.round(remainingMs / 1000));
  return (
    <Text
      variant="footnote"
      tone="muted"
      className="py-3 text-center"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {t('account.code.resendIn', { time })}
    </Text>
  );
}
