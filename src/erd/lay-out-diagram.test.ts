import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildChildTable,
  buildTestDiagram,
  listOverlappingFrames,
} from '../../test/fakes/build-erd';
import { buildTable, SAMPLE_TABLES } from '../../test/fakes/sample-schema';
import { listFrames } from './box';
import { getBounds } from './geometry';
import { layOutDiagram } from './lay-out-diagram';

async function layOutTables(tables) {
  const diagram = buildTestDiagram(tables);
  return listFrames(diagram.boxes, await layOutDiagram(diagram));
}

function buildHubTables(tableCount) {
  return range(tableCount).map(index => buildChildTable(`t${index}`, ['t0']));
}

function buildChainTables(tableCount) {
  return range(tableCount).map(index =>
    buildChildTable(`t${index}`, [`t${Math.max(index - 1, 0)}`]),
  );
}

afterEach(() => jest.restoreAllMocks());

it('positions each parent to the left of its children', async () => {
  const diagram = buildTestDiagram(SAMPLE_TABLES);

  const positions = await layOutDiagram(diagram);

  for (const { parentId, childId } of diagram.relationships) {
    expect(positions.get(parentId).x).toBeLessThan(positions.get(childId).x);
  }
});

it('overlaps no boxes, with cycles, self-references and parallel keys', async () => {
  const parentIndexes = fc.array(fc.array(fc.nat(), { maxLength: 4 }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(parentIndexes, async lists => {
      const frames = await layOutTables(
        lists.map((parents, index) =>
          buildChildTable(
            `t${index}`,
            parents.map(parent => `t${parent % lists.length}`),
          ),
        ),
      );

      expect(frames).toHaveLength(lists.length);
      expect(getBounds(frames)).toMatchObject({ x: 0, y: 0 });
      expect(listOverlappingFrames(frames)).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

it('packs unrelated tables into a block, in name order', async () => {
  const frames = await layOutTables(
    [...'abcdef'].map(name => buildTable(name)),
  );

  expect(frames.map(({ x, y }) => [x, y])).toEqual([
    [0, 0],
    [296, 0],
    [0, 107],
    [296, 107],
    [0, 214],
    [296, 214],
  ]);
});

it.each([20, 5000])(
  'keeps %i tables that reference one hub about as wide as tall',
  async tableCount => {
    const frames = await layOutTables(buildHubTables(tableCount));

    const { width, height } = getBounds(frames);
    expect(frames).toHaveLength(tableCount);
    expect(Math.max(width / height, height / width)).toBeLessThan(2);
  },
);

it('accepts table names that are properties of Object', async () => {
  const frames = await layOutTables([
    buildTable('constructor'),
    buildChildTable('__proto__', ['constructor']),
  ]);

  expect(frames.map(({ x }) => x)).toEqual([0, 296]);
});

it('yields to a timer, which can abort it', async () => {
  let currentTime = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 20));
  const controller = new AbortController();
  setTimeout(() => controller.abort());

  const layout = layOutDiagram(
    buildTestDiagram(buildChainTables(200)),
    controller.signal,
  );

  await expect(layout).rejects.toThrow('aborted');
});

it('works without a built-in structuredClone, as on Hermes', async () => {
  const builtIn = globalThis.structuredClone;
  delete globalThis.structuredClone;
  try {
    await jest.isolateModulesAsync(async () => {
      const positions = await require('./lay-out-diagram').layOutDiagram(
        buildTestDiagram(SAMPLE_TABLES),
      );

      expect(positions.size).toBe(SAMPLE_TABLES.length);
    });
  } finally {
    globalThis.structuredClone = builtIn;
  }
});
