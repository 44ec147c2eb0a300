import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from '../ListRow';
import { ListSection } from '../ListSection';
import { defineSheet } from './define-sheet';
import { Sheet } from './Sheet';
import { SheetTitleBar } from './SheetTitleBar';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: MenuItem[];
  /** Also called before an item's `onPress`. */
  onClose: () => void;
}

export const MenuSheet = defineSheet(({ title, items, onClose }: Props) => (
  <Sheet
    label={title}
    kind="menu"
    header={<SheetTitleBar title={title} onClose={onClose} />}
    onClose={onClose}
  >
    <ListSection>
      {items.map(item => (
        <ListRow
          key={item.label}
          title={item.label}
          icon={item.icon}
          tone={item.isDestructive ? 'danger' : undefined}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </ListSection>
  </Sheet>
));
