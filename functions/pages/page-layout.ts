import { mdiPhone, mdiWifiOff } from '@mdi/js';
import { html, raw } from 'hono/html';

import { LANTERN } from '@domain/logo';
import { formatDialledNumber } from '@domain/phone-number';
import type { SosEvent } from '@domain/schemas/sos';

import type { Tone } from '../emails/palette';
import type { DeletionResponse } from './deletion-routes';
import type { PageResponse } from './page-responses';
import { PAGE_SCRIPT } from './page-script';
import { PAGE_STYLES } from './page-styles';

export type Html = ReturnType<typeof html>;
type Accent = 'danger' | 'info' | 'success' | 'warning';

interface ButtonAppearance {
  tone?: Tone;
  icon?: string;
}

export function getInitial(name: string): string {
  const [first] = new Intl.Segmenter('en-GB').segment(name);
  return first?.segment.toUpperCase() ?? '';
}

export function renderIcon(pathData: string): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${pathData}" />
  </svg>`;
}

export function renderNotice(accent: Accent, icon: string, text: Html | string): Html {
  return html`<div class="notice row ${accent}">
    ${renderIcon(icon)}
    <div>${text}</div>
  </div>`;
}

export function renderListItem(accent: Accent, icon: string, title: string, detail: string): Html {
  return html`<li class="row">
    <span class="tile ${accent}">${renderIcon(icon)}</span>
    <span><strong>${title}</strong><small>${detail}</small></span>
  </li>`;
}

export function renderCallButton(phone: string, name: string, tone?: Tone): Html {
  const number = formatDialledNumber(phone);
  return html`<a class="button ${tone && `tone-${tone}`}" href="tel:${number}"
    >${renderIcon(mdiPhone)}<span>Call ${name}</span></a
  >`;
}

/** The script posts `response` when this is pressed. */
export function renderResponseButton(
  response: PageResponse | DeletionResponse,
  label: string,
  appearance: ButtonAppearance = {},
) {
  const { tone, icon } = appearance;
  return html`<button class="button ${tone && `tone-${tone}`}" data-response="${response}">
    ${icon && renderIcon(icon)}<span>${label}</span>
  </button>`;
}

interface PageOptions {
  title: string;
  /** The script replaces the whole page when this changes. An error page has none. */
  state?: string;
  /** Set while the page shows an alert, which the script then refreshes often and marks seen. */
  alert?: Pick<SosEvent, 'id' | 'alertRound'>;
  /** The content security policy must list its hash. */
  script?: string;
}

export function renderPage(options: PageOptions, className: string, content: Html): Html {
  const { title, state, alert } = options;
  const script = state === 'loading' ? PAGE_SCRIPT : options.script;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Waylight</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <main
          class="${className}"
          data-state="${state}"
          data-sos-id="${alert?.id}"
          data-alert-round="${alert?.alertRound}"
        >
          ${content}
        </main>
        <p id="response-message" role="alert" hidden></p>
        <p id="announcer" class="visually-hidden" role="status"></p>
        ${script && raw(`<script type="module">${script}</script>`)}
      </body>
    </html>`;
}

/** Shown while the script cannot reach the server, because the page may then be out of date. */
export function renderDisconnectedNotice(): Html {
  const text = 'No connection. This page is not updating. We’ll keep trying.';
  return html`<div class="when-disconnected">${renderNotice('danger', mdiWifiOff, text)}</div>`;
}

export interface CardOptions extends PageOptions {
  emblem: Html | string;
  tone?: Tone;
  subtitle: string;
  content?: Html;
  /** Further cards below the main one. */
  footer?: Html;
}

export function renderBrand(): Html {
  const viewBox = `0 0 ${LANTERN.canvasSize} ${LANTERN.canvasSize}`;
  return html`<p class="brand row">
    <svg class="tone-primary" viewBox="${viewBox}" aria-hidden="true">
      <path d="${LANTERN.path}" />
    </svg>
    Waylight
  </p>`;
}

export function renderCardPage(options: CardOptions): Html {
  const { emblem, tone, subtitle, content, footer, ...page } = options;
  return renderPage(
    page,
    'card-page',
    html`${renderBrand()}
      <div class="card stack">
        <div class="emblem ${tone && `tone-${tone}`}" aria-hidden="true">${emblem}</div>
        <h1>${page.title}</h1>
        <p class="secondary">${subtitle}</p>
        ${renderDisconnectedNotice()} ${content}
      </div>
      ${footer}`,
  );
}
