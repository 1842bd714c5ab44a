import { runAllSteps } from '@domain/incremental-task';
import { createTownPlanner } from '@domain/routing/town-planner';
import { destinationSchema } from '@domain/schemas/route';
import { precomputeStreetsInSteps } from '@domain/streets/precompute-streets';
import { findNearestStreetName } from '@domain/streets/street-graph';
import { calculateWalkedDistanceM } from '@domain/streets/walked-distances';
import { createTown } from '@domain/town/town';

import { bundledTown } from '../../../../bundled-town';
import { buildStreets } from '../../../../scripts/town/build-streets';
import bundledStreets from '../../../../town/streets.json';
import { createGrid, getPoint } from '../../../support/street-grid';

function createGridTown() {
  const { extract } = createGrid('a----b\n     c', {
    ab: { name: 'High Street' },
    bc: { highway: 'footway' },
  });
  const files = {
    config: bundledTown.config,
    loadStreets: jest.fn(() => buildStreets(extract)),
    loadPlaces: jest.fn(() => []),
  };
  return { files, town: createTown(files) };
}

it('loads no large file at creation', () => {
  const { files } = createGridTown();

  expect(files.loadStreets).not.toHaveBeenCalled();
  expect(files.loadPlaces).not.toHaveBeenCalled();
});

it('loads the street graph once', () => {
  const { town } = createGridTown();

  expect(town.getStreetGraph()).toBe(town.getStreetGraph());
});

it('names the nearest street from an unnamed path', () => {
  expect(findNearestStreetName(createGridTown().town.getStreetGraph(), getPoint(100, -40))).toBe(
    'High Street',
  );
});

it('names no street from far away', () => {
  expect(
    findNearestStreetName(createGridTown().town.getStreetGraph(), getPoint(0, 200)),
  ).toBeNull();
});

it('plans a route in a town of format version 1', () => {
  const town = createTown({
    config: { ...bundledTown.config, formatVersion: 1 },
    loadStreets: () => ({
      junctionCount: 2,
      names: ['High Street'],
      edges: [[0, 1, 0, 'street', false, '_hgcaB~qa}C?_|B']],
    }),
    loadPlaces: () => [],
  });

  const route = createTownPlanner(town).planShortestRoute(
    { origin: getPoint(0), destination: getPoint(100) },
    0,
  );

  expect(route).toMatchObject({ distanceM: 100, mainStreet: 'High Street' });
});

describe('the bundled town', () => {
  const places = bundledTown.getPlaces();

  it('stores the street cells that the current code calculates', () => {
    const { edgeCells } = runAllSteps(precomputeStreetsInSteps(bundledStreets));

    expect(bundledStreets.precomputed.edgeCells).toEqual(edgeCells);
  });

  it('has a walk from the centre to every place', () => {
    const graph = bundledTown.getStreetGraph();

    const distancesM = places.map((place) =>
      calculateWalkedDistanceM(graph, bundledTown.config.centre, place),
    );

    expect(places.length).toBeGreaterThan(0);
    expect(places.filter((_place, index) => distancesM[index] === null)).toEqual([]);
  });

  it('has only places that are valid destinations', () => {
    expect(
      places.filter(
        (place) => !destinationSchema.safeParse({ ...place, label: place.name }).success,
      ),
    ).toEqual([]);
  });
});
