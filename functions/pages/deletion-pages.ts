import {
  mdiAccountCheck,
  mdiAccountMultipleRemove,
  mdiAccountOutline,
  mdiAccountRemove,
  mdiAlertOutline,
  mdiBellOff,
  mdiCalendarClock,
  mdiCellphone,
  mdiContactsOutline,
  mdiEmailCheckOutline,
  mdiEmailOutline,
  mdiHistory,
  mdiLinkOff,
  mdiMapOutline,
  mdiServerOutline,
} from '@mdi/js';
import { html } from 'hono/html';

import { PRIVACY_POLICY_PATH } from '@domain/privacy-policy';

import { LINK_LIFETIME_HOURS, MAX_DAILY_LINKS_PER_ACCOUNT } from '../account/deletion-links';
import { DELETION_DELAY_HOURS } from '../account/deletion-requests';
import { type Operator, renderOperatorContact } from './operator';
import {
  type Html,
  renderCardPage,
  renderIcon,
  renderListItem,
  renderNotice,
  renderResponseButton,
} from './page-layout';
import { FORM_SCRIPT } from './page-script';

/** Every account gets this sentence, so it says nothing about any one of them. */
const POSTPONEMENT_TEXT =
  'If an SOS or a security check is running then, we wait until it ends. The only map editor must add another first.';

function renderOperatorFooter(operator: Operator): Html {
  return html`<small class="partnership"
    >Waylight is run by ${operator.name}. For help, ${renderOperatorContact(operator)}.
    <a class="app-link" href="..${PRIVACY_POLICY_PATH}">Privacy policy</a></small
  >`;
}

function renderConsequences(operator: Operator): Html {
  return html`<section class="card stack">
      <h2>What we delete</h2>
      <ul class="stack">
        ${renderListItem('danger', mdiAccountOutline, 'Your account', 'Your sign-in, name, phone number, settings and emergency profile')}
        ${renderListItem('danger', mdiAccountMultipleRemove, 'Your contacts', 'They can no longer see you, and their links stop working')}
        ${renderListItem('danger', mdiHistory, 'Your history', 'Locations, routes, walks, checks and SOS alerts')}
      </ul>
    </section>
    <section class="card stack">
      <h2>What stays</h2>
      <ul class="stack">
        ${renderListItem('info', mdiContactsOutline, 'Other people’s contacts', 'Anyone who named you keeps the details they entered, and their SOS still reaches you by e-mail')}
        ${renderListItem('info', mdiEmailOutline, 'Messages already sent', 'They stay in your contacts’ mailboxes')}
        ${renderListItem('info', mdiMapOutline, 'Records without your name', 'Street reports for 90 days. Hourly counts of walks, checks and alerts, and an editor’s changes to the map, for good')}
        ${renderListItem('info', mdiServerOutline, 'Logs and backups', 'Server logs with your IP address for 30 days, and Google’s own backups for up to 6 months')}
        ${renderListItem('info', mdiCellphone, 'The copy on your phone', 'Sign out or remove the app to erase it')}
      </ul>
    </section>
    ${renderOperatorFooter(operator)}`;
}

interface RefusedInput {
  input: string;
  message?: string;
}

export function renderDeletionFormPage(operator: Operator, refusal?: RefusedInput): Html {
  return renderCardPage({
    title: 'Delete your Waylight account',
    subtitle: `We’ll e-mail you a link, to check that the address is yours. Confirm there, and we delete your account ${DELETION_DELAY_HOURS} hours later.`,
    emblem: renderIcon(mdiAccountRemove),
    script: FORM_SCRIPT,
    content: html`<form class="stack" method="post" action="delete" novalidate>
      <div class="field">
        <label for="email">Your account’s e-mail</label>
        <input
          id="email"
          name="email"
          type="email"
          autocomplete="email"
          maxlength="254"
          required
          value="${refusal?.input}"
          aria-invalid="${String(Boolean(refusal))}"
          aria-describedby="email-error"
          ${refusal && 'autofocus'}
        />
        <p id="email-error" class="danger" role="alert">${refusal?.message}</p>
      </div>
      <button class="button tone-primary">
        <span class="when-idle">E-mail me a link</span><span class="when-sending">Sending…</span>
      </button>
    </form>`,
    footer: renderConsequences(operator),
  });
}

export function renderLinkSentPage(operator: Operator, email: string): Html {
  return renderCardPage({
    title: 'Check your e-mail',
    subtitle: `If ${email} has an account, a link is on its way. It works for ${LINK_LIFETIME_HOURS} hours, and nothing is deleted until you confirm.`,
    emblem: renderIcon(mdiEmailCheckOutline),
    tone: 'primary',
    content: html`<small
        >Nothing after 10 minutes? Look in your junk folder, then ask again. We send an address at
        most ${MAX_DAILY_LINKS_PER_ACCOUNT} links a day.</small
      >
      <a class="button" href="delete">Ask again</a>`,
    footer: renderOperatorFooter(operator),
  });
}

export function renderConfirmationPage(operator: Operator): Html {
  return renderCardPage({
    state: 'deletion-unconfirmed',
    title: 'Delete your account?',
    subtitle: `We delete it ${DELETION_DELAY_HOURS} hours after you confirm. To keep it, close this page.`,
    emblem: renderIcon(mdiAccountRemove),
    content: html`${renderNotice('warning', mdiAlertOutline, 'Once it’s deleted, SOS and security checks stop working. That can’t be undone.')}
    ${renderResponseButton('delete_account', 'Delete my account', { tone: 'sos' })}`,
    footer: renderConsequences(operator),
  });
}

export function renderScheduledPage(operator: Operator): Html {
  return renderCardPage({
    state: 'deletion-confirmed',
    title: 'We’ll delete your account',
    subtitle: `That happens about ${DELETION_DELAY_HOURS} hours after you confirmed. There’s nothing more to do.`,
    emblem: renderIcon(mdiCalendarClock),
    tone: 'primary',
    content: html`${renderNotice('info', mdiBellOff, 'Waylight works until then. After that, it can’t alert anyone for you.')}
      ${renderResponseButton('keep_account', 'Keep my account')}
      <small>${POSTPONEMENT_TEXT}</small>`,
    footer: renderOperatorFooter(operator),
  });
}

export function renderCancelledPage(operator: Operator): Html {
  return renderCardPage({
    state: 'deletion-cancelled',
    title: 'Your account stays',
    subtitle:
      'We’ve cancelled the deletion. Waylight works as before, and you can close this page.',
    emblem: renderIcon(mdiAccountCheck),
    tone: 'safe',
    footer: renderOperatorFooter(operator),
  });
}

export function renderExpiredLinkPage(operator: Operator): Html {
  return renderCardPage({
    state: 'invalid',
    title: 'This link no longer works',
    subtitle: `A link lasts ${LINK_LIFETIME_HOURS} hours. If you confirmed, we still delete your account. Until then, a new link lets you cancel.`,
    emblem: renderIcon(mdiLinkOff),
    content: html`<a class="button tone-primary" href="../account/delete">Get a new link</a>`,
    footer: renderOperatorFooter(operator),
  });
}
