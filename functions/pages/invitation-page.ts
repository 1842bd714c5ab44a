import { mdiBellRing, mdiCheckBold, mdiClose, mdiEmailOutline, mdiMapMarker } from '@mdi/js';
import { html } from 'hono/html';

import type { TokenGrant } from '../emails/link-tokens';
import { formatName } from '../emails/wording';
import {
  getInitial,
  type Html,
  renderCardPage,
  renderIcon,
  renderListItem,
  renderNotice,
  renderResponseButton,
} from './page-layout';

function renderExplanation(name: string): Html {
  return html`<ul class="stack">
    ${renderListItem('danger', mdiBellRing, 'We e-mail you', `If ${name} raises an SOS or misses a check`)}
    ${renderListItem('info', mdiMapMarker, `You see where ${name} is`, `Live during an SOS, until ${name} is safe`)}
  </ul>`;
}

/** Collapsed, because a second tap meant for "Accept" would otherwise decline, which is final. */
function renderWithdrawal(name: string): Html {
  return html`<details>
    <summary>Changed your mind?</summary>
    ${renderResponseButton('decline', `Stop following ${name}`)}
  </details>`;
}

export function renderInvitationPage({ walker, link }: TokenGrant): Html {
  const name = formatName(walker);

  if (link.status === 'accepted') {
    const advice = 'Turn on notifications for your e-mail, so that you don’t miss an alert.';
    return renderCardPage({
      title: `You’re ${name}’s safety contact`,
      subtitle: 'Thank you. There is nothing to install.',
      emblem: renderIcon(mdiCheckBold),
      tone: 'safe',
      content: html`${renderExplanation(name)} ${renderNotice('warning', mdiEmailOutline, advice)}
      ${renderWithdrawal(name)}`,
    });
  }

  if (link.status === 'declined') {
    const consequence = `You still get an e-mail if ${name} raises an SOS, until they remove you as a contact.`;
    return renderCardPage({
      title: 'You’ve declined',
      subtitle: `You won’t see ${name}’s live location. If you change your mind, ask ${name} to invite you again.`,
      emblem: renderIcon(mdiClose),
      content: renderNotice('warning', mdiEmailOutline, consequence),
    });
  }

  return renderCardPage({
    title: `${name} chose you as a safety contact`,
    subtitle: 'You don’t need the app.',
    emblem: getInitial(name),
    tone: 'walker',
    content: html`${renderExplanation(name)}
      <div class="stack">
        ${renderResponseButton('accept', 'Accept', 'primary')}
        ${renderResponseButton('decline', 'Decline')}
      </div>`,
  });
}
