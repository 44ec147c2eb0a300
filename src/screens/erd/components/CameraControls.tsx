import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import {
  fitCamera,
  getLargerScale,
  getMinScale,
  getSmallerScale,
  MAX_SCALE,
  zoomCamera,
} from '../../../erd/camera';
import type { Rect, Size } from '../../../erd/geometry';
import { t } from '../../../i18n';
import { animateCamera, type AnimatedCamera } from '../hooks/use-camera';

const MIN_WIDTH_FOR_FIT_LABEL = 380;

function toPercent(scale: number): number {
  'worklet';
  return Math.round(scale * 100);
}

interface Props {
  camera: AnimatedCamera;
  bounds: Rect;
  viewport: Size;
}

export function CameraControls({ camera, bounds, viewport }: Props): ReactNode {
  const { scale } = camera;
  const minScale = getMinScale(bounds, viewport);
  const initialPercent = toPercent(camera.initialState.scale);
  const [percent, setPercent] = useState(initialPercent);
  useAnimatedReaction(
    () => toPercent(scale.value),
    (next, previous) => {
      if (next !== (previous ?? initialPercent)) {
        scheduleOnRN(setPercent, next);
      }
    },
  );

  function zoomToScale(nextScale: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    animateCamera(camera, zoomCamera(camera.state.get(), center, nextScale));
  }

  return (
    <>
      <Button
        variant="text"
        icon={Minus}
        isIconOnly
        label={t('erd.toolbar.zoomOut')}
        isDisabled={percent <= toPercent(minScale)}
        onPress={() => zoomToScale(getSmallerScale(scale.get(), minScale))}
      />
      <Pressable
        role="button"
        aria-label={t('erd.toolbar.resetZoom', { percent })}
        onPress={() => zoomToScale(1)}
        className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
      >
        <Text variant="footnote" className="font-semibold tabular-nums">
          {t('erd.toolbar.percent', { percent })}
        </Text>
      </Pressable>
      <Button
        variant="text"
        icon={Plus}
        isIconOnly
        label={t('erd.toolbar.zoomIn')}
        isDisabled={percent >= toPercent(MAX_SCALE)}
        onPress={() => zoomToScale(getLargerScale(scale.get()))}
      />
      <Button
        variant="text"
        size="small"
        icon={Scan}
        isIconOnly={viewport.width < MIN_WIDTH_FOR_FIT_LABEL}
        label={t('erd.toolbar.fit')}
        onPress={() => animateCamera(camera, fitCamera(bounds, viewport))}
      />
    </>
  );
}
