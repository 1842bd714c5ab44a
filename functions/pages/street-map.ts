import { mdiHomeHeart } from '@mdi/js';
import { html } from 'hono/html';

import { type Bounds, calculateBounds } from '@domain/geometry/coordinates';
import type { MapFeature } from '@domain/schemas/feature';
import type { Basemap, BasemapProperties } from '@domain/town/basemap';

import { type MapProjection, type Point, STREET_SCALE } from './map-projection';
import { placeStreetLabels } from './street-labels';

type ShapeKind = BasemapProperties['kind'];

interface Shape extends BasemapProperties {
  lines: Point[][];
}

/** Each layer's CSS class and the shapes that it draws, from bottom to top. */
const LAYERS: [className: string, kind: ShapeKind][] = [
  ['park', 'park'],
  ['water', 'water'],
  ['building', 'building'],
  ['rail', 'rail'],
  ['footpath', 'path'],
  ['road casing', 'road'],
  ['major-road casing', 'major_road'],
  ['road', 'road'],
  ['major-road', 'major_road'],
];

/** A teardrop whose tip is at (0, 0). */
export const PIN_PATH = 'M0 0C-4-5-14-12-14-21a14 14 0 0 1 28 0C14-12 4-5 0 0Z';

/** Below this scale, buildings and footpaths would only add to the page's size. */
const MIN_DETAIL_SCALE = 0.7;

function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minLat <= second.maxLat &&
    first.maxLat >= second.minLat &&
    first.minLon <= second.maxLon &&
    first.maxLon >= second.minLon
  );
}

function projectShapes(
  basemap: Basemap,
  { bounds, pixelsPerMetre, projectPosition }: MapProjection,
): Shape[] {
  return basemap.features.flatMap(({ geometry, properties }) => {
    const isDetail = properties.kind === 'building' || properties.kind === 'path';
    if (isDetail && pixelsPerMetre < MIN_DETAIL_SCALE) return [];
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : [geometry.coordinates];
    const lines = rings.map((ring) => ring.map(([lon = 0, lat = 0]) => ({ lat, lon })));
    if (!doBoundsOverlap(calculateBounds(lines.flat()), bounds)) return [];
    return { ...properties, lines: lines.map((line) => line.map(projectPosition)) };
  });
}

function formatPathData(lines: Point[][]): string {
  return lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join(' ')}`).join('');
}

function renderLayers(shapes: Shape[]) {
  return LAYERS.map(([className, kind]) => {
    const paths = shapes
      .filter((shape) => shape.kind === kind)
      .map(
        (shape) =>
          html`<path class="${shape.name && 'named'}" d="${formatPathData(shape.lines)}" />`,
      );
    return html`<g class="${className}">${paths}</g>`;
  });
}

function renderLabels(shapes: Shape[]) {
  const streets = shapes.flatMap(({ kind, name, lines: [points] }) =>
    name && points && ['major_road', 'road', 'path'].includes(kind) ? { name, points } : [],
  );
  return placeStreetLabels(streets).map(({ name, x, y, angleDeg }) => {
    const transform = `translate(${x.toFixed()} ${y.toFixed()}) rotate(${angleDeg.toFixed()})`;
    return html`<text class="street-name" transform="${transform}">${name}</text>`;
  });
}

function renderLight({ x, y }: Point) {
  return html`<circle class="light" cx="${x}" cy="${y}" r="2" />`;
}

function renderSafeSpace({ x, y }: Point, name: string) {
  return html`<g class="safe-space" transform="translate(${x} ${y})">
    <path class="pin" d="${PIN_PATH}" />
    <path d="${mdiHomeHeart}" transform="translate(-9 -30) scale(0.75)" />
    <text class="street-name" y="10">${name}</text>
  </g>`;
}

/** Returns the SVG elements of the streets, their names, and the lights and safe spaces. */
export function renderStreetMap(
  basemap: Basemap,
  features: readonly MapFeature[],
  projection: MapProjection,
) {
  const shapes = projectShapes(basemap, projection);
  const lights = features
    .filter((feature) => feature.type === 'light')
    .map((feature) => renderLight(projection.projectPosition(feature)));
  const safeSpaces = features
    .filter((feature) => feature.type === 'safe_space')
    .map((feature) => renderSafeSpace(projection.projectPosition(feature), feature.name));
  const className = projection.pixelsPerMetre < STREET_SCALE && 'overview';
  return html`<g class="${className}">${renderLayers(shapes)}</g
    >${lights}${renderLabels(shapes)}${safeSpaces}`;
}
