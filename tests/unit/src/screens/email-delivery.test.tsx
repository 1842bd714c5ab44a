import { screen } from '@testing-library/react-native';

import { START_TIME } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { renderActiveSos, renderSosApp } from '../../../support/render-sos';
import { pressButton } from '../../../support/screen-actions';
import { buildDelivery, buildSosEvent, MUM, PRIYA, TOM } from '../../../support/sos-builders';

const STOPPED_PRIYA = { ...PRIYA, status: 'declined', emailProblem: 'stopped' } as const;
const UNKNOWN_TOM = { ...TOM, status: 'invited', emailProblem: 'unknown_address' } as const;

async function renderDeliveries(contacts, deliveries, event = buildSosEvent()) {
  const app = await renderActiveSos({ contacts }, event);
  await updateApp(() => app.services.sos.deliveries.emit(deliveries));
  return app;
}

describe('the SOS screen', () => {
  it('counts down to the next reminder', async () => {
    const event = buildSosEvent({ nextReminderAt: START_TIME + 120_000 });
    await renderDeliveries([MUM], [buildDelivery()], event);
    expect(screen.getByText(/Not seen · again.in.2.min/)).toBeOnTheScreen();

    await updateApp(undefined, 60_000);

    expect(screen.getByText(/Not seen · again.in.1.min/)).toBeOnTheScreen();
  });

  it('says when spaced e-mails go, and offers the text', async () => {
    const nextAttemptAt = START_TIME + 300_000;
    const delivery = buildDelivery({ state: 'queued', attempts: 0, isSpaced: true, nextAttemptAt });

    await renderDeliveries([MUM], [delivery]);

    expect(screen.getByText(/Your e-mails go in.5.min/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Text everyone' })).toBeOnTheScreen();
  });

  it('names each contact whom e-mail does not reach, and does not count them', async () => {
    const tomDelivery = buildDelivery({ id: 'tom', contactLinkId: TOM.id, state: 'failed' });

    await renderDeliveries([MUM, STOPPED_PRIYA, UNKNOWN_TOM], [buildDelivery(), tomDelivery]);

    expect(screen.getByText('1 of 3 contacts alerted')).toBeOnTheScreen();
    expect(screen.getByText('Stopped e-mails')).toBeOnTheScreen();
    expect(screen.getByText('No such address')).toBeOnTheScreen();
  });

  it('says that no one was alerted when the only contact has stopped all mail', async () => {
    await renderDeliveries([STOPPED_PRIYA], []);

    expect(screen.getByText('No one has been alerted.')).toBeOnTheScreen();
  });

  it('names in the countdown only those who will be alerted', async () => {
    await renderSosApp({ contacts: [MUM, STOPPED_PRIYA, UNKNOWN_TOM] });

    await pressButton('SOS');

    expect(screen.getByText(/^Mum will be alerted/)).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  beforeEach(async () => {
    await renderApp({ contacts: [MUM, STOPPED_PRIYA, UNKNOWN_TOM] });
    await openScreen('Tabs', { screen: 'Contacts' });
  });

  it('counts only those who will be alerted', () => {
    expect(screen.getByText('3 of 10 · only 1 alerted in an SOS')).toBeOnTheScreen();
  });

  it('offers no e-mail to a person who has stopped all mail', () => {
    expect(screen.queryByRole('button', { name: /(again:|location to) Priya/ })).toBeNull();
    expect(screen.getByRole('button', { name: 'Text Priya' })).toBeOnTheScreen();
  });
});

it('warns on the Map when e-mail reaches no contact', async () => {
  await renderApp({ contacts: [STOPPED_PRIYA] });

  expect(screen.getByRole('button', { name: 'No one will be alerted' })).toBeVisible();
});

it('offers no declined contact for a practice', async () => {
  await renderApp({ contacts: [MUM, { ...PRIYA, status: 'declined' }] });

  await openScreen('PracticeSos');

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});
