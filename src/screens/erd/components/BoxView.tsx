import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Box, Frame } from '../../../erd/box';
import { DIRECTIONS, type Direction } from '../../../erd/free-position';
import type { DetailLevel } from '../../../erd/render-window';
import { BOX_RADIUS, getCurrentFrame } from '../../../erd/surface-paths';
import { t } from '../../../i18n';
import type { TouchState } from '../hooks/use-canvas-gesture';
import { BoxContent } from './BoxContent';

/** The distance from the edges of the box layer to the diagram's origin at its centre. */
export const LAYER_RADIUS = 100_000;

export type BoxAction = 'activate' | Direction;

function describeBox(box: Box): string {
  const description = t(`erd.box.${box.kind}`, {
    title: box.title,
    columns: t('tables.list.columns', {
      count: box.columns.length + box.hiddenColumnCount,
    }),
  });
  const parents = box.parentTitles.join(', ');
  return parents
    ? t('erd.box.references', { description, parents })
    : description;
}

function getBorderClass(box: Box, isSelected: boolean): string {
  if (isSelected) {
    return 'border-2 border-link';
  }
  return box.kind === 'external'
    ? 'border border-dashed border-muted'
    : 'border border-border';
}

interface Props {
  box: Box;
  frame: Frame;
  detailLevel: DetailLevel;
  isSelected: boolean;
  touch: TouchState;
  /** Called for a screen reader's actions. The canvas handles touches. */
  onAction: (frame: Frame, action: BoxAction) => void;
}

export const BoxView = memo(
  ({
    box,
    frame,
    detailLevel,
    isSelected,
    touch: { pressedFrame, draggedFrame },
    onAction,
  }: Props) => {
    // Unlike a transform array, unchanged numbers cause no native update of the boxes that stay still.
    const touchStyle = useAnimatedStyle(() => {
      const { x, y } = getCurrentFrame(frame, draggedFrame.value);
      const isDragged = draggedFrame.value?.id === frame.id;
      const isPressed = pressedFrame.value?.id === frame.id;
      return {
        left: LAYER_RADIUS + x,
        top: LAYER_RADIUS + y,
        zIndex: isDragged ? 1 : 0,
        opacity: isPressed && !isDragged ? 0.6 : 1,
      };
    });
    return (
      <Animated.View
        accessible
        role="button"
        aria-label={describeBox(box)}
        aria-selected={isSelected}
        accessibilityActions={[
          { name: 'activate', label: t('erd.selection.open') },
          ...DIRECTIONS.map(name => ({ name, label: t(`erd.move.${name}`) })),
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onAction(frame, nativeEvent.actionName as BoxAction)
        }
        onAccessibilityTap={() => onAction(frame, 'activate')}
        style={[
          { position: 'absolute', width: frame.width, height: frame.height },
          touchStyle,
        ]}
      >
        <View
          className={`absolute inset-0 bg-card ${getBorderClass(
            box,
            isSelected,
          )}`}
          style={{
            borderRadius: BOX_RADIUS,
            boxShadow: '0 3px 10px #00000012',
          }}
        />
        <BoxContent box={box} detailLevel={detailLevel} />
      </Animated.View>
    );
  },
);
