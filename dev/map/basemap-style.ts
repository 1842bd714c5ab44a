import type {
  ExpressionSpecification,
  LayerSpecification,
  Map as MapLibreMap,
  StyleSpecification,
} from 'maplibre-gl';

import type { BasemapProperties } from '@domain/town/basemap';

import { CIRCLE_FILL_ALPHA, DOT_INTERVAL, type LineStroke } from '@/adapters/map/overlay-styles';
import { FONTS, type Theme } from '@/constants/theme';

type BasemapKind = BasemapProperties['kind'];

export const OVERLAY_SOURCE_ID = 'overlays';
export const SOLID_LINE_LAYER_ID = 'solid-lines';

const basemap: GeoJSON.FeatureCollection = require('../../town/basemap.json');
const NO_FEATURES: GeoJSON.FeatureCollection = { type: 'FeatureCollection', features: [] };

function matchKinds(...kinds: BasemapKind[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function buildAreaLayer(kind: BasemapKind, color: string): LayerSpecification {
  const paint = { 'fill-color': color };
  return { id: kind, type: 'fill', source: 'town', filter: matchKinds(kind), paint };
}

/** `width` is in pixels at MapLibre's zoom 15. */
function buildWayLayer(kind: BasemapKind, color: string, width: number): LayerSpecification {
  return {
    id: kind,
    type: 'line',
    source: 'town',
    filter: matchKinds(kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.7], ['zoom'], 12, width / 5, 19, width * 8],
    },
  };
}

/** A line with a negative `zIndex` belongs to the ground, so it is drawn beneath the street names. */
function buildOverlayLineLayer(
  id: string,
  pattern: NonNullable<LineStroke['pattern']> | 'solid',
  isGround = false,
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: OVERLAY_SOURCE_ID,
    filter: [
      'all',
      ['==', ['get', 'pattern'], pattern],
      [isGround ? '<' : '>=', ['get', 'zIndex'], 0],
    ],
    layout: {
      'line-cap': pattern === 'dashed' ? 'butt' : 'round',
      'line-join': 'round',
      'line-sort-key': ['get', 'zIndex'],
    },
    paint: {
      'line-color': ['get', 'color'],
      'line-width': ['get', 'width'],
      ...(pattern === 'dashed' && { 'line-dasharray': [3, 2] }),
      ...(pattern === 'dotted' && { 'line-dasharray': [0, DOT_INTERVAL] }),
    },
  };
}

/** It names no `glyphs` URL, so MapLibre draws labels with the font that the app has loaded. */
export function buildBasemapStyle({ colors, map }: Theme, hasTiles = true): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      town: { type: 'geojson', data: hasTiles ? basemap : NO_FEATURES, maxzoom: 16 },
      [OVERLAY_SOURCE_ID]: { type: 'geojson', data: NO_FEATURES },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': map.land } },
      buildAreaLayer('park', map.park),
      buildAreaLayer('water', map.water),
      buildAreaLayer('building', map.building),
      buildWayLayer('rail', colors.border, 0.8),
      buildWayLayer('path', map.road, 0.9),
      buildWayLayer('road', map.road, 5),
      buildWayLayer('major_road', map.road, 8),
      buildOverlayLineLayer('ground-lines', 'solid', true),
      {
        id: 'street-names',
        type: 'symbol',
        source: 'town',
        minzoom: 14,
        filter: ['all', matchKinds('major_road', 'road'), ['has', 'name']],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 320,
          'text-field': ['get', 'name'],
          'text-font': [FONTS.medium],
          'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 17, 13],
          'text-padding': 12,
        },
        paint: {
          'text-color': colors.textSecondary,
          'text-halo-color': map.road,
          'text-halo-width': 1.2,
        },
      },
      {
        id: 'circles',
        type: 'fill',
        source: OVERLAY_SOURCE_ID,
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': CIRCLE_FILL_ALPHA },
      },
      buildOverlayLineLayer('dashed-lines', 'dashed'),
      buildOverlayLineLayer(SOLID_LINE_LAYER_ID, 'solid'),
      buildOverlayLineLayer('dotted-lines', 'dotted'),
    ],
  };
}

/** Repaints the layers in place, which keeps the camera and the loaded tiles. */
export function applyTheme(map: MapLibreMap, theme: Theme): void {
  for (const { id, paint = {} } of buildBasemapStyle(theme).layers) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  }
}
