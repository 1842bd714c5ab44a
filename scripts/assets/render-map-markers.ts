import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import glyphCodes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { Resvg } from '@resvg/resvg-js';

type GlyphName = keyof typeof glyphCodes;

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/map');
const ICON_FONT_FILE =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
const SCALES = [1, 2, 3];

const COLORS = {
  cctv: '#2563C9',
  guardian: '#8445CF',
  safeSpace: '#1F7A45',
  inactive: '#8A8474',
  ink: '#1C1A14',
  lamp: '#F7A93B',
  sos: '#D0242B',
};

const SHADOW = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
  <feDropShadow dx="0" dy="1" stdDeviation="1" flood-opacity="0.28"/></filter>`;

function drawImage(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${SHADOW}${content}</svg>`;
}

function drawGlyph(name: GlyphName, centreX: number, centreY: number, size: number): string {
  // The icon font's em square extends an eighth of its size below the baseline.
  const baselineY = centreY + size * 0.375;
  return `<text x="${centreX - size / 2}" y="${baselineY}" font-size="${size}" fill="#fff">&#${glyphCodes[name]};</text>`;
}

function drawDisc(centre: number, radius: number, color: string, strokeWidth: number): string {
  return `<circle cx="${centre}" cy="${centre}" r="${radius}" fill="${color}" stroke="#fff" stroke-width="${strokeWidth}" filter="url(#shadow)"/>`;
}

function drawClusterBadge(centreX: number, centreY: number, color: string): string {
  return `<circle cx="${centreX}" cy="${centreY}" r="5.5" fill="#fff" stroke="${color}" stroke-width="0.75"/>
    <path d="M${centreX - 2.75} ${centreY}h5.5M${centreX} ${centreY - 2.75}v5.5" stroke="${color}" stroke-width="1.6" stroke-linecap="round"/>`;
}

function drawClockBadge(centreX: number, centreY: number, color: string): string {
  return `<circle cx="${centreX}" cy="${centreY}" r="5.5" fill="#fff" stroke="${color}" stroke-width="0.75"/>
    <path d="M${centreX} ${centreY - 3}v3l2.2 1.4" fill="none" stroke="${color}" stroke-width="1.4" stroke-linecap="round"/>`;
}

/** Draws a teardrop whose tip is at the bottom centre of the image. */
function drawPin(glyph: GlyphName, color: string, drawBadge?: typeof drawClusterBadge): string {
  const teardrop = `<path d="M22 42L10.7 30.7a16 16 0 1 1 22.6 0z" fill="${color}" stroke="#fff" stroke-width="2.25" stroke-linejoin="round" filter="url(#shadow)"/>`;
  const badge = drawBadge?.(35, 7, color) ?? '';
  return drawImage(44, 46, teardrop + drawGlyph(glyph, 22, 19.5, 18) + badge);
}

function drawCamera(color: string, isCluster = false): string {
  const badge = isCluster ? drawClusterBadge(26.5, 9, color) : '';
  return drawImage(36, 36, drawDisc(18, 9.5, color, 1.5) + drawGlyph('cctv', 18, 18, 12) + badge);
}

function drawLamp(coreColor: string, glowRadius: number, glowOpacity: number): string {
  return drawImage(
    32,
    32,
    `<radialGradient id="glow">
      <stop offset="0" stop-color="#FFBE45" stop-opacity="${glowOpacity}"/>
      <stop offset="0.45" stop-color="#FFBE45" stop-opacity="${glowOpacity * 0.45}"/>
      <stop offset="1" stop-color="#FFBE45" stop-opacity="0"/>
    </radialGradient>
    <circle cx="16" cy="16" r="${glowRadius}" fill="url(#glow)"/>
    <circle cx="16" cy="16" r="2.1" fill="${coreColor}"/>`,
  );
}

function drawHalo(size: number, color: string): string {
  const centre = size / 2;
  return `<circle cx="${centre}" cy="${centre}" r="${centre}" fill="${color}" opacity="0.2"/>`;
}

function drawPulse(color: string): string {
  const innerRing = `<circle cx="48" cy="48" r="32" fill="${color}" opacity="0.25"/>`;
  return drawImage(96, 96, drawHalo(96, color) + innerRing);
}

const DRAWINGS = {
  cctv: drawCamera(COLORS.cctv),
  cctv_cluster: drawCamera(COLORS.cctv, true),
  cctv_inactive: drawCamera(COLORS.inactive),
  guardian: drawPin('shield-account', COLORS.guardian),
  guardian_cluster: drawPin('shield-account', COLORS.guardian, drawClusterBadge),
  guardian_closed: drawPin('shield-account', COLORS.inactive, drawClockBadge),
  guardian_inactive: drawPin('shield-account', COLORS.inactive),
  safe_space: drawPin('home-heart', COLORS.safeSpace),
  safe_space_cluster: drawPin('home-heart', COLORS.safeSpace, drawClusterBadge),
  safe_space_closed: drawPin('home-heart', COLORS.inactive, drawClockBadge),
  safe_space_inactive: drawPin('home-heart', COLORS.inactive),
  light: drawLamp('#F09A0C', 10, 0.6),
  light_dark: drawLamp('#FFDD8F', 16, 0.5),
  light_inactive: drawImage(32, 32, drawDisc(16, 3.5, COLORS.inactive, 1)),
  light_selected: drawPin('lightbulb-on', '#B86400'),
  closure: drawImage(
    36,
    36,
    drawDisc(18, 12, COLORS.sos, 1.75) + drawGlyph('minus-thick', 18, 18, 18),
  ),
  report: drawPin('flag', COLORS.ink),
  destination: drawPin('flag-checkered', COLORS.ink),
  origin: drawImage(28, 28, drawDisc(14, 8, COLORS.ink, 3)),
  vertex: drawImage(44, 44, drawDisc(22, 8, COLORS.lamp, 3)),
  // It is larger than a camera, which has the same colour and can surround it.
  position: drawImage(68, 68, drawHalo(68, COLORS.cctv) + drawDisc(34, 12.5, COLORS.cctv, 4.5)),
  position_stale: drawImage(48, 48, drawDisc(24, 9, COLORS.inactive, 3)),
  position_heading: drawImage(
    68,
    68,
    drawHalo(68, COLORS.cctv) +
      drawDisc(34, 17, COLORS.cctv, 3) +
      drawGlyph('navigation', 34, 33, 21),
  ),
  pulse: drawPulse(COLORS.cctv),
  pulse_sos: drawPulse(COLORS.sos),
};

/** Writes each marker image to assets/map/ at every screen density. */
export function renderMapMarkers(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, svg] of Object.entries(DRAWINGS)) {
    for (const scale of SCALES) {
      const image = new Resvg(svg, {
        fitTo: { mode: 'zoom', value: scale },
        font: { fontFiles: [ICON_FONT_FILE], loadSystemFonts: false },
      }).render();
      const suffix = scale === 1 ? '' : `@${scale}x`;
      const fileName = `${name.replaceAll('_', '-')}${suffix}.png`;
      writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
    }
  }
}
