import {
  mdiAlert,
  mdiCheckBold,
  mdiCheckCircle,
  mdiClose,
  mdiEmailOffOutline,
  mdiEmailOutline,
  mdiFlaskOutline,
  mdiLinkOff,
  mdiShieldCheck,
} from '@mdi/js';
import { html } from 'hono/html';

import type { SosRecord } from '@domain/schemas/sos-record';

import { getDeliveryReference } from '../alerts/delivery-documents';
import { loadPartnership, refreshPartnership } from '../common/partnership-cache';
import type { FunctionDependencies } from '../dependencies';
import type { TokenGrant } from '../emails/link-tokens';
import { formatName, formatTownTime } from '../emails/wording';
import { renderActiveSosPage } from './active-sos-page';
import {
  renderContactOptions,
  renderExplanation,
  renderInvitationButtons,
  renderWithdrawal,
} from './contact-options';
import {
  type CardOptions,
  getInitial,
  type Html,
  renderCallButton,
  renderCardPage,
  renderIcon,
  renderNotice,
  renderResponseButton,
} from './page-layout';
import type { PageState } from './page-state';
import { renderPartnershipFooter } from './partnership-footer';
import { buildEndedWalkCard, renderWalkPage } from './walk-page';

const TEST_APPEARANCE = { emblem: renderIcon(mdiFlaskOutline), tone: 'practice' } as const;

function buildIdleCard(grant: TokenGrant): CardOptions {
  const name = formatName(grant.walker);
  if (grant.link.status === 'accepted') {
    return {
      title: `You’re ${name}’s safety contact`,
      subtitle: 'Thank you. There is nothing to install.',
      emblem: renderIcon(mdiCheckBold),
      tone: 'safe',
      content: renderExplanation(name),
    };
  }
  if (grant.link.status === 'declined') {
    const consequence = `You still get an e-mail if ${name} raises an SOS.`;
    return {
      title: 'You’ve declined',
      subtitle: `You won’t see ${name}’s live location. If you change your mind, ask ${name} to invite you again.`,
      emblem: renderIcon(mdiClose),
      content: renderNotice('warning', mdiEmailOutline, consequence),
    };
  }
  return {
    title: `${name} chose you as a safety contact`,
    subtitle: 'You don’t need the app.',
    emblem: getInitial(name),
    tone: 'walker',
    content: html`${renderExplanation(name)} ${renderInvitationButtons()}`,
    footer: renderWithdrawal(grant),
  };
}

function renderTestReceipt(name: string, isOpened: boolean): Html {
  const receipt = isOpened
    ? renderNotice('success', mdiCheckCircle, `Thank you. ${name} can see that it reached you.`)
    : renderResponseButton('seen', 'I got the test', { tone: 'primary' });
  return html`<div data-region="receipt" data-announced>${receipt}</div>`;
}

function buildTestCard({ walker, link, token }: TokenGrant): CardOptions {
  const name = formatName(walker);
  return {
    ...TEST_APPEARANCE,
    title: 'This is only a test',
    subtitle: `You asked for it. In a real alert, this page shows where ${name} is and what to do.`,
    content: renderTestReceipt(name, (link.testOpenedAt ?? 0) >= token.createdAt),
  };
}

async function buildPracticeCard(
  { firestore }: FunctionDependencies,
  { walker, link }: TokenGrant,
  event: SosRecord,
): Promise<CardOptions> {
  const name = formatName(walker);
  if (event.state !== 'active') {
    const subtitle = `${name} has finished practising an SOS. There is nothing to do.`;
    return { ...TEST_APPEARANCE, title: 'The test is over', subtitle };
  }
  const key = { sosId: event.id, contactLinkId: link.id, kind: 'alert' } as const;
  const delivery = await getDeliveryReference(firestore, key).get();
  return {
    ...TEST_APPEARANCE,
    alert: event,
    title: 'This is only a test',
    subtitle: `${name} is practising an SOS. In a real one, this page shows where ${name} is and what to do.`,
    content: renderTestReceipt(name, delivery.get('state') === 'viewed'),
  };
}

function buildResolvedCard(
  dependencies: FunctionDependencies,
  { walker }: TokenGrant,
  event: SosRecord,
): CardOptions {
  const name = formatName(walker);
  const time = formatTownTime(dependencies, event.resolvedAt ?? event.startedAt);
  return {
    title: `${name} is safe`,
    subtitle: `${name} ended the SOS at ${time}. This page no longer shows a position.`,
    emblem: renderIcon(mdiShieldCheck),
    tone: 'safe',
    content: html`${walker.phone && renderCallButton(walker.phone, name)}`,
  };
}

function buildLaterSosCard(
  { town }: FunctionDependencies,
  grant: TokenGrant,
  event: SosRecord,
): CardOptions {
  const { walker } = grant;
  const name = formatName(walker);
  const { emergencyNumber } = town.config;
  return {
    title: `${name} needs help`,
    subtitle: 'This is an older link. Open the newest e-mail from Waylight to see where they are.',
    emblem: renderIcon(mdiAlert),
    tone: 'sos',
    content: html`<div class="buttons">
      ${event.duressAt === null && walker.phone && renderCallButton(walker.phone, name)}
      ${renderCallButton(emergencyNumber, emergencyNumber, 'sos')}
    </div>`,
    footer: renderWithdrawal(grant),
  };
}

function buildExpiredCard({ town }: FunctionDependencies, grant: TokenGrant): CardOptions {
  const name = formatName(grant.walker);
  return {
    title: 'This link has expired',
    subtitle: `It no longer shows whether ${name} needs help. Look for a newer e-mail from Waylight. If someone is in danger, call ${town.config.emergencyNumber}.`,
    emblem: renderIcon(mdiLinkOff),
    footer: renderWithdrawal(grant),
  };
}

function buildMailStoppedCard({ walker }: TokenGrant): CardOptions {
  const name = formatName(walker);
  return {
    title: `You won’t hear from ${name}`,
    subtitle: `You won’t be told if ${name} raises an SOS, and they can see that.`,
    emblem: renderIcon(mdiEmailOffOutline),
    content: renderResponseButton('allow_mail', 'Allow e-mail again'),
    footer: html``,
  };
}

function buildCard(dependencies: FunctionDependencies, grant: TokenGrant, state: PageState) {
  switch (state.kind) {
    case 'practice':
      return buildPracticeCard(dependencies, grant, state.event);
    case 'resolved':
      return buildResolvedCard(dependencies, grant, state.event);
    case 'later_sos':
      return buildLaterSosCard(dependencies, grant, state.event);
    case 'walk_ended':
      return buildEndedWalkCard(dependencies, grant, state.walk);
    case 'test':
      return buildTestCard(grant);
    case 'expired':
      return buildExpiredCard(dependencies, grant);
    case 'mail_stopped':
      return buildMailStoppedCard(grant);
    default:
      return buildIdleCard(grant);
  }
}

export async function renderContactPage(
  dependencies: FunctionDependencies,
  grant: TokenGrant,
  state: PageState,
  knownMapKey: string | undefined,
): Promise<Html> {
  const eventKey = 'event' in state ? `${state.event.id} ${state.event.state}` : '';
  const walkKey = 'walk' in state ? state.walk?.state : '';
  const stateKey = `${state.kind} ${grant.link.status} ${eventKey}${walkKey}`;
  const isSosActive = state.kind === 'sos' || state.kind === 'later_sos';
  if (isSosActive) void refreshPartnership(dependencies);
  else await loadPartnership(dependencies);
  if (state.kind === 'walk')
    return renderWalkPage(dependencies, grant, state, { stateKey, knownMapKey });
  if (state.kind === 'sos')
    return renderActiveSosPage(dependencies, grant, state.event, { stateKey, knownMapKey });
  const card = await buildCard(dependencies, grant, state);
  const footer = html`${card.footer ?? renderContactOptions(grant)}
  ${renderPartnershipFooter(dependencies)}`;
  return renderCardPage({ state: stateKey, ...card, footer });
}
