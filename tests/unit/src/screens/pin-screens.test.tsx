import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheck } from '../../../support/builders';
import { buildPinOptions, DURESS_PIN, REAL_PIN } from '../../../support/pin-app';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { renderActiveSos, renderSosApp } from '../../../support/render-sos';
import { pressButton } from '../../../support/screen-actions';

async function typePin(digits: string) {
  for (const digit of digits) await pressButton(digit);
}

function activateWithScreenReader(name: string) {
  return updateApp(() => fireEvent(screen.getByRole('button', { name }), 'accessibilityTap'));
}

async function startSetup() {
  const app = await renderSosApp();
  await openScreen('Tabs', { screen: 'Settings' });
  await pressButton(/^PIN/);
  await pressButton('Set up a PIN');
  await typePin(REAL_PIN);
  return app;
}

it('saves no PIN when the practice does not match', async () => {
  const app = await startSetup();
  await pressButton('Not now');
  await typePin('1111');

  expect(screen.getByText('That isn’t the PIN you chose.')).toBeVisible();
  expect(app.stores.pin.getState().status).toBe('off');
});

it('refuses a duress PIN that equals the PIN', async () => {
  await startSetup();
  await pressButton('Add a duress PIN');
  await typePin(REAL_PIN);

  expect(screen.getByText('That’s your PIN. Choose a different one.')).toBeVisible();
});

it('sends nothing when the duress PIN is practised', async () => {
  const app = await startSetup();
  await pressButton('Add a duress PIN');
  await typePin(DURESS_PIN + REAL_PIN + DURESS_PIN);

  expect(screen.getByRole('button', { name: 'Change PIN' })).toBeVisible();
  expect(app.stores.sos.getState().duressState).toBeNull();
});

it('does not reveal the SOS in PIN settings that the duress PIN opened', async () => {
  await renderApp(buildPinOptions());
  await openScreen('Tabs', { screen: 'Settings' });
  await pressButton(/^PIN/);
  await typePin(DURESS_PIN);

  expect(screen.getByRole('button', { name: 'Change PIN' })).toBeVisible();
  expect(screen.queryByText(/duress/i)).toBeNull();
});

it('leaves PIN settings that were opened without the prompt', async () => {
  await renderApp(buildPinOptions());
  await openScreen('Pin');

  expect(screen.queryByRole('button', { name: 'Change PIN' })).toBeNull();
});

it('prompts for the PIN after a screen reader confirms "I’m safe"', async () => {
  await renderActiveSos(buildPinOptions());
  await activateWithScreenReader('I’m safe');
  await pressButton('Yes, I’m safe');
  await typePin(REAL_PIN);

  expect(screen.getByRole('heading', { name: 'SOS ended' })).toBeVisible();
});

it('prompts for the PIN before it extends a check', async () => {
  await renderApp(buildPinOptions(({ checks }) => checks.recentChecks.emit([buildCheck()])));
  await openScreen('Tabs', { screen: 'Check' });
  await pressButton(/15 min/);

  expect(screen.getByText('to extend the check')).toBeVisible();
});

it('prompts for the PIN before it changes sharing during a check', async () => {
  const app = await renderApp(
    buildPinOptions(({ checks }) => checks.recentChecks.emit([buildCheck()])),
  );
  await openScreen('Tabs', { screen: 'Contacts' });
  await updateApp(() => fireEvent.press(screen.getByRole('switch', { name: /Mum/ })));

  expect(screen.getByText('to change who sees you')).toBeVisible();
  expect(app.services.functions.calls.map(({ name }) => name)).not.toContain('setContactSharing');
});

describe('the hidden screen', () => {
  beforeEach(async () => {
    await renderActiveSos();
    await pressButton('Hide screen');
    await updateApp(undefined, 3_000);
  });

  it('shows no text, also after a tap', async () => {
    await pressButton('Show screen');
    expect(screen.queryByText(/SOS/)).toBeNull();
  });

  it('ends when a screen reader activates it', async () => {
    await activateWithScreenReader('Show screen');
    expect(screen.getByRole('heading', { name: 'SOS is active' })).toBeVisible();
  });
});
