import { clamp } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Widget } from '../../../dashboards/dashboard';
import {
  findCellIndex,
  listCellOrigins,
  type GridCell,
  type Point,
} from '../../../dashboards/lay-out-grid';

const AUTO_SCROLL_MARGIN = 56;
const AUTO_SCROLL_STEP = 10;
const AUTO_SCROLL_INTERVAL_MS = 16;

export interface WidgetDrag {
  /** Null unless a widget is being dragged. */
  move: { fromIndex: number; toIndex: number } | null;
  /** How far the grid has scrolled since the drag started. */
  scrollDistance: SharedValue<number>;
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  setCellHeight(widget: Widget, height: number): void;
  /** `touch` is relative to the widget. */
  startDrag(index: number, touch: Point): void;
  updateDrag(translation: Point): void;
  endDrag(widget: Widget, isDropped: boolean): void;
}

/** Tracks the drop target of a dragged widget, and scrolls while the finger is near the top or bottom edge. */
export function useWidgetDrag(
  rows: GridCell[][],
  onMove: (widget: Widget, toIndex: number) => void,
): WidgetDrag {
  const [move, setMove] = useState<WidgetDrag['move']>(null);
  const scrollDistance = useSharedValue(0);
  const scrollView = useRef<ScrollView>(null);
  const cellHeights = useRef(new Map<string, number>()).current;
  const viewport = useRef({ offset: 0, height: 0, contentHeight: 0 }).current;
  /** Positions are relative to the viewport. */
  const drag = useRef<{
    fromIndex: number;
    startOffset: number;
    start: Point;
    finger: Point;
  }>(null);

  function findTargetIndex({ x, y }: Point): number {
    return findCellIndex(listCellOrigins(rows, cellHeights), {
      x,
      y: y + viewport.offset,
    });
  }

  function updateTarget(): void {
    if (drag.current) {
      const { fromIndex, finger, startOffset } = drag.current;
      const toIndex = findTargetIndex(finger);
      scrollDistance.set(viewport.offset - startOffset);
      setMove(current =>
        current?.toIndex === toIndex ? current : { fromIndex, toIndex },
      );
    }
  }

  const scrollNearEdge = useEffectEvent(() => {
    if (!drag.current) {
      return;
    }
    const { finger, start } = drag.current;
    const isNearTop = finger.y < Math.min(AUTO_SCROLL_MARGIN, start.y);
    const isNearBottom =
      finger.y > Math.max(viewport.height - AUTO_SCROLL_MARGIN, start.y);
    if (isNearTop || isNearBottom) {
      const offset = viewport.offset + (isNearTop ? -1 : 1) * AUTO_SCROLL_STEP;
      const maxOffset = Math.max(viewport.contentHeight - viewport.height, 0);
      scrollView.current?.scrollTo({
        y: clamp(offset, 0, maxOffset),
        animated: false,
      });
    }
  });
  const isDragging = move !== null;
  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(
        () => scrollNearEdge(),
        AUTO_SCROLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isDragging]);

  return {
    move,
    scrollDistance,
    scrollViewProps: {
      ref: scrollView,
      scrollEventThrottle: AUTO_SCROLL_INTERVAL_MS,
      onLayout({ nativeEvent }) {
        viewport.height = nativeEvent.layout.height;
      },
      onContentSizeChange(_, height) {
        viewport.contentHeight = height;
      },
      onScroll({ nativeEvent }) {
        viewport.offset = nativeEvent.contentOffset.y;
        updateTarget();
      },
    },
    setCellHeight: (widget, height) => cellHeights.set(widget.id, height),
    startDrag(fromIndex, touch) {
      const { x = 0, y = 0 } =
        listCellOrigins(rows, cellHeights)[fromIndex] ?? {};
      const start = { x: x + touch.x, y: y + touch.y - viewport.offset };
      drag.current = {
        fromIndex,
        startOffset: viewport.offset,
        start,
        finger: start,
      };
      updateTarget();
    },
    updateDrag({ x, y }) {
      if (drag.current) {
        const { start } = drag.current;
        drag.current.finger = { x: start.x + x, y: start.y + y };
        updateTarget();
      }
    },
    endDrag(widget, isDropped) {
      if (drag.current && isDropped) {
        const toIndex = findTargetIndex(drag.current.finger);
        if (toIndex !== drag.current.fromIndex) {
          onMove(widget, toIndex);
        }
      }
      drag.current = null;
      setMove(null);
    },
  };
}
