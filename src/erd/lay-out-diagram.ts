import { minIndex } from 'd3-array';
import { delay, orderBy, partition, range, sumBy } from 'es-toolkit';
import { BOX_GAP, COLUMN_PITCH, type Positions } from './box';
import type { Diagram } from './diagram';
import type { Point } from './geometry';
import { layOutCluster, type Block } from './lay-out-cluster';
import { listClusters } from './list-clusters';

const TARGET_ASPECT_RATIO = 1.2;
const TIME_SLICE_MS = 30;

function countColumns(blocks: Block[]): number {
  const totalHeight = sumBy(
    blocks,
    block => block.columnCount * (block.height + BOX_GAP),
  );
  return blocks.reduce(
    (count, block) => Math.max(count, block.columnCount),
    Math.round(Math.sqrt((totalHeight * TARGET_ASPECT_RATIO) / COLUMN_PITCH)),
  );
}

/** Adds each block to the adjacent columns that are shortest so far. */
function packBlocks(blocks: Block[]): Positions {
  const positions = new Map<string, Point>();
  const columnHeights = new Array<number>(countColumns(blocks)).fill(0);
  for (const { cells, columnCount } of blocks) {
    const tops = range(columnHeights.length - columnCount + 1).map(index =>
      Math.max(...columnHeights.slice(index, index + columnCount)),
    );
    const firstColumnIndex = minIndex(tops);
    const top = Math.min(...tops);
    for (const cell of cells) {
      const columnIndex = firstColumnIndex + cell.columnIndex;
      const y = top + cell.y;
      positions.set(cell.id, { x: columnIndex * COLUMN_PITCH, y });
      columnHeights[columnIndex] = Math.max(
        columnHeights[columnIndex] ?? 0,
        y + cell.height + BOX_GAP,
      );
    }
  }
  return positions;
}

/** Positions every box. Yields to the event loop between clusters, and rejects there if `signal` is aborted. */
export async function layOutDiagram(
  diagram: Diagram,
  signal?: AbortSignal,
): Promise<Positions> {
  const blocks: Block[] = [];
  let sliceStartTime = Date.now();
  for (const cluster of listClusters(diagram)) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await delay(0, { signal });
      sliceStartTime = Date.now();
    }
    blocks.push(layOutCluster(cluster));
  }
  // Single boxes come last, in name order, and even out the columns.
  const [groups, singles] = partition(blocks, ({ cells }) => cells.length > 1);
  return packBlocks([
    ...orderBy(groups, ['columnCount', 'height'], ['desc']),
    ...singles,
  ]);
}
