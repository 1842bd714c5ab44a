import { html, raw } from 'hono/html';

import { formatCardText, type PoliceCard } from '@domain/sos/police-card';

import type { EmailMessage } from '../dependencies';
import { DARK_COLORS, LIGHT_COLORS, type Tone, TONES } from './palette';
import { formatSingleLine } from './wording';

export type EmailBlock =
  | { kind: 'fact'; title: string; detail: string }
  | { kind: 'paragraph'; text: string }
  | { kind: 'quote'; text: string }
  | { kind: 'steps'; title: string; steps: string[] }
  | { kind: 'card'; card: PoliceCard }
  | { kind: 'button'; label: string; url: string }
  /** Some mail apps remove a link that is not to the web, so `label` must make sense without it. */
  | { kind: 'link'; label: string; url: string };

/** One description gives both the HTML part and the text part, so that they cannot disagree. */
export interface EmailContent {
  to: string;
  subject: string;
  tone: Tone;
  title: string;
  subtitle: string;
  blocks: EmailBlock[];
  footer: string;
  /** Given for a recipient who has not accepted. */
  optOutUrl?: string;
}

const OPT_OUT_LABEL = 'Stop these e-mails';

// Many mail clients drop <style>, so the light theme is inline and only the dark theme is here.
const DARK_STYLE = `@media (prefers-color-scheme: dark) {
  .page { background: ${DARK_COLORS.background} !important; color: ${DARK_COLORS.text} !important }
  .card { background: ${DARK_COLORS.surface} !important; color: ${DARK_COLORS.text} !important }
  .inset { background: ${DARK_COLORS.surfaceVariant} !important; color: ${DARK_COLORS.text} !important }
  .secondary { color: ${DARK_COLORS.textSecondary} !important }
}`;

const FONT_FAMILY = "Figtree,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const BLOCK_CSS = 'margin:0 0 20px';
const LABEL_CSS = 'margin:0;font-size:17px;font-weight:700';
const INSET = `background:${LIGHT_COLORS.surfaceVariant};color:${LIGHT_COLORS.text}`;
const BUTTON_CSS = `${BLOCK_CSS};display:block;padding:15px 16px;border-radius:14px;font-size:17px;font-weight:700;text-align:center;text-decoration:none`;
const STYLES = {
  page: `margin:0;padding:16px;background:${LIGHT_COLORS.background};color:${LIGHT_COLORS.text};font:500 16px/1.4 ${FONT_FAMILY}`,
  table: 'max-width:520px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word',
  brand: 'padding:4px 4px 12px;font-size:17px;font-weight:800',
  header: 'padding:24px 20px;border-radius:20px 20px 0 0',
  title: 'margin:0 0 2px;font-size:28px;line-height:1.15;font-weight:800;letter-spacing:-0.5px',
  card: `padding:20px;border-radius:0 0 20px 20px;background:${LIGHT_COLORS.surface}`,
  detail: `${BLOCK_CSS};font-size:14px;color:${LIGHT_COLORS.textSecondary}`,
  quote: `${BLOCK_CSS};${INSET};padding:12px 16px;border-radius:14px;white-space:pre-line`,
  inset: `${BLOCK_CSS};${INSET};padding:12px 16px;border-radius:14px`,
  insetTitle: `margin:0 0 4px;font-size:14px;font-weight:700;color:${LIGHT_COLORS.textSecondary}`,
  steps: `${BLOCK_CSS};padding-left:1.4em`,
  lastLine: `max-width:480px;margin:16px auto 0;font-size:13px;text-align:center;overflow-wrap:break-word;color:${LIGHT_COLORS.textSecondary}`,
  footer: `margin:0;font-size:13px;color:${LIGHT_COLORS.textSecondary}`,
};

function getToneStyle(tone: Tone): string {
  return `background:${TONES[tone].fill};color:${TONES[tone].text}`;
}

export function renderCardSegments({ segments }: PoliceCard) {
  return segments.map(({ text, isEmphasised }) =>
    isEmphasised ? html`<b>${text}</b>` : html`${text}`,
  );
}

function renderHtmlBlock(block: EmailBlock, tone: Tone) {
  switch (block.kind) {
    case 'fact':
      return html`<p style="${LABEL_CSS}">${block.title}</p>
        <p class="secondary" style="${STYLES.detail}">${block.detail}</p>`;
    case 'paragraph':
      return html`<p style="${BLOCK_CSS}">${block.text}</p>`;
    case 'quote':
      return html`<p class="inset" style="${STYLES.quote}">“${block.text}”</p>`;
    case 'steps':
      return html`<p style="${LABEL_CSS}">${block.title}</p>
        <ol style="${STYLES.steps}">
          ${block.steps.map((step) => html`<li>${step}</li>`)}
        </ol>`;
    case 'button':
      return html`<a href="${block.url}" style="${BUTTON_CSS};${getToneStyle(tone)}"
        >${block.label}</a
      >`;
    case 'link':
      return html`<p style="${BLOCK_CSS}">
        <a href="${block.url}" style="color:inherit">${block.label}</a>
      </p>`;
    case 'card':
      return html`<div class="inset" style="${STYLES.inset}">
        <p class="secondary" style="${STYLES.insetTitle}">${block.card.title}</p>
        ${renderCardSegments(block.card)}
      </div>`;
  }
}

function renderHtml({ subject, tone, title, subtitle, blocks, footer, optOutUrl }: EmailContent) {
  const optOutLink =
    optOutUrl && html`<a href="${optOutUrl}" style="color:inherit">${OPT_OUT_LABEL}</a>`;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        ${raw(`<style>${DARK_STYLE}</style>`)}
      </head>
      <body class="page" style="${STYLES.page}">
        <table role="presentation" width="100%" cellspacing="0" style="${STYLES.table}">
          <tr>
            <td style="${STYLES.brand}">Waylight</td>
          </tr>
          <tr>
            <td style="${STYLES.header};${getToneStyle(tone)}">
              <h1 style="${STYLES.title}">${title}</h1>
              ${subtitle}
            </td>
          </tr>
          <tr>
            <td class="card" style="${STYLES.card}">
              ${blocks.map((block) => renderHtmlBlock(block, tone))}
              <p class="secondary" style="${STYLES.footer}">${footer} ${optOutLink}</p>
            </td>
          </tr>
        </table>
      </body>
    </html>`;
}

function renderTextBlock(block: EmailBlock): string {
  switch (block.kind) {
    case 'fact':
      return `${block.title}\n${block.detail}`;
    case 'paragraph':
      return block.text;
    case 'quote':
      // On one line, so that a user's text cannot imitate the message's own lines.
      return `“${formatSingleLine(block.text)}”`;
    case 'steps':
      return [block.title, ...block.steps.map((step, index) => `${index + 1}. ${step}`)].join('\n');
    case 'card':
      return `${block.card.title}\n${formatSingleLine(formatCardText(block.card))}`;
    case 'button':
    case 'link':
      return `${block.label}:\n${block.url}`;
  }
}

export function renderEmail(content: EmailContent): EmailMessage {
  const { to, subject, title, subtitle, blocks, footer, optOutUrl } = content;
  const paragraphs = [`${title}\n${subtitle}`, ...blocks.map(renderTextBlock), footer];
  if (optOutUrl) paragraphs.push(`${OPT_OUT_LABEL}:\n${optOutUrl}`);
  return {
    to,
    subject: formatSingleLine(subject),
    text: paragraphs.join('\n\n'),
    html: String(renderHtml(content)),
  };
}

/** Adds `line` below the content of both parts of a rendered message. */
export function appendFooter(message: EmailMessage, line: string): EmailMessage {
  const paragraph = html`<p class="secondary" style="${STYLES.lastLine}">${line}</p>`;
  return {
    ...message,
    text: `${message.text}\n\n${line}`,
    // A replacement function keeps a `$` in `line` from being read as a pattern.
    html: message.html.replace('</body>', (closingTag) => `${paragraph}${closingTag}`),
  };
}
