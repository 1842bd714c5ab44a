// The parts of the page that concern the contact, and not the walker's state.
import { mdiBellRing, mdiCheckCircle, mdiEmailFastOutline, mdiMapMarker } from '@mdi/js';
import { html } from 'hono/html';

import {
  buildSilentModeSteps,
  PHONE_PLATFORMS,
  SILENT_MODE_INTRODUCTION,
  SILENT_MODE_TITLE,
} from '@domain/contacts/silent-mode-guide';

import type { TokenGrant } from '../emails/link-tokens';
import { formatName } from '../emails/wording';
import { type Html, renderListItem, renderNotice, renderResponseButton } from './page-layout';

export function renderExplanation(name: string): Html {
  return html`<ul class="stack">
    ${renderListItem('danger', mdiBellRing, 'We e-mail you', `If ${name} raises an SOS or misses a check`)}
    ${renderListItem('info', mdiMapMarker, `You see where ${name} is`, `Live during an SOS, until ${name} is safe`)}
  </ul>`;
}

export function renderInvitationButtons(): Html {
  return html`<div class="stack">
    ${renderResponseButton('accept', 'Accept', { tone: 'primary' })}
    ${renderResponseButton('decline', 'Decline')}
  </div>`;
}

function renderSilentModeCard({ walker, link }: TokenGrant): Html {
  const name = formatName(walker);
  const guides = PHONE_PLATFORMS.map(
    (platform) =>
      html`<details class="guide">
        <summary>On ${platform}</summary>
        <ol>
          ${buildSilentModeSteps(name)[platform].map((step) => html`<li>${step}</li>`)}
        </ol>
      </details>`,
  );
  const confirmation =
    link.testOpenedAt &&
    renderNotice('success', mdiCheckCircle, `${name} can see that you’ve opened a test.`);
  return html`<section class="card stack">
    <h2>${SILENT_MODE_TITLE}</h2>
    <p class="secondary">${SILENT_MODE_INTRODUCTION}</p>
    <div class="stack">${guides}</div>
    <div data-region="test-result" data-announced>${confirmation}</div>
    ${renderResponseButton('send_test', 'Send me a test', { tone: 'primary', icon: mdiEmailFastOutline })}
  </section>`;
}

/** Collapsed, because only a new invitation undoes it. */
export function renderWithdrawal({ walker, link }: TokenGrant): Html {
  const name = formatName(walker);
  const [summary, consequence, button] =
    link.status === 'accepted'
      ? [
          'Changed your mind?',
          `You won’t see ${name}’s live location. Their SOS e-mails still reach you until you stop those too.`,
          renderResponseButton('decline', `Stop following ${name}`),
        ]
      : [
          `Don’t want e-mail from ${name}?`,
          `You won’t be told even if ${name} raises an SOS, and they’ll see that.`,
          renderResponseButton('stop_mail', `Stop all e-mail from ${name}`),
        ];
  return html`<details>
    <summary>${summary}</summary>
    <div class="stack">
      <p class="secondary">${consequence}</p>
      ${button}
    </div>
  </details>`;
}

/** Returns what follows the main card while no SOS is active. */
export function renderContactOptions(grant: TokenGrant): Html {
  const name = formatName(grant.walker);
  const { status } = grant.link;
  const invitation = html`<section class="card stack">
    <h2>${name} chose you as a safety contact</h2>
    ${renderExplanation(name)} ${renderInvitationButtons()}
  </section>`;
  return html`${status === 'invited' && invitation}
  ${status === 'accepted' && renderSilentModeCard(grant)} ${renderWithdrawal(grant)}`;
}
