import { screen } from '@testing-library/react-native';

import { buildUser } from '../../../support/builders';
import { openScreen, renderApp, updateApp } from '../../../support/render-app';
import { pressButton, pressControl } from '../../../support/screen-actions';

const user = buildUser({ voiceEnabled: true });

it('is switched on from Settings', async () => {
  const { device } = await renderApp();
  await openScreen('Tabs', { screen: 'Settings' });

  await pressControl('Voice SOS', 'switch');

  expect(device.speechRecognizer.isListening).toBe(true);
});

it('gives no instruction in Settings while it is off', async () => {
  await renderApp();

  await openScreen('Tabs', { screen: 'Settings' });

  expect(screen.getByRole('button', { name: 'Voice SOS settings. Off' })).toBeVisible();
});

it('explains a denied microphone when it is switched on', async () => {
  await renderApp({
    arrange({ device }) {
      device.speechRecognizer.permission = 'undetermined';
      device.speechRecognizer.promptResponse = 'denied';
    },
  });
  await openScreen('Tabs', { screen: 'Settings' });

  await pressControl('Voice SOS', 'switch');

  expect(screen.getByText('The microphone is off')).toBeVisible();
});

it('says on the map when it is not listening', async () => {
  const { device } = await renderApp({ user });

  await updateApp(() => device.speechRecognizer.endSession('interrupted'));

  expect(screen.getByText('Voice SOS isn’t listening')).toBeVisible();
});

it('saves the chosen phrase', async () => {
  const { services } = await renderApp({ user });
  await openScreen('VoiceSettings');

  await pressControl('“purple umbrella”', 'radio');

  expect(services.users.user.value?.voicePhrase).toBe('purple umbrella');
});

it('says when speech may leave the phone', async () => {
  await renderApp({
    arrange: ({ device }) => void (device.speechRecognizer.isOnDevice = false),
  });

  await openScreen('VoiceSettings');

  expect(screen.getByText('This phone may recognise speech online')).toBeVisible();
});

it('says on a phone that sounds tones that it stops during an SOS', async () => {
  await renderApp({ arrange: ({ device }) => void (device.speechRecognizer.playsTones = true) });

  await openScreen('VoiceSettings');

  expect(screen.getByText(/Voice SOS stops listening during one/)).toBeVisible();
});

it('passes the test', async () => {
  const { device } = await renderApp({ user });
  await openScreen('VoiceSettings');
  await pressButton('Start test');
  await pressButton('Next');

  await updateApp(() => device.speechRecognizer.emitUtterance('red lantern red lantern'));

  expect(screen.getByText('That would have started an SOS')).toBeVisible();
});

it('restores the real trigger when the test is left unfinished', async () => {
  const { device } = await renderApp({ user });
  await openScreen('VoiceSettings');
  await pressButton('Start test');
  await pressButton('Back');

  await updateApp(() => device.speechRecognizer.emitUtterance('red lantern red lantern'));

  expect(screen.getByRole('heading', { name: 'Sending SOS' })).toBeVisible();
});
