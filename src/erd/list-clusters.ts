import { sortBy, uniq } from 'es-toolkit';
import type { Diagram, Relationship } from './diagram';

/** Bounds the duration of one dagre call, which cannot be interrupted and grows faster than linearly. */
const MAX_BOX_COUNT = 24;
const MAX_RELATIONSHIP_COUNT = 36;

/** Returns the number of relationships of each box that has any. */
export function countDegrees(
  relationships: Relationship[],
): Map<string, number> {
  const degrees = new Map<string, number>();
  for (const { childId, parentId } of relationships) {
    degrees.set(childId, (degrees.get(childId) ?? 0) + 1);
    degrees.set(parentId, (degrees.get(parentId) ?? 0) + 1);
  }
  return degrees;
}

/**
 * Splits a diagram into small groups of related boxes, each with the relationships that decide its layout.
 * An unrelated box is a cluster of its own. A relationship to a box outside `boxes` is ignored.
 */
export function listClusters({ boxes, relationships }: Diagram): Diagram[] {
  const clustersByBoxId = new Map<string, Diagram>(
    boxes.map(box => [box.id, { boxes: [box], relationships: [] }]),
  );
  const degrees = countDegrees(relationships);
  // A table's only key comes first. A key to a hub says little about which tables belong together.
  const sortedRelationships = sortBy(
    relationships.filter(({ childId, parentId }) => childId !== parentId),
    [
      ({ childId, parentId }) =>
        (degrees.get(childId) ?? 0) * (degrees.get(parentId) ?? 0),
    ],
  );

  const redundantRelationships: Relationship[] = [];
  for (const relationship of sortedRelationships) {
    const parent = clustersByBoxId.get(relationship.parentId);
    const child = clustersByBoxId.get(relationship.childId);
    if (!parent || !child) {
      continue;
    }
    if (parent === child) {
      redundantRelationships.push(relationship);
    } else if (parent.boxes.length + child.boxes.length <= MAX_BOX_COUNT) {
      parent.boxes.push(...child.boxes);
      parent.relationships.push(...child.relationships, relationship);
      child.boxes.forEach(box => clustersByBoxId.set(box.id, parent));
    }
  }
  for (const relationship of redundantRelationships) {
    const cluster = clustersByBoxId.get(relationship.childId);
    if (cluster && cluster.relationships.length < MAX_RELATIONSHIP_COUNT) {
      cluster.relationships.push(relationship);
    }
  }
  return uniq([...clustersByBoxId.values()]);
}
