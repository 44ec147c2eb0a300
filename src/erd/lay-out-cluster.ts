import { Graph, layout } from '@dagrejs/dagre';
import { group } from 'd3-array';
import { cloneDeep, sortBy, sumBy } from 'es-toolkit';
import { BOX_GAP, BOX_WIDTH, getBoxHeight, getFrame, type Frame } from './box';
import type { Diagram } from './diagram';
import { getBounds, type Rect } from './geometry';
import { countDegrees } from './list-clusters';

// dagre calls structuredClone, which Hermes lacks.
(globalThis as { structuredClone?: unknown }).structuredClone ??= cloneDeep;

const MAX_LEAVES_PER_COLUMN = 6;

interface Cell {
  id: string;
  columnIndex: number;
  y: number;
  height: number;
}

/** A cluster's boxes, relative to its top left corner. */
export interface Block {
  cells: Cell[];
  columnCount: number;
  height: number;
}

/** Returns a frame for each box, with parents to the left of their children. */
function runDagre({ boxes, relationships }: Diagram): Frame[] {
  const graph = new Graph();
  graph.setGraph({ rankdir: 'LR', nodesep: BOX_GAP, edgesep: 8 });
  // dagre keys plain objects by node name, so a table named "constructor" needs a prefix.
  const getNodeName = (id: string): string => `box:${id}`;
  // dagre breaks ties by insertion order, so sorting lists siblings by name.
  for (const box of sortBy(boxes, ['id'])) {
    graph.setNode(getNodeName(box.id), {
      width: BOX_WIDTH,
      height: getBoxHeight(box),
    });
  }

  // Longer edges spread a parent's many leaves over several columns instead of one tall one.
  const degrees = countDegrees(relationships);
  const leafCounts = new Map<string, number>();
  for (const { parentId, childId } of sortBy(relationships, ['childId'])) {
    let minlen = 1;
    if (degrees.get(childId) === 1) {
      const leafCount = (leafCounts.get(parentId) ?? 0) + 1;
      leafCounts.set(parentId, leafCount);
      minlen = Math.ceil(leafCount / MAX_LEAVES_PER_COLUMN);
    }
    graph.setEdge(getNodeName(parentId), getNodeName(childId), { minlen });
  }

  layout(graph, { useDynamic: false });
  return boxes.map(({ id }) => {
    const { x, y, width, height }: Rect = graph.node(getNodeName(id));
    return { id, x, y: Math.round(y - height / 2), width, height };
  });
}

function getStackHeight(frames: Frame[]): number {
  return sumBy(frames, ({ height }) => height + BOX_GAP) - BOX_GAP;
}

/** dagre leaves room for lines to bend around boxes. Ours do not, so the gaps shrink until one column has none to spare. */
export function layOutCluster(cluster: Diagram): Block {
  const frames =
    cluster.boxes.length > 1
      ? runDagre(cluster)
      : cluster.boxes.map(box => getFrame(box, { x: 0, y: 0 }));
  const bounds = getBounds(frames);
  const columns = [...group(sortBy(frames, ['x', 'y']), ({ x }) => x).values()];
  const blockHeight = Math.max(...columns.map(getStackHeight));

  const cells = columns.flatMap((column, columnIndex) => {
    const stackHeight = getStackHeight(column);
    const gapRatio =
      (blockHeight - stackHeight) / Math.max(bounds.height - stackHeight, 1);
    return column.map(({ id, y, height }, rowIndex) => {
      const minY = getStackHeight(column.slice(0, rowIndex)) + BOX_GAP;
      const extraY = (y - bounds.y - minY) * gapRatio;
      return { id, columnIndex, y: minY + Math.round(extraY), height };
    });
  });
  return { cells, columnCount: columns.length, height: blockHeight };
}
