import { appendToGroup } from '@domain/append-to-group';
import {
  calculateDistanceM,
  calculatePlanarDistanceM,
  type Coordinates,
} from '@domain/geometry/coordinates';
import { splitAddress } from '@domain/places/house-numbers';
import type { PlaceCategory, PlaceData, PlaceDetails } from '@domain/places/place';
import {
  findNearestStreetName,
  snapToStreet,
  type StreetGraph,
} from '@domain/streets/street-graph';

import { type Extract, resolveNodes } from './extract';
import {
  calculateCentre,
  createDrafts,
  type PlaceDraft,
  STREET_POINT_SPACING_M,
} from './place-drafts';

/** Places with the same name and category are one place when a chain of such gaps links them. */
const MAX_VENUE_GAP_M = 100;
const MAX_STREET_GAP_M = 600;
const MIN_DISTRICT_STREET_COUNT = 3;
const UNADDRESSED_CATEGORIES: PlaceCategory[] = ['street', 'address', 'area', 'square', 'park'];

function listDrafts(extract: Extract): PlaceDraft[] {
  const getWayNodes = (wayId: number) => resolveNodes(extract, extract.ways.get(wayId)?.refs ?? []);
  return [
    ...[...extract.nodes.values()].flatMap((node) => createDrafts(node.tags, [node])),
    ...[...extract.ways].flatMap(([wayId, { tags }]) => createDrafts(tags, getWayNodes(wayId))),
    ...extract.multipolygons.flatMap(({ tags, members }) =>
      createDrafts(
        tags,
        members.flatMap(({ wayId }) => getWayNodes(wayId)),
      ),
    ),
  ];
}

/** Groups the parts of a street, the platforms of a stop, or a venue mapped twice. */
function groupDuplicates(drafts: readonly PlaceDraft[]): PlaceDraft[][] {
  const groupsByKey = new Map<string, PlaceDraft[][]>();
  for (const draft of drafts) {
    const key = `${draft.category} ${draft.name}`;
    const maxGapM = draft.category === 'street' ? MAX_STREET_GAP_M : MAX_VENUE_GAP_M;
    const groups = groupsByKey.get(key) ?? [];
    const nearGroups = groups.filter((group) =>
      group.some((member) => calculateDistanceM(member, draft) <= maxGapM),
    );
    const otherGroups = groups.filter((group) => !nearGroups.includes(group));
    groupsByKey.set(key, [...otherGroups, [...nearGroups.flat(), draft]]);
  }
  return [...groupsByKey.values()].flat();
}

function findCentralDraft(group: readonly PlaceDraft[]): PlaceDraft {
  const centre = calculateCentre(group);
  return group.reduce((nearest, draft) =>
    calculateDistanceM(draft, centre) < calculateDistanceM(nearest, centre) ? draft : nearest,
  );
}

function mergeGroup(group: readonly PlaceDraft[]): PlaceDraft {
  const central = findCentralDraft(group);
  return {
    ...central,
    englishName: group.find((draft) => draft.englishName)?.englishName ?? null,
    otherNames: [...new Set(group.flatMap((draft) => draft.otherNames))],
    postcode: central.postcode ?? group.find((draft) => draft.postcode)?.postcode,
    points: group.flatMap((draft) => draft.points),
  };
}

/** A venue that fills a building usually shares its name. */
function removeRepeatedBuildings(drafts: readonly PlaceDraft[]): PlaceDraft[] {
  const venuesByName = groupDrafts(drafts, ({ category, name }) =>
    category === 'building' ? undefined : name,
  );
  return drafts.filter(
    (draft) =>
      !draft.isHouseName ||
      !venuesByName
        .get(draft.name)
        ?.some((venue) => calculateDistanceM(venue, draft) <= MAX_VENUE_GAP_M),
  );
}

function groupDrafts(
  drafts: readonly PlaceDraft[],
  getKey: (draft: PlaceDraft) => string | undefined,
) {
  const draftsByKey = new Map<string, PlaceDraft[]>();
  for (const draft of drafts) {
    const key = getKey(draft);
    if (key !== undefined) appendToGroup(draftsByKey, key, draft);
  }
  return draftsByKey;
}

/** Some mappers give every street of a district the district's name as a local name. */
function removeDistrictNames(drafts: readonly PlaceDraft[]): PlaceDraft[] {
  const streetNamesByOtherName = new Map<string, string[]>();
  for (const { name, otherNames } of drafts.filter(({ category }) => category === 'street')) {
    otherNames.forEach((otherName) => appendToGroup(streetNamesByOtherName, otherName, name));
  }
  const isDistrict = (otherName: string) =>
    new Set(streetNamesByOtherName.get(otherName)).size >= MIN_DISTRICT_STREET_COUNT;
  return drafts.map((draft) => ({
    ...draft,
    otherNames: draft.otherNames.filter((otherName) => !isDistrict(otherName)),
  }));
}

/** Puts each postcode at the most central place that has it. */
function listPostcodes(drafts: readonly PlaceDraft[]): PlaceDraft[] {
  return [...groupDrafts(drafts, ({ postcode }) => postcode)].map(([postcode, members]) => {
    const { name, address, lat, lon } = findCentralDraft(members);
    const street = splitAddress(address ?? name)?.street ?? null;
    return {
      name: postcode,
      englishName: null,
      category: 'postcode',
      address: street,
      postcode,
      otherNames: [],
      points: [],
      lat,
      lon,
    };
  });
}

/** Drops the points that junctions and parallel carriageways put close together. */
function downsamplePoints(points: readonly Coordinates[]): [number, number][] {
  const retainedPoints: Coordinates[] = [];
  for (const point of points) {
    const isNearby = (other: Coordinates) =>
      calculatePlanarDistanceM(point, other) < STREET_POINT_SPACING_M / 2;
    if (!retainedPoints.some(isNearby)) retainedPoints.push(point);
  }
  // Five decimal places are about 1 m.
  return retainedPoints.map(({ lat, lon }) => [Number(lat.toFixed(5)), Number(lon.toFixed(5))]);
}

function createRow(draft: PlaceDraft, graph: StreetGraph): PlaceData[number] {
  const { name, englishName, category, otherNames, postcode, points, lat, lon } = draft;
  const address = UNADDRESSED_CATEGORIES.includes(category)
    ? null
    : (draft.address ?? findNearestStreetName(graph, draft));
  const details: PlaceDetails = {
    ...(otherNames.length > 0 && { otherNames }),
    ...(postcode && { postcode }),
    ...(points.length > 0 && { points: downsamplePoints(points) }),
  };
  return Object.keys(details).length > 0
    ? [name, englishName, category, address, lat, lon, details]
    : [name, englishName, category, address, lat, lon];
}

/** Returns the named streets, venues, addresses and postcodes that a route can reach. */
export function buildPlaces(extract: Extract, graph: StreetGraph): PlaceData {
  const drafts = removeRepeatedBuildings(listDrafts(extract)).filter((draft) =>
    snapToStreet(graph, draft),
  );
  return [
    ...removeDistrictNames(groupDuplicates(drafts).map(mergeGroup)),
    ...listPostcodes(drafts),
  ].map((draft) => createRow(draft, graph));
}
