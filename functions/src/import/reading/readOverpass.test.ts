import { buildJson, parseFixture } from '../../../../testing/importFiles';

const PARK_TAGS = { leisure: 'park', name: 'Parc des Saules' };

const NODES = [
  { type: 'node', id: 1, lat: 46.2, lon: 6.14, tags: { barrier: 'gate' } },
  { type: 'node', id: 2, lat: 46.2, lon: 6.142 },
  { type: 'node', id: 3, lat: 46.202, lon: 6.142 },
  { type: 'node', id: 4, lat: 46.202, lon: 6.14 },
];

it('builds a way from the nodes that it references, which are not rows themselves', async () => {
  const elements = [...NODES, { type: 'way', id: 10, nodes: [1, 2, 3, 4, 1], tags: PARK_TAGS }];

  expect(await parseFixture(buildJson({ elements }))).toMatchObject({
    records: [
      { id: 'osm-way-10', fields: { name: 'Parc des Saules', category: 'park', lat: 46.201, lon: 6.141 } },
    ],
    refusals: [],
  });
});

it('joins the member ways of a relation into one ring', async () => {
  const members = [10, 11].map((ref) => ({ type: 'way', ref, role: 'outer' }));
  const elements = [
    ...NODES,
    { type: 'way', id: 10, nodes: [1, 2, 3] },
    { type: 'way', id: 11, nodes: [3, 4, 1] },
    { type: 'relation', id: 20, members, tags: { type: 'multipolygon', landuse: 'cemetery' } },
  ];

  const { fields } = await parseFixture(buildJson({ elements }), 'red-zones');

  expect(fields.map(({ name, polygon }) => [name, polygon.length])).toEqual([['Cimetière', 4]]);
});

it('places a way at its centre when the file has no nodes', async () => {
  const elements = [
    { type: 'way', id: 10, nodes: [1, 2, 3, 1], center: { lat: 46.21, lon: 6.15 }, tags: PARK_TAGS },
  ];

  expect((await parseFixture(buildJson({ elements }))).fields).toMatchObject([{ lat: 46.21, lon: 6.15 }]);
});

it('refuses a way that lacks one of its nodes', async () => {
  const elements = [
    ...NODES,
    { type: 'way', id: 10, nodes: [1, 2, 3, 4, 1], tags: PARK_TAGS },
    { type: 'way', id: 11, nodes: [1, 2, 3, 99, 1], tags: PARK_TAGS },
  ];

  const { refusals } = await parseFixture(buildJson({ elements }), 'red-zones');

  expect(refusals).toMatchObject([{ row: 2, cause: 'missingCoordinates' }]);
});

describe('a relation', () => {
  const OUTER_WAY = { type: 'way', id: 10, nodes: [1, 2, 3, 4, 1] };

  function buildRelation(...members) {
    return {
      type: 'relation',
      id: 20,
      members: members.map((member) => ({ type: 'way', role: 'outer', ...member })),
      tags: { type: 'multipolygon', landuse: 'cemetery' },
    };
  }

  it.each([
    ['a node of its way', [{ ...OUTER_WAY, nodes: [1, 2, 3, 99, 1] }, buildRelation({ ref: 10 })]],
    ['one of its ways', [OUTER_WAY, buildRelation({ ref: 10 }, { ref: 99, role: 'inner' })]],
  ])('is refused when the file lacks %s', async (_component, elements) => {
    const playground = { ...OUTER_WAY, id: 11, tags: { leisure: 'playground' } };

    const { refusals } = await parseFixture(
      buildJson({ elements: [...NODES, playground, ...elements] }),
      'red-zones',
    );

    expect(refusals).toMatchObject([{ row: 2, cause: 'missingCoordinates' }]);
  });

  it('is built from the geometry that its members carry', async () => {
    const geometry = [...NODES, NODES[0]].map(({ lat, lon }) => ({ lat, lon }));

    const { fields } = await parseFixture(
      buildJson({ elements: [buildRelation({ ref: 10, geometry })] }),
      'red-zones',
    );

    expect(fields[0].polygon).toHaveLength(4);
  });
});

it('keeps the outline of a way that the file repeats without its tags', async () => {
  const way = { type: 'way', id: 10, nodes: [1, 2, 3, 4, 1] };
  const elements = [{ ...way, tags: PARK_TAGS }, way, ...NODES];

  expect((await parseFixture(buildJson({ elements }))).fields).toMatchObject([{ lat: 46.201, lon: 6.141 }]);
});

it('rejects the partial result of a query that timed out', async () => {
  const elements = [{ ...NODES[1], tags: PARK_TAGS }];
  const remark = 'runtime error: Query timed out in "print" at line 5 after 26 seconds.';

  expect((await parseFixture(buildJson({ elements, remark }))).fileProblem).toMatchObject({
    cause: 'incompleteFile',
  });
});
