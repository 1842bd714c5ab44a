import {
  mdiAlert,
  mdiBattery50,
  mdiBatteryAlert,
  mdiCheckCircle,
  mdiClockAlertOutline,
  mdiInformationOutline,
  mdiWalk,
} from '@mdi/js';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { html } from 'hono/html';

import { buildWatchAppLink } from '@domain/app-link';
import { buildMapLink } from '@domain/geometry/map-link';
import { isLocationStale } from '@domain/location/ping-policy';
import { LOW_BATTERY_PERCENT } from '@domain/location/watch-status';
import type { LiveLocation, LocationFix } from '@domain/schemas/location';
import type { SosRecord } from '@domain/schemas/sos-record';
import { buildDuressWarning } from '@domain/sos/duress-warning';
import { buildPoliceCard, type PoliceCardInput } from '@domain/sos/police-card';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { FunctionDependencies } from '../dependencies';
import type { TokenGrant } from '../emails/link-tokens';
import { renderCardSegments } from '../emails/render-email';
import {
  describeAccuracy,
  describeFix,
  describePlace,
  describeTrigger,
  formatCoordinates,
  formatName,
  formatTownTime,
  LOCATION_UNAVAILABLE,
} from '../emails/wording';
import { readSosView, type SosView } from '../watch/sos-view';
import { renderWithdrawal } from './contact-options';
import {
  type Html,
  renderCallButton,
  renderDisconnectedNotice,
  renderIcon,
  renderNotice,
  renderPage,
  renderResponseButton,
} from './page-layout';
import { renderPartnershipFooter } from './partnership-footer';
import { renderWalkerMap } from './walker-map';

export function formatAge(fix: LocationFix, now: number): string {
  const ageMs = Math.max(0, now - fix.recordedAt);
  return ageMs < MINUTE_MS
    ? `${Math.round(ageMs / SECOND_MS)} s`
    : formatDistanceStrict(fix.recordedAt, now, { roundingMethod: 'floor' });
}

export function renderBattery(batteryLevel: number): Html {
  const percent = Math.round(batteryLevel * 100);
  const isLow = percent <= LOW_BATTERY_PERCENT;
  return html`<span
    class="battery ${isLow ? 'danger' : 'secondary'}"
    role="img"
    aria-label="Battery ${percent}%"
    >${renderIcon(isLow ? mdiBatteryAlert : mdiBattery50)}${percent}%</span
  >`;
}

function renderPosition(
  dependencies: FunctionDependencies,
  location: LiveLocation | null,
  isLive: boolean,
): Html {
  if (!location) return html`<h2>${LOCATION_UNAVAILABLE}</h2>`;
  const { town, clock } = dependencies;
  const positionAgeText = isLive
    ? `Live · updated ${formatAge(location, clock.now())} ago`
    : describeFix(dependencies, location);
  return html`<div class="position" data-region="position">
    <div>
      <h2>${describePlace(town, location)}</h2>
      <small class="when-connected">${positionAgeText}</small>
      <small class="when-disconnected">
        Position from ${formatTownTime(dependencies, location.recordedAt)}
      </small>
    </div>
    ${location.batteryLevel !== null && renderBattery(location.batteryLevel)}
  </div>`;
}

/** Says why the position is not live. */
function renderPositionNotice({ walker, link }: TokenGrant): Html {
  if (link.status === 'accepted') {
    const text = `No new position for over 2 minutes. ${formatName(walker)} may have moved.`;
    return renderNotice('warning', mdiClockAlertOutline, text);
  }
  const text = 'This is the position in the alert. It does not update.';
  return renderNotice('info', mdiInformationOutline, text);
}

/** A disconnected page cannot know where the walker is now, so it holds the timed wording too. */
function renderPoliceCard({ town, clock }: FunctionDependencies, input: PoliceCardInput): Html {
  const card = buildPoliceCard(town, input, clock.now());
  const timedCard = buildPoliceCard(town, { ...input, isLive: false }, clock.now());
  return html`<section class="police-card" data-region="police-card" aria-label="${card.title}">
    <h2>${card.title}</h2>
    <p class="when-connected">${renderCardSegments(card)}</p>
    <p class="when-disconnected">${renderCardSegments(timedCard)}</p>
  </section>`;
}

function renderDuressWarning(name: string, emergencyNumber: string): Html {
  const { title, message } = buildDuressWarning(name, emergencyNumber);
  return renderNotice('danger', mdiAlert, html`<strong>${title}</strong> ${message}`);
}

function renderOtherContact(): Html {
  return html`<p class="helper row">
    <span class="row success">${renderIcon(mdiWalk)}</span>Another contact is on the way
  </p>`;
}

function renderActions({ walker }: TokenGrant, { location, delivery }: SosView): Html {
  const acknowledgement = delivery?.acknowledgedAt
    ? renderNotice(
        'success',
        mdiCheckCircle,
        `You’re on your way. We’ve sent that to ${formatName(walker)}’s SOS screen.`,
      )
    : renderResponseButton('on_my_way', 'I’m on my way', { tone: 'primary', icon: mdiWalk });
  const mapsLink =
    location &&
    html`<a
      data-region="maps-link"
      class="button"
      href="${buildMapLink(location)}"
      target="_blank"
      rel="noreferrer"
      ><span>Open in Maps</span></a
    >`;
  // Each is a region of its own, so that it keeps the keyboard focus while the other changes.
  return html`<div class="buttons">
    ${mapsLink}
    <div class="contents" data-region="acknowledgement" data-announced>
      ${delivery && acknowledgement}
    </div>
  </div>`;
}

export async function renderActiveSosPage(
  dependencies: FunctionDependencies,
  grant: TokenGrant,
  event: SosRecord,
  { stateKey, knownMapKey }: { stateKey: string; knownMapKey: string | undefined },
): Promise<Html> {
  const { walker, link } = grant;
  const view = await readSosView(dependencies, link, event);
  const { location: fix, details } = view;
  const { emergencyNumber } = dependencies.town.config;
  const name = formatName(walker);
  const title = `${name} needs help`;
  const isDuress = event.duressAt !== null;
  const isLive =
    link.status === 'accepted' &&
    fix !== null &&
    !isLocationStale(fix.recordedAt, dependencies.clock.now());
  const trail = details?.trail ?? [];
  const map = await renderWalkerMap(dependencies, { name, fix, isLive, trail, knownMapKey });
  const policeCard = renderPoliceCard(dependencies, {
    walkerName: name,
    walkerPhone: walker.phone,
    trigger: event.lastTrigger,
    triggeredAt: event.lastTriggeredAt,
    isDuress,
    fix,
    isLive,
    details,
  });
  const note = event.note && html`<p class="note">“${event.note}”</p>`;
  const appLink = html`<a class="app-link" href="${buildWatchAppLink(link.id)}"
    >Open in the Waylight app</a
  >`;

  return renderPage(
    { title, state: `${stateKey} ${map.kind}${isDuress ? ' duress' : ''}`, alert: event },
    'sos-page',
    html`<header class="banner tone-sos" data-region="banner" data-announced>
        <h1>${title}</h1>
        <p>${describeTrigger(dependencies, event)}</p>
      </header>
      ${map.content}
      <section class="sheet stack">
        <div data-region="duress" data-announced>
          ${isDuress && renderDuressWarning(name, emergencyNumber)}
        </div>
        ${renderPosition(dependencies, fix, isLive)} ${renderDisconnectedNotice()}
        <div data-region="notice" data-announced>
          ${fix && !isLive && renderPositionNotice(grant)}
        </div>
        ${link.status === 'invited' && renderResponseButton('accept', `Accept to follow ${name} live`)}
        <div data-region="note" data-announced>${note}</div>
        ${policeCard}
        <div data-region="other-contact" data-announced>
          ${view.isOtherContactOnTheWay && renderOtherContact()}
        </div>
        <div class="buttons">
          ${!isDuress && walker.phone && renderCallButton(walker.phone, name)}
          ${renderCallButton(emergencyNumber, emergencyNumber, 'sos')}
        </div>
        ${renderActions(grant, view)}
        <small data-region="coordinates">
          ${!isDuress && `Call ${name} first. If there’s no answer, call ${emergencyNumber}.`}
          Waylight has not called the police.
          ${fix && `The position is ${formatCoordinates(fix)}, ${describeAccuracy(fix)}.`}
        </small>
        ${link.contactUserId && appLink} ${link.status !== 'accepted' && renderWithdrawal(grant)}
        ${renderPartnershipFooter(dependencies)}
      </section>`,
  );
}
