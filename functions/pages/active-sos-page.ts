import {
  mdiCheckCircle,
  mdiClockAlertOutline,
  mdiInformationOutline,
  mdiWalk,
  mdiWifiOff,
} from '@mdi/js';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { html } from 'hono/html';

import { buildMapLink } from '@domain/geometry/map-link';
import { isLocationStale } from '@domain/location/ping-policy';
import type { LocationFix } from '@domain/schemas/location';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { FunctionDependencies } from '../dependencies';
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
import {
  type Html,
  renderCallButton,
  renderIcon,
  renderNotice,
  renderPage,
  renderResponseButton,
  renderResponseError,
} from './page-layout';
import { renderSosMap } from './sos-map';
import type { SosView } from './sos-view';

function formatAge(fix: LocationFix, now: number): string {
  const ageMs = Math.max(0, now - fix.recordedAt);
  return ageMs < MINUTE_MS
    ? `${Math.round(ageMs / SECOND_MS)} s`
    : formatDistanceStrict(fix.recordedAt, now, { roundingMethod: 'floor' });
}

function renderPosition(
  dependencies: FunctionDependencies,
  fix: LocationFix | null,
  isLive: boolean,
): Html {
  if (!fix) return html`<h2>${LOCATION_UNAVAILABLE}</h2>`;
  const { town, clock } = dependencies;
  const freshness = isLive
    ? `Live · updated ${formatAge(fix, clock.now())} ago`
    : describeFix(dependencies, fix);
  // The link is a region of its own, so that it keeps the keyboard focus while the age changes.
  return html`<div class="position">
    <div data-region="position">
      <h2>${describePlace(town, fix)}</h2>
      <small class="when-connected">${freshness}</small>
      <small class="when-disconnected">
        Position from ${formatTownTime(dependencies, fix.recordedAt)}
      </small>
    </div>
    <a
      data-region="maps-link"
      class="button"
      href="${buildMapLink(fix)}"
      target="_blank"
      rel="noreferrer"
      >Open in Maps</a
    >
  </div>`;
}

/** Says why the position is not live, if it is not. */
function renderPositionNotice({ walker, link, fix }: SosView, isLive: boolean): Html | null {
  if (!fix || isLive) return null;
  const name = formatName(walker);
  if (link.status === 'accepted') {
    const text = `No new position for over 2 minutes. ${name} may have moved.`;
    return renderNotice('warning', mdiClockAlertOutline, text);
  }
  const advice =
    link.status === 'invited'
      ? 'To follow live, accept the invitation in the e-mail.'
      : 'It does not update.';
  return renderNotice(
    'info',
    mdiInformationOutline,
    `This is the position in the alert. ${advice}`,
  );
}

function renderAcknowledgement({ walker, delivery }: SosView): Html {
  if (!delivery?.acknowledgedAt) {
    return renderResponseButton('on_my_way', html`${renderIcon(mdiWalk)}I’m on my way`, 'primary');
  }
  const text = `You’re on your way. We’ve sent that to ${formatName(walker)}’s SOS screen.`;
  return renderNotice('success', mdiCheckCircle, text);
}

export async function renderActiveSosPage(
  dependencies: FunctionDependencies,
  view: SosView,
  knownMapKey: string | undefined,
): Promise<Html> {
  const { walker, link, event, fix } = view;
  const { emergencyNumber } = dependencies.town.config;
  const name = formatName(walker);
  const title = `${name} needs help`;
  const isLive =
    link.status === 'accepted' &&
    fix !== null &&
    !isLocationStale(fix.recordedAt, dependencies.clock.now());
  const map = await renderSosMap(dependencies, { name, fix, isLive, knownMapKey });
  // The number is written out for a computer, which cannot dial.
  const callAdvice = walker.phone
    ? `Call ${name} first, on ${walker.phone}.`
    : `Call ${name} first.`;
  const note = event.note && html`<p class="note">“${event.note}”</p>`;

  return renderPage(
    { title, state: `active-${map.kind}`, alertRound: event.alertRound },
    'sos-page',
    html`<header class="banner tone-sos" data-region="banner" data-announced>
        <h1>${title}</h1>
        <p>${describeTrigger(dependencies, event)}</p>
      </header>
      ${map.content}
      <section class="sheet stack">
        ${renderPosition(dependencies, fix, isLive)}
        <div class="when-disconnected">
          ${renderNotice('danger', mdiWifiOff, 'No connection. This page is not updating. We’ll keep trying.')}
        </div>
        <noscript>Reload this page to update it.</noscript>
        <div data-region="notice" data-announced>${renderPositionNotice(view, isLive)}</div>
        <div data-region="note" data-announced>${note}</div>
        <p class="secondary">${callAdvice} If there’s no answer, call ${emergencyNumber}.</p>
        <div class="calls">
          ${walker.phone && renderCallButton(walker.phone, name)}
          ${renderCallButton(emergencyNumber, emergencyNumber, 'sos')}
        </div>
        <div data-region="acknowledgement" data-announced>${renderAcknowledgement(view)}</div>
        ${renderResponseError()}
        <small data-region="coordinates">
          Waylight has not called the police.
          ${fix && `The position is ${formatCoordinates(fix)}, ${describeAccuracy(fix)}.`}
        </small>
      </section>`,
  );
}
