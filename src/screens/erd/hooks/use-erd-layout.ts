import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { listFrames, type Positions } from '../../../erd/box';
import { completePositions } from '../../../erd/complete-positions';
import type { Diagram } from '../../../erd/diagram';
import type { Point } from '../../../erd/geometry';
import {
  buildLayoutKey,
  EMPTY_LAYOUT,
  loadLayout,
  saveLayout,
  type ErdLayout,
} from '../../../erd/saved-layout';
import { buildScene, type Scene } from '../../../erd/scene';
import { t } from '../../../i18n';
import { useServices } from '../../../stores/services-context';
import { useToastStore } from '../../../stores/toast-store';
import { useDatabaseScope } from '../../workspace/use-open-workspace';

interface LayoutState {
  /** Null while the layout is being read or arranged. */
  scene: Scene | null;
  hasMovedBoxes: boolean;
  /** While the saved layout is unreadable, changes apply but are not saved. */
  readError: Error | null;
  retryRead(): Promise<void>;
  moveBox(boxId: string, position: Point): void;
  arrangeBoxes(): void;
}

/** Reads the open database's layout, positions the boxes that it lacks, and saves every change. */
export function useErdLayout(diagram: Diagram): LayoutState {
  const { keyValueStorage } = useServices();
  const scope = useDatabaseScope();
  const showToast = useToastStore(state => state.showToast);
  const { showBoundary } = useErrorBoundary();
  const [changedLayout, setChangedLayout] = useState<ErdLayout | null>(null);
  const { data, error, isSuccess, refetch } = useQuery({
    queryKey: [buildLayoutKey(scope)],
    queryFn: () => loadLayout(keyValueStorage, scope),
    staleTime: Infinity,
  });
  const layout = changedLayout ?? (error ? EMPTY_LAYOUT : data);

  function changeLayout(allPositions: Positions, hasMovedBoxes: boolean): void {
    // A dropped table loses its position, which another box may now occupy.
    const frames = listFrames(diagram.boxes, allPositions);
    const positions = new Map(frames.map(frame => [frame.id, frame]));
    setChangedLayout({ positions, hasMovedBoxes });
    if (isSuccess) {
      saveLayout(keyValueStorage, scope, { positions, hasMovedBoxes }).catch(
        () => showToast(t('erd.saveFailed'), 'danger'),
      );
    }
  }

  const handlePositionsCompleted = useEffectEvent(changeLayout);
  useEffect(() => {
    if (!layout || diagram.boxes.every(box => layout.positions.has(box.id))) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    completePositions(diagram, layout.positions, signal).then(
      positions => {
        if (!signal.aborted) {
          handlePositionsCompleted(positions, layout.hasMovedBoxes);
        }
      },
      layoutError => {
        if (!signal.aborted) {
          showBoundary(layoutError);
        }
      },
    );
    return () => controller.abort();
  }, [diagram, layout, showBoundary]);

  return {
    scene: useMemo(
      () => (layout ? buildScene(diagram, layout.positions) : null),
      [diagram, layout],
    ),
    hasMovedBoxes: layout?.hasMovedBoxes ?? false,
    readError: error,
    async retryRead() {
      const result = await refetch();
      if (result.isSuccess) {
        setChangedLayout(result.data);
      }
    },
    moveBox: (boxId, position) =>
      changeLayout(new Map(layout?.positions).set(boxId, position), true),
    arrangeBoxes: () => setChangedLayout(EMPTY_LAYOUT),
  };
}
