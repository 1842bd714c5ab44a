import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LANTERN } from '@domain/logo';

import { FILLS, RADIUS, THEMES } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const { primary, onPrimary } = THEMES.light.colors;
const { canvasSize } = LANTERN;

function drawTile(cornerRadius: number): string {
  return `<rect width="${canvasSize}" height="${canvasSize}" rx="${cornerRadius}" fill="${primary}"/>`;
}

function drawLantern(color: string, scale: number): string {
  const offset = (canvasSize * (1 - scale)) / 2;
  return `<path d="${LANTERN.path}" fill="${color}" fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${scale})"/>`;
}

// A launcher masks an adaptive icon to a circle as small as 61% of its canvas.
const ADAPTIVE_SCALE = 0.6;

const ICONS = [
  { name: 'icon', sizePx: 1024, content: drawTile(0) + drawLantern(onPrimary, 0.88) },
  { name: 'adaptive-icon', sizePx: 1024, content: drawLantern(onPrimary, ADAPTIVE_SCALE) },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 1024,
    content: drawLantern(FILLS.white, ADAPTIVE_SCALE),
  },
  {
    name: 'splash-icon',
    sizePx: 1024,
    content: drawTile(RADIUS.control) + drawLantern(onPrimary, 0.88),
  },
  { name: 'notification-icon', sizePx: 96, content: drawLantern(FILLS.white, 1.1) },
];

export function renderAppIcons(): void {
  for (const { name, sizePx, content } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${canvasSize} ${canvasSize}">${content}</svg>`;
    const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
  }
}
