import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useMeasuredSize } from '../../../components/charts/use-measured-size';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { Diagram } from '../../../erd/diagram';
import { t } from '../../../i18n';
import { UnreadableRecordError } from '../../../storage/record-format';
import { useOpenTable } from '../../tables/use-open-table';
import { useBoxSelection } from '../hooks/use-box-selection';
import { useErdLayout } from '../hooks/use-erd-layout';
import { Canvas } from './Canvas';
import { DiagramSkeleton } from './DiagramSkeleton';

function getReadErrorTitle(error: Error): string {
  return error instanceof UnreadableRecordError && error.code === 'newerRecord'
    ? t('erd.unreadable.newerTitle')
    : t('erd.unreadable.title');
}

interface Props {
  diagram: Diagram;
}

export function DiagramPane({ diagram }: Props): ReactNode {
  const layout = useErdLayout(diagram);
  const openTable = useOpenTable();
  const [selection, setSelection] = useBoxSelection();
  const [viewport, handleLayout] = useMeasuredSize();
  const [isConfirming, setIsConfirming] = useState(false);

  function openBox(boxId: string): void {
    const box = layout.scene?.boxesById.get(boxId)?.box;
    if (box) {
      openTable(box.tableName, box.database);
    }
  }

  function arrangeBoxes(): void {
    setIsConfirming(false);
    setSelection(null);
    layout.arrangeBoxes();
  }

  return (
    <>
      {layout.readError && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title={getReadErrorTitle(layout.readError)}
          message={t('erd.unreadable.message')}
          action={{ label: t('common.retry'), onPress: layout.retryRead }}
          className="mx-4 my-2"
        />
      )}
      <View testID="erd-viewport" onLayout={handleLayout} className="flex-1">
        {layout.scene && viewport.width > 0 ? (
          <Canvas
            scene={layout.scene}
            viewport={viewport}
            selection={selection}
            onSelect={setSelection}
            onOpen={openBox}
            onMove={layout.moveBox}
            onArrange={
              layout.hasMovedBoxes ? () => setIsConfirming(true) : arrangeBoxes
            }
          />
        ) : (
          <DiagramSkeleton
            label={t('erd.arranging', { count: diagram.boxes.length })}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmSheet
          icon={WandSparkles}
          title={t('erd.confirmArrange.title')}
          message={t('erd.confirmArrange.message')}
          action={{
            label: t('erd.confirmArrange.confirm'),
            onPress: arrangeBoxes,
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
