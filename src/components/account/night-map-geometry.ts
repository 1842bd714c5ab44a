import { FILLS, THEMES } from '@/constants/theme';

const STREET_XS = [-90, -22, 44, 112, 172, 226, 296, 362, 430, 490];
const STREET_YS = [-70, -8, 50, 112, 168, 232, 310, 372, 436, 500];
const PAVEMENT_WIDTH = 6;
const LAMP_SPACING = 13;
/** Where successive blocks are divided into two buildings, as a fraction of the block's width. */
const BLOCK_SPLIT_RATIOS = [0.38, 0.62, 0.5, 0.3, 0.7, 0.45, 0.56];

type Segment = [x1: number, y1: number, x2: number, y2: number];

const LIT_SEGMENTS: Segment[] = [
  [186, 299, 440, 299],
  [130, 322, 410, 322],
  [161, 130, 161, 190],
  [183, 124, 183, 290],
  [104, 124, 104, 220],
  [120, 101, 200, 101],
  [-10, 160, 40, 160],
  [36, 90, 36, 150],
  [354, 120, 354, 226],
  [305, 176, 345, 176],
  [124, 42, 290, 42],
  [140, 2, 270, 2],
  [370, 240, 430, 240],
];

function buildRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Returns the start and the length of each gap between the streets at `positions`. */
function listBlockSpans(positions: number[]) {
  return positions.slice(1).map((end, index) => {
    const start = (positions[index] ?? end) + PAVEMENT_WIDTH;
    return { start, length: end - PAVEMENT_WIDTH - start };
  });
}

function buildBuildings(): string {
  const blocks = listBlockSpans(STREET_XS).flatMap((column) =>
    listBlockSpans(STREET_YS).map((row) => ({ column, row })),
  );
  return blocks
    .map(({ column, row }, index) => {
      const ratio = BLOCK_SPLIT_RATIOS[index % BLOCK_SPLIT_RATIOS.length] ?? 0.5;
      const leftWidth = Math.round(column.length * ratio);
      const upperHeight = Math.round(row.length * (1 - ratio));
      const rightX = column.start + leftWidth + 3;
      const rightWidth = column.length - leftWidth - 3;
      return [
        buildRectangle(column.start, row.start, leftWidth, row.length),
        buildRectangle(rightX, row.start, rightWidth, upperHeight),
        buildRectangle(
          rightX,
          row.start + upperHeight + 3,
          rightWidth,
          row.length - upperHeight - 3,
        ),
      ].join('');
    })
    .join('');
}

/** Each lamp is a near-zero-length line, which a round line cap draws as a dot. */
function buildLamps([x1, y1, x2, y2]: Segment): string {
  const gapCount = Math.round(Math.hypot(x2 - x1, y2 - y1) / LAMP_SPACING);
  return Array.from({ length: gapCount + 1 }, (_, index) => {
    const fraction = index / gapCount;
    return `M${Math.round(x1 + (x2 - x1) * fraction)} ${Math.round(y1 + (y2 - y1) * fraction)}h.1`;
  }).join('');
}

/** SVG path data, in a street grid that is drawn upright and then rotated by `rotationDeg`. */
export const NIGHT_MAP = {
  width: 390,
  height: 440,
  rotationDeg: -14,
  buildings: buildBuildings(),
  streets: [
    ...STREET_XS.map((x) => `M${x} -70V500`),
    ...STREET_YS.map((y) => `M-90 ${y}H490`),
  ].join(''),
  avenues: 'M-90 310H490M172 -70V310M-60 280L44 232L112 232M226 112L330 -60',
  river: 'M-70 20C-10 150 -40 330 60 390S200 470 240 520',
  parks: buildRectangle(116, -4, 176, 50) + buildRectangle(230, 172, 62, 56),
  parkPaths: 'M120 40Q170 -4 210 22T290 2M234 176Q262 184 262 200T290 226M234 224L290 176',
  lamps: LIT_SEGMENTS.map(buildLamps).join(''),
  route: 'M276 310H172V112H112',
  start: { x: 276, y: 310 },
  pinOutline: 'M0 0L-10.6 -11.4A15 15 0 1 1 10.6 -11.4z',
  pins: [
    {
      x: 112,
      y: 110,
      fill: THEMES.dark.colors.background,
      glyph: 'M-6 -30h13l-3 4.5l3 4.5h-11v7h-2z',
    },
    {
      x: 138,
      y: 234,
      fill: FILLS.guardian,
      glyph:
        'M0 -31l7 3v5c0 4.5-3 8-7 9.5c-4-1.5-7-5-7-9.5v-5zM0 -26.5a2.2 2.2 0 1 0 .1 0zM-3.6 -19a4.5 4.5 0 0 0 7.2 0c-1-2.8-6.2-2.8-7.2 0z',
    },
    {
      x: 214,
      y: 262,
      fill: FILLS.safeSpace,
      glyph: 'M0 -31l9 8h-2.5v8h-13v-8h-2.5zM0 -17l3.3-3.4a2 2 0 0 0-3.3-2.4a2 2 0 0 0-3.3 2.4z',
    },
  ],
};
