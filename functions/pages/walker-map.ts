import { mdiFlagCheckered, mdiMapMarkerOff, mdiMapMarkerRadius } from '@mdi/js';
import { html } from 'hono/html';

import { type Coordinates, isWithinBounds } from '@domain/geometry/coordinates';
import type { LocationFix } from '@domain/schemas/location';

import type { FunctionDependencies } from '../dependencies';
import { formatCoordinates } from '../emails/wording';
import {
  createMapProjection,
  createRouteProjection,
  MAP_RADIUS_PX,
  type MapProjection,
  type Point,
  STREET_SCALE,
} from './map-projection';
import { readNearbyFeatures } from './nearby-features';
import { getInitial, type Html, renderIcon } from './page-layout';
import { PIN_PATH, renderStreetMap } from './street-map';

const VIEW_BOX = `${-MAP_RADIUS_PX} ${-MAP_RADIUS_PX} ${2 * MAP_RADIUS_PX} ${2 * MAP_RADIUS_PX}`;

export interface WalkerMap {
  /** Maps of the same kind have the same regions. */
  kind: 'streets' | 'outside' | 'unavailable';
  content: Html;
}

interface WalkRoute {
  line: readonly Coordinates[];
  destination: Coordinates;
}

interface WalkerMapOptions {
  name: string;
  fix: LocationFix | null;
  isLive: boolean;
  trail: readonly Coordinates[];
  /** Given for a followed walk. */
  route?: WalkRoute;
  /** The key of the streets that the browser already shows, which are then not sent again. */
  knownMapKey: string | undefined;
}

function renderMapMessage(icon: string, title: string, detail: string): Html {
  return html`<div class="map" data-region="map">
    <div class="map-message stack">
      <div class="emblem danger">${renderIcon(icon)}</div>
      <strong>${title}</strong>
      <p class="secondary">${detail}</p>
    </div>
  </div>`;
}

function renderMarker(
  projection: MapProjection,
  fix: LocationFix,
  name: string,
  isLive: boolean,
): Html {
  const { x, y } = projection.projectPosition(fix);
  const accuracyPx = Math.round(
    Math.min(fix.accuracyM * projection.pixelsPerMetre, 2 * MAP_RADIUS_PX),
  );
  return html`<g data-region="marker" class="${isLive && 'live'}" transform="translate(${x} ${y})">
    <circle class="accuracy" r="${accuracyPx}" />
    <circle class="halo pulse" r="46" />
    <circle class="halo" r="31" />
    <circle class="avatar" r="19" />
    <text class="initial">${getInitial(name)}</text>
  </g>`;
}

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function renderTrail(points: Point[]): Html {
  return html`<polyline data-region="trail" class="trail" points="${formatPoints(points)}" />`;
}

function renderRoute({ projectPosition }: MapProjection, { line, destination }: WalkRoute): Html {
  const points = formatPoints(line.map(projectPosition));
  const { x, y } = projectPosition(destination);
  return html`<g data-region="route">
    <polyline class="route route-casing" points="${points}" />
    <polyline class="route" points="${points}" />
    <g class="destination" transform="translate(${x} ${y})">
      <path class="pin" d="${PIN_PATH}" />
      <path d="${mdiFlagCheckered}" transform="translate(-9 -30) scale(0.75)" />
    </g>
  </g>`;
}

export async function renderWalkerMap(
  dependencies: FunctionDependencies,
  { name, fix, isLive, trail, route, knownMapKey }: WalkerMapOptions,
): Promise<WalkerMap> {
  const { town } = dependencies;
  if (!fix) {
    const detail = `The map appears here as soon as ${name}’s phone sends one.`;
    return {
      kind: 'unavailable',
      content: renderMapMessage(mdiMapMarkerOff, 'No position yet', detail),
    };
  }
  if (!isWithinBounds(fix, town.config.bounds)) {
    const detail = `Our map doesn’t reach this far. ${route ? `${name} is at these coordinates.` : `Use “Open in Maps” to see where ${name} is.`}`;
    return {
      kind: 'outside',
      content: renderMapMessage(mdiMapMarkerRadius, formatCoordinates(fix), detail),
    };
  }

  const projection = route
    ? createRouteProjection(fix, [...route.line, route.destination])
    : createMapProjection(fix);
  const isUnchanged = projection.key === knownMapKey;
  const streets =
    !isUnchanged &&
    renderStreetMap(
      dependencies.loadBasemap(),
      projection.pixelsPerMetre < STREET_SCALE
        ? []
        : await readNearbyFeatures(dependencies, projection.bounds),
      projection,
    );
  const trailPoints = [...trail, fix].map(projection.projectPosition);
  const content = html`<div class="map">
    <svg viewBox="${VIEW_BOX}" role="img" aria-label="Street map of ${name}’s position">
      <g data-region="streets" data-map-key="${projection.key}" ${isUnchanged && 'data-unchanged'}>
        ${streets}
      </g>
      ${route ? renderRoute(projection, route) : renderTrail(trailPoints)}
      ${renderMarker(projection, fix, name, isLive)}
    </svg>
    <small class="map-credit">${town.config.credit}</small>
  </div>`;
  return { kind: 'streets', content };
}
