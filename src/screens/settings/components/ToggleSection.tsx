import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Toggle } from '../../../components/Toggle';

interface Props extends ComponentProps<typeof Toggle> {
  sectionLabel?: string;
  icon: LucideIcon;
  footer: string;
}

export function ToggleSection({
  sectionLabel,
  icon,
  footer,
  ...toggleProps
}: Props): ReactNode {
  return (
    <ListSection label={sectionLabel} footer={footer}>
      <ListRow
        icon={icon}
        title={toggleProps.label}
        accessory={<Toggle {...toggleProps} />}
      />
    </ListSection>
  );
}
