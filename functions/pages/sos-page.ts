import { mdiAlert, mdiCheckCircle, mdiFlaskOutline, mdiShieldCheck } from '@mdi/js';
import { html } from 'hono/html';

import { isPractice } from '@domain/sos/event-transitions';

import { readRealSosId } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import { formatName, formatTownTime } from '../emails/wording';
import { renderActiveSosPage } from './active-sos-page';
import {
  type Html,
  renderCallButton,
  renderCardPage,
  renderIcon,
  renderNotice,
  renderResponseButton,
  renderResponseError,
} from './page-layout';
import type { SosView } from './sos-view';

function renderPracticePage({ walker, event, delivery }: SosView): Html {
  const name = formatName(walker);
  const card = { emblem: renderIcon(mdiFlaskOutline), tone: 'practice' } as const;
  if (event.state !== 'active') {
    const subtitle = `${name} has finished practising an SOS. There is nothing to do.`;
    return renderCardPage({ ...card, state: 'resolved', title: 'The test is over', subtitle });
  }
  const confirmation =
    delivery?.state === 'viewed'
      ? renderNotice('success', mdiCheckCircle, `Thank you. ${name}’s test now shows as seen.`)
      : renderResponseButton('seen', 'I got the test', 'primary');
  return renderCardPage({
    ...card,
    state: 'practice',
    alertRound: event.alertRound,
    title: 'This is only a test',
    subtitle: `${name} is practising an SOS. In a real one, this page shows where ${name} is and what to do.`,
    content: html`<div data-region="confirmation" data-announced>${confirmation}</div>
      ${renderResponseError()}`,
  });
}

function renderResolvedPage(dependencies: FunctionDependencies, { walker, event }: SosView): Html {
  const name = formatName(walker);
  const time = formatTownTime(dependencies, event.resolvedAt ?? event.startedAt);
  return renderCardPage({
    state: 'resolved',
    title: `${name} is safe`,
    subtitle: `${name} ended the SOS at ${time}. This page no longer shows a position.`,
    emblem: renderIcon(mdiShieldCheck),
    tone: 'safe',
    content: html`${walker.phone && renderCallButton(walker.phone, name)}`,
  });
}

function renderSupersededPage({ town }: FunctionDependencies, { walker }: SosView): Html {
  const name = formatName(walker);
  const { emergencyNumber } = town.config;
  return renderCardPage({
    state: 'superseded',
    title: `${name} has raised a new SOS`,
    subtitle:
      'This link is for an earlier alert. Open the newest one from Waylight to see where they are.',
    emblem: renderIcon(mdiAlert),
    tone: 'sos',
    content: html`<div class="calls">
      ${walker.phone && renderCallButton(walker.phone, name)}
      ${renderCallButton(emergencyNumber, emergencyNumber, 'sos')}
    </div>`,
  });
}

export async function renderSosPage(
  dependencies: FunctionDependencies,
  view: SosView,
  knownMapKey: string | undefined,
): Promise<Html> {
  const { walker, event } = view;
  if (event.state === 'active') {
    return isPractice(event)
      ? renderPracticePage(view)
      : renderActiveSosPage(dependencies, view, knownMapKey);
  }
  // An earlier link must not say "safe" or "only a test" while the walker needs help.
  if (await readRealSosId(dependencies.firestore, walker.id))
    return renderSupersededPage(dependencies, view);
  return isPractice(event) ? renderPracticePage(view) : renderResolvedPage(dependencies, view);
}
