import { mdiAlertOutline, mdiLinkOff } from '@mdi/js';

import type { TownConfig } from '@domain/schemas/town';

import { type Html, renderCallButton, renderCardPage, renderIcon } from './page-layout';

/** One page for every unusable link, so that it reveals nothing about the walker. */
export function renderExpiredPage({ emergencyNumber }: TownConfig): Html {
  return renderCardPage({
    state: 'expired',
    title: 'This link no longer works',
    subtitle: `It has expired, been withdrawn or was not copied in full. Look for a newer e-mail from Waylight. If someone is in danger, call ${emergencyNumber}.`,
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
