import { range } from 'es-toolkit';
import type { Table } from '../../src/database/schema';
import type { Frame } from '../../src/erd/box';
import { buildDiagram, type Diagram } from '../../src/erd/diagram';
import { isIntersecting } from '../../src/erd/geometry';
import { buildScene } from '../../src/erd/scene';
import { buildTable, SAMPLE_DATABASE } from './sample-schema';

/** Builds a table with an id and one foreign key for each of `parentNames`. */
export function buildChildTable(name: string, parentNames: string[]): Table {
  const keyColumns = parentNames.map((parentName, index) => [
    `key_${index}`,
    { references: `${parentName}.id` },
  ]);
  return buildTable(name, { id: 'int', ...Object.fromEntries(keyColumns) });
}

export function buildPlainColumns(columnCount: number) {
  return Object.fromEntries(
    range(columnCount).map(index => [`value_${index}`, 'int']),
  );
}

export function buildTestDiagram(tables: Table[]): Diagram {
  return buildDiagram({ database: SAMPLE_DATABASE, fetchedAt: '', tables });
}

/** `positions` has a point for each table name. */
export function buildTestScene(tables: Table[], positions) {
  return buildScene(
    buildTestDiagram(tables),
    new Map(Object.entries(positions)),
  );
}

export function listOverlappingFrames(frames: Frame[]): Frame[] {
  return frames.filter(frame =>
    frames.some(other => other !== frame && isIntersecting(frame, other)),
  );
}
