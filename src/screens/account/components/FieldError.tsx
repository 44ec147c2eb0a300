import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../../../components/Text';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <Text role="alert" variant="footnote" tone="danger">
      {message}
    </Text>
  );
}
