import { useEffect, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type ScrollViewProps,
} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Cell } from '../../tables/cell';
import type { GridColumn, GridSort } from './grid-column';
import { GridHeaderCell } from './GridHeaderCell';
import { GridRow } from './GridRow';
import { ScrollThumb } from './ScrollThumb';
import { useGridWindow } from './use-grid-window';

interface Props {
  label: string;
  columns: GridColumn[];
  rows: Cell[][];
  /**
   * Sizes the grid to its rows, up to this count. More show only if the parent has spare height.
   * Without it the grid fills its parent.
   */
  maxVisibleRowCount?: number;
  sort?: GridSort;
  selectedRowIndex?: number;
  /** The grid scrolls to its first row when this changes. */
  scrollResetKey?: unknown;
  refreshControl?: ScrollViewProps['refreshControl'];
  isLinkCell?: (rowIndex: number, columnIndex: number) => boolean;
  onPressCell: (rowIndex: number, columnIndex: number) => void;
  onPressHeader?: (column: GridColumn) => void;
}

/** A screen that is hidden just after scrolling reports one more event, with no size and offset 0. */
function isFromVisibleView(event: NativeScrollEvent): boolean {
  'worklet';
  return event.layoutMeasurement.width > 0;
}

/**
 * A table with a fixed header that mounts only the cells near its viewport.
 * It uses plain scroll views, so it can be nested in a list or a sheet.
 */
export function DataGrid({
  label,
  columns,
  rows,
  maxVisibleRowCount,
  sort,
  selectedRowIndex,
  scrollResetKey,
  refreshControl,
  isLinkCell,
  onPressCell,
  onPressHeader,
}: Props): ReactNode {
  const grid = useGridWindow({
    columns,
    rows,
    maxVisibleRowCount,
    isSortable: onPressHeader !== undefined,
  });
  const {
    columnWindow,
    contentWidth,
    contentHeight,
    baseHeight,
    startRowIndex,
    setScrollX,
  } = grid;
  const isFillingParent = baseHeight === undefined;

  // The header follows the body on the UI thread, so it never lags behind.
  const scrollX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler(event => {
    if (isFromVisibleView(event)) {
      scrollX.value = event.contentOffset.x;
      scheduleOnRN(setScrollX, event.contentOffset.x);
    }
  });
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.value }],
  }));

  const bodyRef = useRef<ScrollView>(null);
  useEffect(() => {
    bodyRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <View
      role="table"
      aria-label={label}
      className={isFillingParent ? 'flex-1' : 'grow overflow-hidden'}
    >
      <View className="overflow-hidden border-b border-border">
        <Animated.View
          style={[{ width: contentWidth, minWidth: '100%' }, headerStyle]}
        >
          <View className="flex-row" style={columnWindow.padding}>
            {columnWindow.columns.map(({ column, index, width }) => (
              <GridHeaderCell
                key={index}
                column={column}
                width={width}
                sortDirection={
                  sort?.columnIndex === index ? sort.direction : undefined
                }
                onPress={onPressHeader && (() => onPressHeader(column))}
              />
            ))}
          </View>
        </Animated.View>
      </View>
      {/* The negative margin hides the last row's border. */}
      <View
        style={
          isFillingParent
            ? { flex: 1 }
            : {
                height: baseHeight,
                maxHeight: contentHeight,
                flexGrow: 1,
                marginBottom: -1,
              }
        }
        onLayout={grid.handleLayout}
      >
        <ScrollView
          ref={bodyRef}
          testID="grid-vertical-scroll"
          nestedScrollEnabled
          scrollEnabled={
            isFillingParent || contentHeight > Math.ceil(grid.viewportHeight)
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            if (isFromVisibleView(nativeEvent)) {
              grid.setScrollY(nativeEvent.contentOffset.y);
            }
          }}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <Animated.ScrollView
            testID="grid-horizontal-scroll"
            horizontal
            nestedScrollEnabled
            showsHorizontalScrollIndicator={false}
            bounces={false}
            overScrollMode="never"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={handleHorizontalScroll}
            contentContainerStyle={{
              flexGrow: 1,
              width: contentWidth,
              height: contentHeight,
            }}
          >
            {rows.slice(startRowIndex, grid.endRowIndex).map((row, index) => (
              <GridRow
                key={startRowIndex + index}
                row={row}
                rowIndex={startRowIndex + index}
                height={grid.rowHeight}
                columnWindow={columnWindow}
                isSelected={startRowIndex + index === selectedRowIndex}
                isLinkCell={isLinkCell}
                onPressCell={onPressCell}
              />
            ))}
          </Animated.ScrollView>
        </ScrollView>
        {contentWidth > grid.viewportWidth && (
          <ScrollThumb
            scrollX={scrollX}
            viewportWidth={grid.viewportWidth}
            contentWidth={contentWidth}
          />
        )}
      </View>
    </View>
  );
}
