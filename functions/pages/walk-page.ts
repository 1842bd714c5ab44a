import {
  mdiClockAlertOutline,
  mdiEyeOffOutline,
  mdiFlagCheckered,
  mdiMessageText,
  mdiShieldCheck,
} from '@mdi/js';
import { html } from 'hono/html';

import {
  type ArrivalEstimate,
  describeWalk,
  estimateArrival,
} from '@domain/followed-walk/follower-view';
import { formatDistance } from '@domain/format-distance';
import { decodePolyline } from '@domain/geometry/polyline';
import { isLocationStale } from '@domain/location/ping-policy';
import { formatDialledNumber } from '@domain/phone-number';
import type { WalkSummary } from '@domain/schemas/followed-walk';
import type { LiveLocation } from '@domain/schemas/location';
import { MINUTE_MS } from '@domain/time';

import { readLiveLocation } from '../common/live-location';
import type { FunctionDependencies } from '../dependencies';
import type { TokenGrant } from '../emails/link-tokens';
import { describePlace, formatName, formatTownTime } from '../emails/wording';
import { formatAge, renderBattery } from './active-sos-page';
import {
  type CardOptions,
  getInitial,
  type Html,
  renderBrand,
  renderCallButton,
  renderDisconnectedNotice,
  renderIcon,
  renderNotice,
  renderPage,
} from './page-layout';
import type { WalkPageState } from './page-state';
import { renderPartnershipFooter } from './partnership-footer';
import { renderWalkerMap } from './walker-map';

const APPEARANCE_BY_END_STATE: Partial<
  Record<WalkSummary['state'], Pick<CardOptions, 'emblem' | 'tone'>>
> = {
  arrived: { emblem: renderIcon(mdiFlagCheckered), tone: 'safe' },
  expired: { emblem: renderIcon(mdiClockAlertOutline), tone: 'primary' },
};

function describeOwnWalk(dependencies: FunctionDependencies, name: string, walk: WalkSummary) {
  return describeWalk(name, walk, (time) => formatTownTime(dependencies, time));
}

function renderContactButtons({ walker }: TokenGrant): Html {
  if (!walker.phone) return html``;
  const name = formatName(walker);
  return html`<div class="buttons">
    ${renderCallButton(walker.phone, name)}
    <a class="button" href="sms:${formatDialledNumber(walker.phone)}"
      >${renderIcon(mdiMessageText)}<span>Text ${name}</span></a
    >
  </div>`;
}

function renderPlace(dependencies: FunctionDependencies, location: LiveLocation | null): Html {
  if (!location) return html`<small>Waiting for a position</small>`;
  const place = describePlace(dependencies.town, location);
  return html`<small class="when-connected">
      ${place} · updated ${formatAge(location, dependencies.clock.now())} ago
    </small>
    <small class="when-disconnected">
      ${place} at ${formatTownTime(dependencies, location.recordedAt)}
    </small>`;
}

function renderEstimate(
  dependencies: FunctionDependencies,
  { arrivalAt, remainingMs, remainingDistanceM, completedRatio }: ArrivalEstimate,
  isLive: boolean,
): Html {
  const time = formatTownTime(dependencies, arrivalAt);
  const duration = `${Math.max(1, Math.round(remainingMs / MINUTE_MS))} min`;
  const distance = formatDistance(remainingDistanceM);
  return html`<p class="estimate">
      <b>${isLive ? 'About' : 'Was due at'} ${time}</b>
      <span class="secondary">${isLive && `${duration} · `}${distance} to go</span>
    </p>
    <progress aria-label="Progress of the walk" value="${completedRatio.toFixed(2)}"></progress>`;
}

export async function renderWalkPage(
  dependencies: FunctionDependencies,
  grant: TokenGrant,
  { walk, sosResolvedAt }: WalkPageState,
  { stateKey, knownMapKey }: { stateKey: string; knownMapKey: string | undefined },
): Promise<Html> {
  const now = dependencies.clock.now();
  const name = formatName(grant.walker);
  const { title } = describeOwnWalk(dependencies, name, walk);
  const { destination } = walk;
  const fix = await readLiveLocation(dependencies, grant.walker.id);
  const isLive = fix !== null && !isLocationStale(fix.recordedAt, now);
  const estimate = fix && destination && estimateArrival(fix, destination);
  const line = fix?.routePolyline ? decodePolyline(fix.routePolyline) : [];
  const route = destination ? { line, destination } : undefined;
  const map = await renderWalkerMap(dependencies, {
    name,
    fix,
    isLive,
    trail: [],
    route,
    knownMapKey,
  });

  const staleText = `${name}’s phone has gone quiet. It may be off or out of signal. This is its last position.`;
  const sosText =
    sosResolvedAt && `${name} ended an SOS at ${formatTownTime(dependencies, sosResolvedAt)}.`;
  const promise =
    walk.emailState === 'skipped'
      ? `This page says when ${name} arrives, and stops showing the walk then.`
      : `We’ll e-mail you when ${name} arrives. This page stops showing the walk then.`;

  return renderPage(
    { title, state: `${stateKey} ${map.kind}` },
    'walk-page',
    html`${renderBrand()} ${map.content}
      <section class="sheet stack">
        <div class="position" data-region="position">
          <span class="walker tone-walker" aria-hidden="true">${getInitial(name)}</span>
          <div>
            <h1>${title}</h1>
            ${renderPlace(dependencies, fix)}
          </div>
          ${fix && fix.batteryLevel !== null && renderBattery(fix.batteryLevel)}
        </div>
        ${renderDisconnectedNotice()}
        <div data-region="notice" data-announced>
          ${fix && !isLive && renderNotice('warning', mdiClockAlertOutline, staleText)}
        </div>
        <div data-region="sos" data-announced>
          ${sosText && renderNotice('success', mdiShieldCheck, sosText)}
        </div>
        <div class="stack" data-region="estimate">
          ${estimate && renderEstimate(dependencies, estimate, isLive)}
        </div>
        <small>${promise}</small>
        ${renderContactButtons(grant)} ${renderPartnershipFooter(dependencies)}
      </section>`,
  );
}

/** `walk` is null once its summary has been deleted, or replaced by that of a later walk. */
export function buildEndedWalkCard(
  dependencies: FunctionDependencies,
  grant: TokenGrant,
  walk: WalkSummary | null,
): CardOptions {
  const name = formatName(grant.walker);
  const { title, detail } = walk
    ? describeOwnWalk(dependencies, name, walk)
    : { title: 'This walk is over', detail: 'Each walk has a link of its own.' };
  return {
    title,
    subtitle: `${detail} This page no longer shows a position.`,
    emblem: renderIcon(mdiEyeOffOutline),
    ...(walk && APPEARANCE_BY_END_STATE[walk.state]),
    content: renderContactButtons(grant),
  };
}
