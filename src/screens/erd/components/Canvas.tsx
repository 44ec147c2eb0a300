import { clamp } from 'es-toolkit';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button';
import type { Frame } from '../../../erd/box';
import { centerCamera, getVisibleRect, MAX_SCALE } from '../../../erd/camera';
import { findFreePosition, findNextPosition } from '../../../erd/free-position';
import { isIntersecting, type Point, type Size } from '../../../erd/geometry';
import type { Scene } from '../../../erd/scene';
import { t } from '../../../i18n';
import type { BoxSelection } from '../../../stores/erd-store';
import { animateCamera, useCamera } from '../hooks/use-camera';
import { useCanvasGesture } from '../hooks/use-canvas-gesture';
import type { BoxAction } from './BoxView';
import { CameraControls } from './CameraControls';
import { FloatingBar } from './FloatingBar';
import { SceneView } from './SceneView';
import { SelectionBar } from './SelectionBar';

interface Props {
  scene: Scene;
  viewport: Size;
  selection: BoxSelection | null;
  onSelect: (selection: BoxSelection | null) => void;
  onOpen: (boxId: string) => void;
  onMove: (boxId: string, position: Point) => void;
  onArrange: () => void;
}

export function Canvas({
  scene,
  viewport,
  selection,
  onSelect,
  onOpen,
  onMove,
  onArrange,
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const selected = selection && scene.boxesById.get(selection.boxId);
  const camera = useCamera(scene, viewport);
  const [gesture, touch] = useCanvasGesture({
    scene,
    viewport,
    camera,
    onOpen,
    onSelect: boxId =>
      onSelect(boxId === null ? null : { boxId, source: 'touch' }),
    onDrop: frame => {
      onSelect({ boxId: frame.id, source: 'touch' });
      onMove(frame.id, findFreePosition(frame, scene.frames));
    },
  });

  const showFoundBox = useEffectEvent(() => {
    if (selected) {
      const scale = clamp(fontScale, 1, MAX_SCALE);
      animateCamera(camera, centerCamera(selected.frame, viewport, scale));
    }
  });
  useEffect(() => {
    if (selection?.source === 'find') {
      showFoundBox();
    }
  }, [selection]);

  function handleBoxAction(frame: Frame, action: BoxAction): void {
    if (action === 'activate') {
      onOpen(frame.id);
      return;
    }
    const position = findNextPosition(frame, scene.frames, action);
    onMove(frame.id, position);
    const movedFrame = { ...frame, ...position };
    const cameraState = camera.state.get();
    if (!isIntersecting(movedFrame, getVisibleRect(cameraState, viewport))) {
      animateCamera(
        camera,
        centerCamera(movedFrame, viewport, cameraState.scale),
      );
    }
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="erd-canvas"
          collapsable={false}
          className="flex-1 overflow-hidden"
        >
          <SceneView
            scene={scene}
            viewport={viewport}
            camera={camera}
            touch={touch}
            selectedId={selected?.box.id ?? null}
            onBoxAction={handleBoxAction}
          />
        </View>
      </GestureDetector>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 bottom-4 flex-row flex-wrap justify-end gap-2"
      >
        {selected && (
          <SelectionBar
            key={selected.box.id}
            title={selected.box.title}
            onAction={action => handleBoxAction(selected.frame, action)}
            onClear={() => onSelect(null)}
          />
        )}
        <FloatingBar>
          <CameraControls
            camera={camera}
            bounds={scene.bounds}
            viewport={viewport}
          />
          <Button
            variant="text"
            icon={WandSparkles}
            label={t('erd.toolbar.arrange')}
            onPress={onArrange}
          />
        </FloatingBar>
      </View>
    </>
  );
}
