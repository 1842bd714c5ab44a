import { mdiMapMarkerOff, mdiMapMarkerRadius } from '@mdi/js';
import { html } from 'hono/html';

import { type Coordinates, isWithinBounds } from '@domain/geometry/coordinates';
import type { LocationFix } from '@domain/schemas/location';

import type { FunctionDependencies } from '../dependencies';
import { formatCoordinates } from '../emails/wording';
import { createMapProjection, MAP_RADIUS_PX, PIXELS_PER_METRE, type Point } from './map-projection';
import { readNearbyFeatures } from './nearby-features';
import { getInitial, type Html, renderIcon } from './page-layout';
import { renderStreetMap } from './street-map';

const VIEW_BOX = `${-MAP_RADIUS_PX} ${-MAP_RADIUS_PX} ${2 * MAP_RADIUS_PX} ${2 * MAP_RADIUS_PX}`;

export interface SosMap {
  /** Maps of the same kind have the same regions. */
  kind: 'streets' | 'outside' | 'unavailable';
  content: Html;
}

interface SosMapOptions {
  name: string;
  fix: LocationFix | null;
  isLive: boolean;
  trail: readonly Coordinates[];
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

function renderMarker({ x, y }: Point, accuracyM: number, name: string, isLive: boolean): Html {
  const accuracyPx = Math.round(Math.min(accuracyM * PIXELS_PER_METRE, 2 * MAP_RADIUS_PX));
  return html`<g data-region="marker" class="${isLive && 'live'}" transform="translate(${x} ${y})">
    <circle class="accuracy" r="${accuracyPx}" />
    <circle class="halo pulse" r="46" />
    <circle class="halo" r="31" />
    <circle class="avatar" r="19" />
    <text class="initial">${getInitial(name)}</text>
  </g>`;
}

function renderTrail(points: Point[]): Html {
  const pointList = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return html`<polyline data-region="trail" class="trail" points="${pointList}" />`;
}

export async function renderSosMap(
  dependencies: FunctionDependencies,
  { name, fix, isLive, trail, knownMapKey }: SosMapOptions,
): Promise<SosMap> {
  const { town } = dependencies;
  if (!fix) {
    const detail = `The map appears here as soon as ${name}’s phone sends one.`;
    return {
      kind: 'unavailable',
      content: renderMapMessage(mdiMapMarkerOff, 'No position yet', detail),
    };
  }
  if (!isWithinBounds(fix, town.config.bounds)) {
    const detail = `Our map doesn’t reach this far. Use “Open in Maps” to see where ${name} is.`;
    return {
      kind: 'outside',
      content: renderMapMessage(mdiMapMarkerRadius, formatCoordinates(fix), detail),
    };
  }

  const projection = createMapProjection(fix);
  const isUnchanged = projection.key === knownMapKey;
  const streets =
    !isUnchanged &&
    renderStreetMap(
      dependencies.loadBasemap(),
      await readNearbyFeatures(dependencies, projection.bounds),
      projection,
    );
  const trailPoints = [...trail, fix].map(projection.projectPosition);
  const content = html`<div class="map">
    <svg viewBox="${VIEW_BOX}" role="img" aria-label="Street map of ${name}’s position">
      <g data-region="streets" data-map-key="${projection.key}" ${isUnchanged && 'data-unchanged'}>
        ${streets}
      </g>
      ${renderTrail(trailPoints)}
      ${renderMarker(projection.projectPosition(fix), fix.accuracyM, name, isLive)}
    </svg>
    <small class="map-credit">${town.config.credit}</small>
  </div>`;
  return { kind: 'streets', content };
}
