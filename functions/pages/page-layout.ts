import { mdiAlertOutline, mdiPhone } from '@mdi/js';
import { html, raw } from 'hono/html';

import { LANTERN } from '@domain/logo';
import { formatDialledNumber } from '@domain/phone-number';

import type { Tone } from '../emails/palette';
import { PAGE_SCRIPT } from './page-script';
import { PAGE_STYLES } from './page-styles';

export type Html = ReturnType<typeof html>;
type Accent = 'danger' | 'info' | 'success' | 'warning';

export function getInitial(name: string): string {
  const [first] = new Intl.Segmenter('en-GB').segment(name);
  return first?.segment.toUpperCase() ?? '';
}

export function renderIcon(pathData: string): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${pathData}" />
  </svg>`;
}

export function renderNotice(accent: Accent, icon: string, text: string): Html {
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
    >${renderIcon(mdiPhone)}Call ${name}</a
  >`;
}

/** A form that posts `response` to the page's own URL. It works without the script too. */
export function renderResponseButton(response: string, label: Html | string, tone?: Tone): Html {
  return html`<form method="post">
    <input type="hidden" name="response" value="${response}" />
    <button class="button ${tone && `tone-${tone}`}">${label}</button>
  </form>`;
}

/** The script shows this when a response does not reach the server. */
export function renderResponseError(): Html {
  return html`<div id="response-error" role="alert" hidden>
    ${renderNotice('danger', mdiAlertOutline, 'Not sent. Check your connection and try again.')}
  </div>`;
}

interface PageOptions {
  title: string;
  /** The script replaces the whole page when this changes. An error page has none. */
  state?: string;
  /** Set while the page shows an alert, which the script then keeps up to date and marks seen. */
  alertRound?: number;
}

export function renderPage(options: PageOptions, className: string, content: Html): Html {
  const { title, state, alertRound } = options;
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
        <main class="${className}" data-state="${state}" data-alert-round="${alertRound}">
          ${content}
        </main>
        <p id="announcer" class="visually-hidden" role="status"></p>
        ${alertRound !== undefined && raw(`<script type="module">${PAGE_SCRIPT}</script>`)}
      </body>
    </html>`;
}

interface CardOptions extends PageOptions {
  emblem: Html | string;
  tone?: Tone;
  subtitle: string;
  content?: Html;
}

export function renderCardPage({ emblem, tone, subtitle, content, ...page }: CardOptions): Html {
  return renderPage(
    page,
    'card-page',
    html`<p class="brand row">
        <svg
          class="tone-primary"
          viewBox="0 0 ${LANTERN.canvasSize} ${LANTERN.canvasSize}"
          aria-hidden="true"
        >
          <path d="${LANTERN.path}" />
        </svg>
        Waylight
      </p>
      <div class="card stack">
        <div class="emblem ${tone && `tone-${tone}`}" aria-hidden="true">${emblem}</div>
        <h1>${page.title}</h1>
        <p class="secondary">${subtitle}</p>
        ${content}
      </div>`,
  );
}
