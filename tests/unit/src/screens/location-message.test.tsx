import { screen } from '@testing-library/react-native';

import { ConnectionError } from '@/utils/connection-error';

import { buildContactLink, buildFeature, buildPosition } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { pressButton } from '../../../support/screen-actions';

const mum = buildContactLink({ phone: '07700 900123' });
const tom = buildContactLink({ id: 'link-tom', name: 'Tom', phone: null });

async function renderSafeSpaces(sendLocationMessage, { hasPosition = true } = {}) {
  const app = await renderApp({
    contacts: [mum, tom],
    arrange: ({ features }) => features.saveFeatures([buildFeature()]),
  });
  app.services.functions.handlers.sendLocationMessage = sendLocationMessage;
  if (hasPosition) await updateApp(() => app.device.location.emitPosition(buildPosition()));
  await openScreen('SafeSpaces');
  return app;
}

const rejectAsUnreachable = () => Promise.reject(new ConnectionError('no response'));

it('offers a text when the phone is online and the server is unreachable', async () => {
  const { device } = await renderSafeSpaces(rejectAsUnreachable);
  await pressButton('Tell contacts');

  await pressButton('Text Mum');

  expect(device.messaging.composedTexts).toMatchObject([{ phones: ['07700 900123'] }]);
});

it('names the contact whom a text cannot reach when offline', async () => {
  const { device } = await renderSafeSpaces(rejectAsUnreachable);
  await updateApp(() => device.network.setOnline(false));

  await pressButton('Tell contacts');

  expect(screen.getByText(/^A text can’t reach Tom/)).toBeOnTheScreen();
});

it('names only the contacts whose e-mail was not accepted', async () => {
  await renderSafeSpaces(() => ({ sentContactLinkIds: [tom.id] }));

  await pressButton('Tell contacts');

  expect(screen.getByText('Not sent to Mum')).toBeOnTheScreen();
});

it('sends the safe space when there is no position', async () => {
  const sendLocationMessage = jest.fn(() => ({ sentContactLinkIds: [mum.id, tom.id] }));
  await renderSafeSpaces(sendLocationMessage, { hasPosition: false });

  await pressButton('Tell contacts');

  expect(sendLocationMessage.mock.lastCall).toMatchObject([
    { fix: null, safeSpace: { name: 'The Corn Exchange' } },
  ]);
});

it('requires confirmation before it sends a position that is 50 minutes old', async () => {
  const { device } = await renderSafeSpaces(rejectAsUnreachable);
  await updateApp(() => device.clock.advance(50 * 60_000));

  await pressButton('Tell contacts');

  expect(screen.getByText('Your last position is from 50 min ago')).toBeOnTheScreen();
});
