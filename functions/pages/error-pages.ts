import { mdiAlertOutline, mdiLinkOff, mdiLinkVariant } from '@mdi/js';
import { html } from 'hono/html';

import type { TownConfig } from '@domain/schemas/town';

import { type Html, renderCallButton, renderCardPage, renderIcon } from './page-layout';

/** All that a GET returns. Its script sends the token from the URL's fragment, and shows the result. */
export function renderShellPage({ emergencyNumber }: TownConfig): Html {
  return renderCardPage({
    state: 'loading',
    title: 'Opening your link',
    subtitle: `If someone is in danger, call ${emergencyNumber}.`,
    emblem: renderIcon(mdiLinkVariant),
    content: html`<noscript>This page needs JavaScript. Turn it on, or use the e-mail.</noscript>
      ${renderCallButton(emergencyNumber, emergencyNumber)}`,
  });
}

/** One page for every unusable link, so that it reveals nothing about the walker. */
export function renderInvalidLinkPage({ emergencyNumber }: TownConfig): Html {
  return renderCardPage({
    state: 'invalid',
    title: 'This link no longer works',
    subtitle: `It has been withdrawn or was not copied in full. Look for a newer e-mail from Waylight. If someone is in danger, call ${emergencyNumber}.`,
    emblem: renderIcon(mdiLinkOff),
    content: renderCallButton(emergencyNumber, emergencyNumber),
  });
}

export function renderErrorPage({ emergencyNumber }: TownConfig): Html {
  return renderCardPage({
    title: 'That didn’t work',
    subtitle: `Open the link in your e-mail again. If someone is in danger, call ${emergencyNumber}.`,
    emblem: renderIcon(mdiAlertOutline),
    content: renderCallButton(emergencyNumber, emergencyNumber),
  });
}
