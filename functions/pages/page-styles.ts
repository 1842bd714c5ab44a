import { DARK_COLORS, LIGHT_COLORS, TONES } from '../emails/palette';
import { MAP_RADIUS_PX } from './map-projection';

const LIGHT_MAP_COLORS = {
  land: '#F0E9D6',
  building: '#E4DAC1',
  road: '#FFFDF6',
  casing: '#DDD2B6',
  park: '#D5E2B8',
  water: '#BFDCE6',
  trail: '#8445CF',
};
const DARK_MAP_COLORS = {
  land: '#191811',
  building: '#232119',
  road: '#3B382C',
  casing: '#14130E',
  park: '#1D2A1A',
  water: '#16262E',
  trail: '#C9A2FF',
};

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const TONE_STYLES = Object.entries(TONES)
  .map(([tone, { fill, text }]) => `.tone-${tone} { background: ${fill}; color: ${text} }`)
  .join('\n');

// Every page is two path segments below the function's URL, so the font's URL is relative.
const BASE_STYLES = `
@font-face { font-family: Figtree; font-weight: 300 900; font-display: swap; src: url(../assets/figtree.woff2) }
:root { color-scheme: light dark; ${declareVariables({ ...LIGHT_COLORS, ...LIGHT_MAP_COLORS })} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables({ ...DARK_COLORS, ...DARK_MAP_COLORS })} } }
* { box-sizing: border-box; margin: 0 }
[hidden] { display: none !important }
body { background: var(--background); color: var(--text); font: 500 0.9375rem/1.35 Figtree, system-ui, sans-serif; overflow-wrap: anywhere }
h1 { font-size: 1.75rem; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; text-wrap: balance }
h2, strong { display: block; font-size: 1.0625rem; font-weight: 700 }
small { display: block; font-size: 0.8125rem; color: var(--textSecondary) }
:focus-visible { outline: 3px solid var(--info); outline-offset: 2px }
.partnership { text-align: center }
.partnership:empty { display: none }
.card-page > .partnership { margin-top: 16px }
.secondary { color: var(--textSecondary) }
.icon { flex: none; width: 1.375rem; height: 1.375rem; fill: currentColor }
.stack { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr) }
.row { display: flex; align-items: center; gap: 12px; text-align: left }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 54px; padding: 8px 14px; border: 0; border-radius: 14px; background: var(--surfaceVariant); color: var(--text); font: inherit; font-size: 1.0625rem; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
.button:hover { filter: brightness(0.97) }
.button:active { filter: brightness(0.9) }
.button span { overflow: hidden; overflow-wrap: normal; text-overflow: ellipsis }
.sending button { opacity: 0.75; pointer-events: none }
#response-message { position: fixed; z-index: 2; inset: 16px 16px auto; max-width: 428px; margin: 0 auto; padding: 14px 16px; border-radius: 14px; background: var(--text); color: var(--background); box-shadow: 0 4px 20px #00000040 }
.tile { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 14px }
.tile, .notice { background: color-mix(in srgb, currentColor 13%, transparent) }
.notice { padding: 10px 14px; border-radius: 14px }
.notice div { color: var(--text) }
.danger { color: var(--danger) }
.info { color: var(--info) }
.success { color: var(--success) }
.warning { color: var(--accentText) }
.visually-hidden { position: absolute; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }
`;

const CARD_STYLES = `
.card-page { max-width: 460px; margin: 0 auto; padding: clamp(20px, 100vw - 460px, 10vh) 16px 32px }
.brand { gap: 10px; margin-bottom: 20px; font-size: 1.25rem; font-weight: 800 }
.brand svg { flex: none; width: 36px; height: 36px; border-radius: 10px; fill: currentColor; fill-rule: evenodd }
.card { gap: 16px; padding: 32px 20px 20px; border-radius: 20px; background: var(--surface); text-align: center; box-shadow: 0 2px 12px #0000000d }
.emblem { display: grid; place-items: center; width: 84px; height: 84px; margin: 0 auto; border-radius: 50%; background: var(--surfaceVariant); font-size: 34px; font-weight: 800; line-height: 1 }
.emblem .icon { width: 40px; height: 40px }
summary { padding: 12px; color: var(--accentText); font-weight: 700; text-align: center; cursor: pointer }
details .stack { padding-top: 4px; text-align: center }
.card + .card { margin-top: 12px; padding-top: 20px }
.card-page > details { margin-top: 8px }
.card h2 { font-size: 1.25rem; font-weight: 800 }
.guide { border-radius: 14px; background: var(--surfaceVariant); text-align: left }
.guide summary { padding: 14px 16px; color: var(--text); font-size: 1.0625rem; text-align: left }
.guide ol { display: grid; gap: 8px; padding: 0 16px 16px 2.2em }
.card ul { padding: 4px 0 }
`;

const ACCOUNT_STYLES = `
a { color: var(--accentText) }
.partnership .app-link { display: block; padding: 14px }
.field { text-align: left }
.field label { display: block; margin-bottom: 6px; font-weight: 700 }
.field input { outline-offset: -1px; width: 100%; min-height: 54px; padding: 8px 14px; border: 1.5px solid var(--textSecondary); border-radius: 14px; background: var(--background); color: var(--text); font: inherit; font-size: 1.0625rem }
.field input[aria-invalid="true"] { border-color: var(--danger); outline-color: var(--danger) }
.field p:not(:empty) { margin-top: 8px }
body:not(.sending) .when-sending, .sending .when-idle { display: none }
.policy-page { max-width: 680px }
.policy-page section { text-align: left; line-height: 1.5 }
.policy-page h3 { font-size: 1rem; font-weight: 700 }
`;

const SOS_STYLES = `
.sos-page { display: flex; flex-direction: column; min-height: 100vh; min-height: 100dvh }
.banner { z-index: 1; padding: 24px 20px 20px; border-radius: 0 0 28px 28px }
.map { position: relative; display: grid; flex: 1; min-height: 280px; margin: -28px 0; overflow: hidden; background: var(--land) }
.map > svg { position: absolute; top: 50%; left: 50%; width: ${2 * MAP_RADIUS_PX}px; height: ${2 * MAP_RADIUS_PX}px; margin: -${MAP_RADIUS_PX}px }
.map-credit { position: absolute; right: 20px; bottom: 32px; padding: 1px 6px; border-radius: 6px; background: var(--land); font-size: 0.6875rem }
.map-message { place-self: center; justify-items: center; max-width: 340px; padding: 52px 20px; text-align: center }
.sheet { z-index: 1; align-content: start; padding: 20px 16px; border-radius: 28px 28px 0 0; background: var(--surface); box-shadow: 0 -4px 20px #0000001f }
.position, .buttons { display: flex; flex-wrap: wrap; align-items: center; gap: 8px }
.position > div { flex: 1 1 9rem }
.battery { display: flex; align-items: center; gap: 2px; padding: 3px 10px 3px 6px; border-radius: 99px; background: var(--surfaceVariant); font-size: 0.8125rem; font-weight: 700 }
.battery .icon { width: 1rem; height: 1rem }
.buttons .button { flex: 1 1 7.5em; align-self: stretch; padding-inline: 10px }
.buttons .notice { flex: 1 1 100% }
.contents { display: contents }
.police-card { padding: 12px 14px; border-radius: 14px; background: var(--surfaceVariant); font-size: 1rem }
.police-card h2 { margin-bottom: 4px; color: var(--textSecondary); font-size: 0.8125rem }
.police-card b { font-weight: 800 }
.helper { gap: 8px }
.app-link { padding: 12px; color: var(--accentText); font-weight: 700; text-align: center }
.note { padding: 10px 14px; border-radius: 14px; background: var(--surfaceVariant); white-space: pre-line }
.stack > div[data-region]:not(:has(*)) { display: none }
body:not(.disconnected) .when-disconnected, .disconnected .when-connected { display: none }
@media (max-width: 359px) { .contents .button .icon { display: none } }
@media (min-width: 800px) {
  .sos-page { display: grid; grid-template: auto 1fr / 400px 1fr; max-width: 1200px; min-height: min(100vh - 48px, 800px); margin: 24px auto; overflow: hidden; border-radius: 28px; box-shadow: 0 4px 28px #0000001f }
  .banner { padding: 32px 24px; border-radius: 0 }
  .map { grid-area: 1 / 2 / 3; margin: 0 }
  .map-credit { bottom: 12px }
  .sheet { gap: 16px; padding: 24px; border-radius: 0; box-shadow: none }
}
`;

const WALK_STYLES = `
.walk-page { position: relative; display: flex; flex-direction: column; min-height: 100vh; min-height: 100dvh }
.walk-page .brand { position: absolute; z-index: 1; top: 16px; left: 16px; padding: 6px 16px 6px 6px; border-radius: 99px; background: var(--surface); font-size: 1.0625rem; box-shadow: 0 2px 12px #0000001f }
.walk-page .brand svg { width: 32px; height: 32px; border-radius: 50% }
.walk-page .map { min-height: 460px; margin-top: 0 }
.walk-page .map > svg { top: calc(50% + 24px) }
.walk-page .emblem { color: var(--textSecondary) }
.walk-page h1 { font-size: 1.125rem; letter-spacing: -0.01em }
.walk-page .position { gap: 8px 10px }
.walk-page .accuracy, .walk-page .halo { fill: ${TONES.walker.fill} }
.walker { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 50%; font-size: 18px; font-weight: 800 }
.estimate { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 12px }
.estimate b { font-size: 1.75rem; font-weight: 800; letter-spacing: -0.02em }
progress { appearance: none; width: 100%; height: 6px; overflow: hidden; border: 0; border-radius: 3px; background: var(--surfaceVariant) }
progress::-webkit-progress-bar { background: none }
progress::-webkit-progress-value { background: ${TONES.primary.fill} }
progress::-moz-progress-bar { background: ${TONES.primary.fill} }
.route { fill: none; stroke: #F58B00; stroke-width: 6; stroke-linecap: round; stroke-linejoin: round }
.route-casing { stroke: #7A3E00; stroke-width: 9 }
.destination { fill: #FFFFFF }
.destination .pin { fill: #1A1914; stroke: #FFFFFF; stroke-width: 2 }
@media (min-width: 800px) {
  .walk-page { display: grid; grid-template: 1fr / 400px 1fr; max-width: 1200px; min-height: min(100vh - 48px, 800px); margin: 24px auto; overflow: hidden; border-radius: 28px; box-shadow: 0 4px 28px #0000001f }
  .walk-page .brand { z-index: 2; top: 18px; left: 24px; box-shadow: none }
  .walk-page .map { grid-area: 1 / 2 }
  .walk-page .sheet { grid-area: 1 / 1; padding-top: 88px }
}
`;

const MAP_STYLES = `
.park { fill: var(--park) }
.water { fill: var(--water) }
.building { fill: var(--building) }
.park, .water, .building { fill-rule: evenodd }
.rail, .footpath, .road, .major-road { fill: none; stroke: var(--road); stroke-linecap: round; stroke-linejoin: round }
.rail { stroke: var(--casing); stroke-dasharray: 6 4 }
.footpath { stroke-width: 1.5; opacity: 0.8 }
.footpath .named { stroke-width: 6 }
.road { stroke-width: 9 }
.major-road { stroke-width: 14 }
.road.casing { stroke: var(--casing); stroke-width: 11 }
.major-road.casing { stroke: var(--casing); stroke-width: 16 }
.overview .footpath .named { stroke-width: 2 }
.overview .road { stroke-width: 4 }
.overview .major-road { stroke-width: 7 }
.overview .road.casing { stroke-width: 5.5 }
.overview .major-road.casing { stroke-width: 8.5 }
.light { fill: ${TONES.primary.fill}; stroke: ${TONES.primary.fill}38; stroke-width: 8 }
.map text { text-anchor: middle; dominant-baseline: central }
.street-name { fill: var(--textSecondary); stroke: var(--land); stroke-width: 3; stroke-linejoin: round; paint-order: stroke; font-size: 12px; font-weight: 600 }
.safe-space { fill: #FFFFFF }
.safe-space .pin { fill: ${TONES.safe.fill}; stroke: #FFFFFF; stroke-width: 2 }
.safe-space .street-name { fill: var(--success); font-weight: 700 }
.trail { fill: none; stroke: var(--trail); stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; stroke-dasharray: 0 9 }
.accuracy, .halo { fill: var(--danger); opacity: 0.2 }
.accuracy { opacity: 0.12 }
g:not(.live) > .halo, .disconnected .halo { display: none }
.avatar { fill: ${TONES.walker.fill}; stroke: #FFFFFF; stroke-width: 3 }
.initial { fill: #FFFFFF; font-size: 17px; font-weight: 800 }
@media (prefers-reduced-motion: no-preference) { body:not(.disconnected) .live .pulse { animation: pulse 2s ease-out infinite } }
@keyframes pulse { from { opacity: 0.4; scale: 0.55 } to { opacity: 0; scale: 1.3 } }
`;

export const PAGE_STYLES = [
  BASE_STYLES,
  CARD_STYLES,
  ACCOUNT_STYLES,
  SOS_STYLES,
  WALK_STYLES,
  MAP_STYLES,
  TONE_STYLES,
].join('');
