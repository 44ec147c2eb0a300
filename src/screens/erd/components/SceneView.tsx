import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Frame } from '../../../erd/box';
import { isIntersecting, type Size } from '../../../erd/geometry';
import type { Scene } from '../../../erd/scene';
import { useRenderWindow, type AnimatedCamera } from '../hooks/use-camera';
import type { TouchState } from '../hooks/use-canvas-gesture';
import { BoxView, LAYER_RADIUS, type BoxAction } from './BoxView';
import { Surface } from './Surface';

/** The layer contains every box, because Android sends no touch exploration outside a parent. It has no bitmap. */
const LAYER_STYLE = {
  position: 'absolute',
  left: -LAYER_RADIUS,
  top: -LAYER_RADIUS,
  width: 2 * LAYER_RADIUS,
  height: 2 * LAYER_RADIUS,
} as const;

interface Props {
  scene: Scene;
  viewport: Size;
  camera: AnimatedCamera;
  touch: TouchState;
  selectedId: string | null;
  onBoxAction: (frame: Frame, action: BoxAction) => void;
}

/** Draws the surface and, above it, the selected box and the boxes that are in or near the view. */
export function SceneView({ onBoxAction, ...surfaceProps }: Props): ReactNode {
  const { scene, viewport, camera, touch, selectedId } = surfaceProps;
  const renderWindow = useRenderWindow(camera, viewport, scene.minNamesScale);
  const cameraState = camera.state;
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = cameraState.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const hasBoxViews = renderWindow.detailLevel !== 'outlines';
  const mountedBoxes = [...scene.boxesById.values()].filter(
    ({ frame }) =>
      frame.id === selectedId ||
      (hasBoxViews && isIntersecting(frame, renderWindow)),
  );
  return (
    <>
      <Surface {...surfaceProps} hasBoxViews={hasBoxViews} />
      <Animated.View style={[LAYER_STYLE, cameraStyle]}>
        {mountedBoxes.map(({ box, frame }) => (
          <BoxView
            key={box.id}
            box={box}
            frame={frame}
            detailLevel={renderWindow.detailLevel}
            isSelected={box.id === selectedId}
            touch={touch}
            onAction={onBoxAction}
          />
        ))}
      </Animated.View>
    </>
  );
}
