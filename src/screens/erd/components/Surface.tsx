import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../../erd/geometry';
import type { Scene } from '../../../erd/scene';
import {
  BOX_RADIUS,
  buildDotsPath,
  buildLinePaths,
  buildOutlinesPath,
} from '../../../erd/surface-paths';
import { OTHER_SERIES_COLOR } from '../../../theme/colors';
import { usePalette } from '../../../theme/ThemeProvider';
import type { AnimatedCamera } from '../hooks/use-camera';
import type { TouchState } from '../hooks/use-canvas-gesture';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const LINE_WIDTH = 1.5;

interface Props {
  scene: Scene;
  viewport: Size;
  camera: AnimatedCamera;
  touch: TouchState;
  selectedId: string | null;
  /** Outlines are grey when no box is mounted over them. */
  hasBoxViews: boolean;
}

/**
 * Draws the dots, the lines and an outline beneath each box, which shows until the box is mounted.
 * Android rasterizes an Svg into one bitmap, so it has the viewport's size and the UI thread rebuilds its paths.
 */
export const Surface = memo(
  ({
    scene: { frames, lines },
    viewport,
    camera: { state: cameraState, scale },
    touch: { draggedFrame },
    selectedId,
    hasBoxViews,
  }: Props) => {
    const palette = usePalette();
    const state = useDerivedValue(() => ({
      camera: cameraState.value,
      viewport,
      draggedFrame: draggedFrame.value,
    }));
    const linePaths = useDerivedValue(() =>
      buildLinePaths(lines, draggedFrame.value?.id ?? selectedId, state.value),
    );
    // Lines thin more slowly than the diagram shrinks, so that they stay visible.
    const lineWidth = useDerivedValue(
      () => LINE_WIDTH * Math.sqrt(scale.value),
    );

    const dotProps = useAnimatedProps(() => ({
      d: buildDotsPath(cameraState.value, viewport),
    }));
    const longLineProps = useAnimatedProps(() => ({
      d: linePaths.value.long,
      strokeWidth: lineWidth.value,
    }));
    const shortLineProps = useAnimatedProps(() => ({
      d: linePaths.value.short,
      strokeWidth: lineWidth.value,
    }));
    const highlightedLineProps = useAnimatedProps(() => ({
      d: linePaths.value.highlighted,
      strokeWidth: Math.max(lineWidth.value, LINE_WIDTH),
    }));
    const outlineProps = useAnimatedProps(() => ({
      d: buildOutlinesPath(frames, state.value),
      strokeWidth: 2 * BOX_RADIUS * scale.value,
    }));

    const outlineColor = hasBoxViews ? palette.card : OTHER_SERIES_COLOR;
    return (
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg testID="erd-surface" {...viewport}>
          <AnimatedPath
            animatedProps={dotProps}
            fill="none"
            stroke={palette.muted}
            strokeOpacity={0.3}
            strokeWidth={2}
            strokeLinecap="round"
          />
          <AnimatedPath
            animatedProps={longLineProps}
            fill="none"
            stroke={palette.muted}
            strokeOpacity={0.25}
          />
          <AnimatedPath
            testID="erd-short-lines"
            animatedProps={shortLineProps}
            fill="none"
            stroke={palette.muted}
            strokeOpacity={0.75}
          />
          <AnimatedPath
            testID="erd-highlighted-lines"
            animatedProps={highlightedLineProps}
            fill="none"
            stroke={palette.link}
          />
          <AnimatedPath
            animatedProps={outlineProps}
            fill={outlineColor}
            stroke={outlineColor}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  },
);
