import {
  calculateBounds,
  calculateDistanceM,
  type Coordinates,
  roundCoordinates,
} from '@domain/geometry/coordinates';
import { calculateLineLengthM, getPointAtOffset } from '@domain/geometry/polyline';
import { MAX_NAME_LENGTH } from '@domain/limits';
import type { Place, PlaceCategory, PlaceData } from '@domain/places/place';
import {
  findNearestStreetName,
  snapToStreet,
  type StreetGraph,
} from '@domain/streets/street-graph';

import { type Extract, resolveNodes, type Tags } from './extract';
import { getPlaceCategory } from './place-categories';
import { isTunnel, WALKABLE_HIGHWAYS } from './walking-rules';

type PlaceDraft = Omit<Place, 'id'>;

/** Places with the same name and category are one place when a chain of such gaps links them. */
const MAX_VENUE_GAP_M = 100;
const MAX_STREET_GAP_M = 600;
const UNADDRESSED_CATEGORIES: PlaceCategory[] = ['street', 'address', 'area', 'square', 'park'];

function calculateCentre(points: readonly Coordinates[]): Coordinates {
  const { minLat, minLon, maxLat, maxLon } = calculateBounds(points);
  return { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
}

/** A destination's label has a length limit, so a longer name could not be routed to. */
function cleanName(name: string | undefined): string | null {
  return name?.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH).trim() || null;
}

/** Returns the named place and the address that an element describes. */
function createDrafts(tags: Tags, points: readonly Coordinates[]): PlaceDraft[] {
  const name = cleanName(tags.name);
  const street = tags['addr:street'];
  const houseNumber = tags['addr:housenumber'];
  const address = street && houseNumber ? cleanName(`${houseNumber} ${street}`) : null;
  if (points.length === 0 || !(name || address)) return [];

  const isStreet = WALKABLE_HIGHWAYS.has(tags.highway ?? '') && !isTunnel(tags);
  const streetCategory = tags.area === 'yes' || tags.type === 'multipolygon' ? 'square' : 'street';
  const category = getPlaceCategory(tags) ?? (isStreet ? streetCategory : null);
  const position = roundCoordinates(
    category === 'street'
      ? getPointAtOffset(points, calculateLineLengthM(points) / 2)
      : calculateCentre(points),
  );

  const drafts: PlaceDraft[] = [];
  if (name && category) {
    const englishName = tags['name:en'] === name ? null : cleanName(tags['name:en']);
    drafts.push({ name, englishName, category, address, ...position });
  }
  if (address) {
    drafts.push({
      name: address,
      englishName: null,
      category: 'address',
      address: null,
      ...position,
    });
  }
  return drafts;
}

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

function mergeGroup(group: readonly PlaceDraft[]): PlaceDraft {
  const centre = calculateCentre(group);
  const central = group.reduce((nearest, draft) =>
    calculateDistanceM(draft, centre) < calculateDistanceM(nearest, centre) ? draft : nearest,
  );
  return { ...central, englishName: group.find((draft) => draft.englishName)?.englishName ?? null };
}

/** Returns the named streets, venues and addresses that a route can reach. */
export function buildPlaces(extract: Extract, graph: StreetGraph): PlaceData {
  const reachableDrafts = listDrafts(extract).filter((draft) => snapToStreet(graph, draft));
  return groupDuplicates(reachableDrafts)
    .map(mergeGroup)
    .map(({ name, englishName, category, address, lat, lon }) => [
      name,
      englishName,
      category,
      UNADDRESSED_CATEGORIES.includes(category)
        ? null
        : (address ?? findNearestStreetName(graph, { lat, lon })),
      lat,
      lon,
    ]);
}
