import { compact } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import type { Dashboard, Widget } from '../../../dashboards/dashboard';
import { t } from '../../../i18n';
import type { WidgetQuery } from '../hooks/use-widget-queries';
import { WidgetEditorSheet } from '../WidgetEditorSheet';
import { DeleteSheet } from './DeleteSheet';
import { WidgetBody } from './WidgetBody';
import { WidgetCard } from './WidgetCard';

interface Props {
  dashboard: Dashboard;
  widget: Widget;
  query: WidgetQuery;
  dragGesture: PanGesture;
  onCancel: () => void;
  onMove: (toIndex: number) => void;
}

/** A widget with its menu, editor and delete confirmation. */
export function DashboardWidget({
  dashboard,
  widget,
  query,
  dragGesture,
  onCancel,
  onMove,
}: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'editor' | 'delete' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openEditor = (): void => setOpenSheet('editor');
  const index = dashboard.widgets.indexOf(widget);

  const menuItems = compact([
    { label: t('dashboards.widget.edit'), icon: Pencil, onPress: openEditor },
    index > 0 && {
      label: t('dashboards.widget.moveEarlier'),
      icon: ArrowUp,
      onPress: () => onMove(index - 1),
    },
    index < dashboard.widgets.length - 1 && {
      label: t('dashboards.widget.moveLater'),
      icon: ArrowDown,
      onPress: () => onMove(index + 1),
    },
    {
      label: t('dashboards.widget.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ]);

  return (
    <WidgetCard
      title={widget.title}
      isRefreshing={query.isRefetching}
      dragGesture={dragGesture}
      onOpenMenu={() => setOpenSheet('menu')}
    >
      <WidgetBody
        widget={widget}
        query={query}
        onCancel={onCancel}
        onEdit={openEditor}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={widget.title}
          items={menuItems}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'editor' && (
        <WidgetEditorSheet
          heading={t('dashboards.widget.edit')}
          draft={widget}
          result={query.isSuccess ? query.data : undefined}
          dashboards={[dashboard]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteSheet
          name={widget.title}
          change={{
            type: 'deleteWidget',
            dashboardId: dashboard.id,
            widgetId: widget.id,
          }}
          onClose={closeSheet}
        />
      )}
    </WidgetCard>
  );
}
