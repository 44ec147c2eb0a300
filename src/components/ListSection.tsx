import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface Props {
  label?: string;
  footer?: string;
  children: ReactNode;
  className?: string;
}

/** A grouped inset list, with a hairline between its direct children. */
export function ListSection({
  label,
  footer,
  children,
  className,
}: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className={className}>
      {label ? <SectionLabel label={label} /> : null}
      <View className="overflow-hidden rounded-card bg-card">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="footnote" tone="muted" className="px-4 pt-2">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
