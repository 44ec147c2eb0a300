import { useEffect, useMemo, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getInitialCamera, type Camera } from '../../../erd/camera';
import type { Size } from '../../../erd/geometry';
import { getRenderWindow, type RenderWindow } from '../../../erd/render-window';
import type { Scene } from '../../../erd/scene';

const TIMING = { duration: 220 };

export interface AnimatedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  state: DerivedValue<Camera>;
  initialState: Camera;
}

export function animateCamera(camera: AnimatedCamera, target: Camera): void {
  'worklet';
  camera.x.value = withTiming(target.x, TIMING);
  camera.y.value = withTiming(target.y, TIMING);
  camera.scale.value = withTiming(target.scale, TIMING);
}

/** The camera lives on the UI thread, so moving it renders nothing in React. */
export function useCamera(scene: Scene, viewport: Size): AnimatedCamera {
  const [initialState] = useState(() => getInitialCamera(scene, viewport));
  const x = useSharedValue(initialState.x);
  const y = useSharedValue(initialState.y);
  const scale = useSharedValue(initialState.scale);
  const state = useDerivedValue(() => ({
    x: x.value,
    y: y.value,
    scale: scale.value,
  }));

  // Rotation keeps the centre in view. A banner or the keyboard changes only the height and moves nothing.
  const previousViewport = useRef(viewport);
  useEffect(() => {
    const { width, height } = previousViewport.current;
    previousViewport.current = viewport;
    if (width !== viewport.width) {
      x.set(x.get() + (viewport.width - width) / 2);
      y.set(y.get() + (viewport.height - height) / 2);
    }
  }, [viewport, x, y]);

  return useMemo(
    () => ({ x, y, scale, state, initialState }),
    [x, y, scale, state, initialState],
  );
}

export function useRenderWindow(
  { state, initialState }: AnimatedCamera,
  viewport: Size,
  minNamesScale: number,
): RenderWindow {
  const [renderWindow, setRenderWindow] = useState(() =>
    getRenderWindow(initialState, viewport, minNamesScale),
  );
  const sentWindow = useSharedValue(JSON.stringify(renderWindow));
  useAnimatedReaction(
    () => getRenderWindow(state.value, viewport, minNamesScale),
    nextWindow => {
      const json = JSON.stringify(nextWindow);
      if (json !== sentWindow.value) {
        sentWindow.value = json;
        scheduleOnRN(setRenderWindow, nextWindow);
      }
    },
  );
  return renderWindow;
}
