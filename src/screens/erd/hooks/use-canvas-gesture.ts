import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Frame } from '../../../erd/box';
import {
  getMinScale,
  getPanLimits,
  MAX_SCALE,
  toDiagramPoint,
  zoomCamera,
} from '../../../erd/camera';
import { isIntersecting, type Point, type Size } from '../../../erd/geometry';
import type { Scene } from '../../../erd/scene';
import { animateCamera, type AnimatedCamera } from './use-camera';

const TOUCH_SLOP = 8;
const LONG_PRESS_MS = 500;
/** The scale to which a tap on bare outlines zooms. */
const TAP_ZOOM_SCALE = 0.4;

export interface TouchState {
  /** The box under the finger, where it was when the touch began. */
  pressedFrame: SharedValue<Frame | null>;
  /** The box at its dragged position. It stays set after the drop, until the scene has that position. */
  draggedFrame: SharedValue<Frame | null>;
}

interface Options {
  scene: Scene;
  viewport: Size;
  camera: AnimatedCamera;
  onOpen: (boxId: string) => void;
  onSelect: (boxId: string | null) => void;
  onDrop: (frame: Frame) => void;
}

/**
 * One finger drags a box or pans the background, and two fingers pan and zoom.
 * Boxes are hit-tested by their frames, so no touch depends on a box's view being mounted.
 */
export function useCanvasGesture({
  scene: { frames, bounds, minNamesScale },
  viewport,
  camera,
  onOpen,
  onSelect,
  onDrop,
}: Options): [ComposedGesture, TouchState] {
  const pressedFrame = useSharedValue<Frame | null>(null);
  const draggedFrame = useSharedValue<Frame | null>(null);
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const minScale = getMinScale(bounds, viewport);

  useEffect(() => draggedFrame.set(null), [frames, draggedFrame]);

  function findFrame(point: Point): Frame | null {
    'worklet';
    if (camera.scale.value < minNamesScale) {
      return null;
    }
    const { x, y } = toDiagramPoint(camera.state.value, point);
    const touchRect = { x, y, width: 0, height: 0 };
    return frames.find(frame => isIntersecting(frame, touchRect)) ?? null;
  }

  function moveCamera(x: number, y: number): void {
    'worklet';
    const limits = getPanLimits(bounds, viewport, camera.scale.value);
    camera.x.value = clamp(x, limits.x[0], limits.x[1]);
    camera.y.value = clamp(y, limits.y[0], limits.y[1]);
  }

  function cancelDrag(): void {
    'worklet';
    if (pressedFrame.value) {
      pressedFrame.value = null;
      draggedFrame.value = null;
    }
  }

  function getDraggedFrame(frame: Frame, finger: Point): Frame {
    'worklet';
    const { x, y } = toDiagramPoint(camera.state.value, finger);
    return {
      ...frame,
      x: Math.round(frame.x + x - touchStart.value.x),
      y: Math.round(frame.y + y - touchStart.value.y),
    };
  }

  const pan = Gesture.Pan()
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin(event => {
      cancelAnimation(camera.x);
      cancelAnimation(camera.y);
      cancelAnimation(camera.scale);
      touchStart.value = toDiagramPoint(camera.state.value, event);
      pressedFrame.value = findFrame(event);
    })
    .onChange(event => {
      if (event.numberOfPointers > 1) {
        cancelDrag();
      }
      if (pressedFrame.value) {
        draggedFrame.value = getDraggedFrame(pressedFrame.value, event);
      } else {
        moveCamera(
          camera.x.value + event.changeX,
          camera.y.value + event.changeY,
        );
      }
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted) {
        cancelDrag();
      } else if (pressedFrame.value) {
        scheduleOnRN(onDrop, getDraggedFrame(pressedFrame.value, event));
      } else {
        const limits = getPanLimits(bounds, viewport, camera.scale.value);
        camera.x.value = withDecay({
          velocity: event.velocityX,
          clamp: limits.x,
        });
        camera.y.value = withDecay({
          velocity: event.velocityY,
          clamp: limits.y,
        });
      }
    })
    .onFinalize(() => {
      pressedFrame.value = null;
    });

  const pinch = Gesture.Pinch().onChange(event => {
    cancelDrag();
    // `camera.state` lacks a pan change from the same frame.
    const { x, y, scale } = zoomCamera(
      { x: camera.x.value, y: camera.y.value, scale: camera.scale.value },
      { x: event.focalX, y: event.focalY },
      clamp(camera.scale.value * event.scaleChange, minScale, MAX_SCALE),
    );
    camera.scale.value = scale;
    moveCamera(x, y);
  });

  const tap = Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .maxDuration(LONG_PRESS_MS)
    .onStart(event => {
      const frame = findFrame(event);
      if (frame) {
        scheduleOnRN(onOpen, frame.id);
      } else if (camera.scale.value < minNamesScale) {
        animateCamera(
          camera,
          zoomCamera(camera.state.value, event, TAP_ZOOM_SCALE),
        );
      } else {
        scheduleOnRN(onSelect, null);
      }
    });

  const longPress = Gesture.LongPress()
    .maxDistance(TOUCH_SLOP)
    .minDuration(LONG_PRESS_MS)
    .onStart(event => {
      scheduleOnRN(onSelect, findFrame(event)?.id ?? null);
    });

  return [
    Gesture.Race(Gesture.Simultaneous(pan, pinch, longPress), tap),
    useMemo(
      () => ({ pressedFrame, draggedFrame }),
      [pressedFrame, draggedFrame],
    ),
  ];
}
