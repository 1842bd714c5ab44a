import { createGrid, FRIDAY_NIGHT, FRIDAY_NOON, getPoint } from '../../../support/street-grid';

// The shortcut from a to b passes s, and p, q, u and t are the corners of an area around it.
const BLOCK = `
     p---q
  a----s----b
  |  t---u  |
  c---------d`;
const SHORTCUT = 'asb';
const DETOUR = 'acdb';
const FOOTWAY = { highway: 'footway' };
const MALL = { building: 'retail', shop: 'mall', opening_hours: 'Mo-Sa 08:00-18:00' };

function planBlock({
  way = FOOTWAY,
  node = {},
  area = null,
  atMs = FRIDAY_NIGHT,
  isStepFree = false,
}) {
  const grid = createGrid(BLOCK, { asb: way, acdb: {} }, { s: node });
  if (area) grid.addWay('pqutp', area);
  const request = { origin: grid.nodes.a, destination: grid.nodes.b, preferences: { isStepFree } };
  const route = grid.getPlanner().planShortestRoute(request, atMs);
  return { ...route, letters: grid.describeRoute(route) };
}

describe('a way', () => {
  it.each([
    { highway: 'footway' },
    { highway: 'steps' },
    { highway: 'cycleway' },
    { highway: 'trunk_link' },
    { oneway: '-1' },
    { access: 'private', foot: 'yes' },
    { access: 'permissive' },
    { foot: 'yes', 'access:conditional': 'no @ (19:00-07:00)' },
    { 'access:conditional': 'no @ (weight>7.5)' },
    { opening_hours: '24/7' },
    { highway: 'trunk', sidewalk: 'both' },
    { highway: 'trunk', 'sidewalk:left': 'yes', 'sidewalk:right': 'no', maxspeed: '50 mph' },
    { highway: 'primary', sidewalk: 'no', maxspeed: '20 mph' },
    { highway: 'residential', sidewalk: 'no' },
  ])('is used when tagged %j', (way) => {
    expect(planBlock({ way }).letters).toBe(SHORTCUT);
  });

  it.each([
    ...['no', 'private', 'customers', 'permit', 'residents', 'delivery', 'customers;delivery'].map(
      (access) => ({ access }),
    ),
    { access: 'yes', foot: 'no' },
    { 'access:foot': 'private' },
    { foot: 'use_sidepath' },
    { locked: 'yes' },
    { opening_hours: 'closed' },
    { highway: 'motorway' },
    { highway: 'construction' },
    { highway: 'corridor' },
    { highway: 'footway', indoor: 'yes' },
    { route: 'ferry' },
    { highway: 'trunk', sidewalk: 'no', maxspeed: '50 mph' },
    { highway: 'trunk', sidewalk: 'none' },
    { highway: 'secondary', 'sidewalk:both': 'no', maxspeed: '70', foot: 'yes' },
    { highway: 'primary', sidewalk: 'separate', maxspeed: '40 mph' },
    { highway: 'primary', maxspeed: '60 mph' },
    { highway: 'primary', 'maxspeed:type': 'GB:nsl_dual' },
  ])('is never used when tagged %j', (way) => {
    expect(planBlock({ way, atMs: FRIDAY_NOON }).letters).toBe(DETOUR);
  });
});

describe('a node', () => {
  it.each([
    { barrier: 'gate' },
    { barrier: 'gate', locked: 'no' },
    { barrier: 'gate', access: 'private', foot: 'yes' },
    { barrier: 'bollard' },
    { barrier: 'lift_gate', locked: 'yes' },
    { amenity: 'toilets', access: 'customers' },
  ])('is passed when tagged %j', (node) => {
    expect(planBlock({ node }).letters).toBe(SHORTCUT);
  });

  it.each([
    { barrier: 'wall' },
    { barrier: 'fence' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'gate', access: 'permit' },
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', locked: 'yes', foot: 'yes' },
    { entrance: 'yes', access: 'private' },
    { entrance: 'emergency' },
    { door: 'hinged', locked: 'yes' },
    { foot: 'no' },
  ])('always blocks when tagged %j', (node) => {
    expect(planBlock({ node, atMs: FRIDAY_NOON }).letters).toBe(DETOUR);
  });

  it('can be walked up to when it is a closed gate', () => {
    const grid = createGrid(
      BLOCK,
      { asb: FOOTWAY, acdb: {} },
      { s: { barrier: 'gate', opening_hours: '08:00-18:00' } },
    );
    const request = { origin: grid.nodes.a, destination: getPoint(90, -40) };

    expect(grid.getPlanner().planShortestRoute(request, FRIDAY_NIGHT)).toMatchObject({
      distanceM: 90,
      shortfallM: 0,
    });
  });
});

describe('hours', () => {
  const DAYTIME_TAGS = [
    { opening_hours: '08:00-18:00' },
    { opening_hours: 'Mo-Fr 07:00-19:00; Sa,Su 07:00-24:00' },
    { opening_hours: 'sunrise-sunset' },
    { opening_hours: 'Apr-Sep 07:00-21:00; Oct-Mar 08:00-17:00' },
    { foot: 'yes', 'foot:conditional': 'no @ (19:00-07:00)' },
    { 'access:conditional': 'no @ (dusk-dawn)' },
    { 'access:conditional': 'private @ 22:00-06:00' },
    { 'access:conditional': 'no @ (Mo-Th 18:00-06:00; Fr 22:00-06:00)' },
    { 'access:conditional': 'no @ (Su); no @ (Fr 22:00-06:00)' },
    { access: 'no', 'foot:conditional': 'yes @ (Mo-Sa 08:00-20:00)' },
    { 'foot:conditional': 'permissive @ sunrise-sunset' },
    { 'locked:conditional': 'yes @ (20:00-06:00)' },
  ];

  it.each([
    ...DAYTIME_TAGS.map((tags) => ({ way: { ...FOOTWAY, ...tags } })),
    ...DAYTIME_TAGS.map((tags) => ({ node: { barrier: 'gate', ...tags } })),
    { area: { leisure: 'park', opening_hours: '08:00-18:00' } },
    { area: { shop: 'mall', opening_hours: '08:00-18:00' } },
  ])('of %j allow a walk at noon and not at night', (block) => {
    expect(
      [FRIDAY_NOON, FRIDAY_NIGHT].map((atMs) => planBlock({ ...block, atMs }).letters),
    ).toEqual([SHORTCUT, DETOUR]);
  });

  it.each([
    ['2027-07-16T16:15Z', SHORTCUT],
    ['2027-07-16T16:45Z', DETOUR],
  ])('end 30 minutes early in local time, so %s gives %s', (time, expected) => {
    const way = { opening_hours: '08:00-18:00' };

    expect(planBlock({ way, atMs: Date.parse(time) }).letters).toBe(expected);
  });

  it('of a way and of its gate must both allow the walk', () => {
    const block = {
      way: { opening_hours: '08:00-18:00' },
      node: { barrier: 'gate', opening_hours: '14:00-24:00' },
    };

    expect(planBlock({ ...block, atMs: FRIDAY_NOON }).letters).toBe(DETOUR);
  });

  it('end a route outside a park whose gates are closed', () => {
    const gate = { barrier: 'gate', opening_hours: '08:00-18:00' };
    const grid = createGrid('a---------g--z', { ag: {}, gz: FOOTWAY }, { g: gate });
    const request = { origin: grid.nodes.a, destination: grid.nodes.z };

    expect(grid.getPlanner().planShortestRoute(request, FRIDAY_NIGHT)).toMatchObject({
      distanceM: 199,
      shortfallM: 61,
    });
  });
});

describe('a way within the outline of a building', () => {
  it.each([
    [{}, MALL],
    [{ level: '0', covered: 'yes' }, MALL],
    [{ tunnel: 'building_passage' }, MALL],
    [{ highway: 'pedestrian', covered: 'yes' }, MALL],
    [{}, { building: 'office' }],
    [{ level: '-1', tunnel: 'yes' }, { building: 'train_station' }],
  ])('is never used when tagged %j in %j', (tags, area) => {
    expect(planBlock({ way: { ...FOOTWAY, ...tags }, area, atMs: FRIDAY_NOON }).letters).toBe(
      DETOUR,
    );
  });

  it.each([
    [{ tunnel: 'building_passage' }, { building: 'office' }],
    [{ covered: 'colonnade' }, { building: 'office' }],
    [{ tunnel: 'yes' }, { building: 'office' }],
    [{ highway: 'residential' }, { building: 'office' }],
    [{}, { building: 'roof' }],
  ])('is used when tagged %j in %j', (tags, area) => {
    expect(planBlock({ way: { ...FOOTWAY, ...tags }, area }).distanceM).toBe(200);
  });

  it('is not used when it is a passage with a door', () => {
    const way = { ...FOOTWAY, tunnel: 'building_passage' };

    expect(
      planBlock({ way, node: { entrance: 'main' }, area: { building: 'office' } }).letters,
    ).toBe(DETOUR);
  });
});

describe('a park warning', () => {
  it.each([
    { leisure: 'park' },
    { leisure: 'garden' },
    { natural: 'wood' },
    { landuse: 'cemetery' },
  ])('is given for a path in %j', (area) => {
    expect(planBlock({ area }).warnings).toMatchObject([{ kind: 'park' }]);
  });

  it.each([{ ...FOOTWAY, footway: 'sidewalk' }, { highway: 'residential' }])(
    'is not given for %j',
    (way) => {
      expect(planBlock({ way, area: { leisure: 'park' } }).warnings).toEqual([]);
    },
  );
});

describe('a step-free route', () => {
  const planStepFree = (drawing, ways) => {
    const { getPlanner, nodes } = createGrid(drawing, ways);
    const request = { origin: nodes.a, destination: nodes.z, preferences: { isStepFree: true } };
    return getPlanner().planShortestRoute(request, FRIDAY_NIGHT);
  };

  it.each([
    { way: { highway: 'steps' } },
    { way: { ...FOOTWAY, step_count: '2' } },
    { node: { barrier: 'stile' } },
  ])('avoids %j', (block) => {
    expect(planBlock({ ...block, isStepFree: true }).letters).toBe(DETOUR);
  });

  it('is refused when the destination lies beyond steps', () => {
    expect(() =>
      planStepFree('a---------bc----z', { ab: {}, bc: { highway: 'steps' }, cz: {} }),
    ).toThrow(expect.objectContaining({ reason: 'no_step_free_route' }));
  });

  it('ends at the foot of the steps to a door', () => {
    expect(planStepFree('a---------bz', { ab: {}, bz: { highway: 'steps' } })).toMatchObject({
      distanceM: 200,
      shortfallM: 20,
    });
  });
});

describe('an end', () => {
  // The obstacle lies between the destination and the nearer street, from a to b.
  const BANKS = `
    a-------------------b
    |p-----------------q
    |t-----------------u
    |
    |
    |
    c-------------------d`;

  function planAcross(letters, tags, destination = getPoint(200, -100)) {
    const grid = createGrid(BANKS, { bacd: {} });
    grid.addWay(letters, tags);
    return grid.getPlanner().planShortestRoute({ origin: grid.nodes.a, destination }, FRIDAY_NIGHT)
      .distanceM;
  }

  it.each([
    ['pqutp', { natural: 'water', water: 'canal' }],
    ['ptuqp', { natural: 'water' }],
    ['pq', { waterway: 'canal' }],
    ['qp', { waterway: 'river' }],
    ['pq', { railway: 'rail' }],
    ['qp', { railway: 'light_rail' }],
  ])('does not snap across %s tagged %j', (letters, tags) => {
    expect(planAcross(letters, tags)).toBe(440);
  });

  it.each([
    { railway: 'tram' },
    { railway: 'rail', tunnel: 'yes' },
    { railway: 'rail', bridge: 'viaduct' },
    { waterway: 'river', tunnel: 'culvert' },
  ])('snaps across %j', (tags) => {
    expect(planAcross('pq', tags)).toBe(200);
  });

  it('snaps from a boat to the nearer bank', () => {
    expect(planAcross('pqutp', { natural: 'water' }, getPoint(200, -50))).toBe(200);
  });
});
