import { useState, type ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Widget } from '../../../dashboards/dashboard';
import { GRID_GAP, layOutGrid } from '../../../dashboards/lay-out-grid';
import { usePalette } from '../../../theme/ThemeProvider';
import { SIDEBAR_WIDTH, useLayout } from '../../../theme/use-layout';
import { useWidgetDrag } from '../hooks/use-widget-drag';
import { DraggableCell } from './DraggableCell';

interface Props {
  widgets: Widget[];
  renderWidget: (widget: Widget, dragGesture: PanGesture) => ReactNode;
  onMove: (widget: Widget, toIndex: number) => void;
  onRefresh: () => Promise<void>;
}

export function WidgetGrid({
  widgets,
  renderWidget,
  onMove,
  onRefresh,
}: Props): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const padding = isTablet ? 20 : 16;
  const screenWidth =
    width - insets.left - insets.right - (isTablet ? SIDEBAR_WIDTH : 0);
  const gridWidth = Math.floor(screenWidth - 2 * padding);
  const rows = layOutGrid(widgets, gridWidth, fontScale);
  const drag = useWidgetDrag(rows, onMove);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <ScrollView
      {...drag.scrollViewProps}
      testID="widget-grid"
      contentContainerStyle={{ padding }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={palette.muted}
        />
      }
    >
      {/* With one wrapping parent, a widget that changes rows stays mounted. */}
      <View
        className="flex-row flex-wrap"
        style={{ width: gridWidth, gap: GRID_GAP }}
      >
        {rows.flat().map((cell, index) => (
          <DraggableCell
            key={cell.widget.id}
            cell={cell}
            index={index}
            drag={drag}
          >
            {dragGesture => renderWidget(cell.widget, dragGesture)}
          </DraggableCell>
        ))}
      </View>
    </ScrollView>
  );
}
