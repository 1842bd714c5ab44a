import { createUser, test } from '../e2e/support';
import { captureWhenShown, openTab } from './capture-steps';

test('voice set-up and test', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex', { voiceEnabled: true }));
  const { page } = app;
  await captureWhenShown(page, 'Voice SOS is listening', 'voice-listening');
  await openTab(page, 'Settings');
  await captureWhenShown(page, 'Say “red lantern” twice', 'voice-row');
  await page.getByRole('button', { name: /Voice SOS settings/ }).click();
  await captureWhenShown(page, 'Your phrase', 'voice-settings');

  await page.getByRole('button', { name: 'Start test' }).click();
  await app.evaluate(({ device }) => device.microphone.levelListeners.emit(0.6));
  await captureWhenShown(page, 'Step 1: say something', 'voice-test-level');
  await page.getByRole('button', { name: 'Next' }).click();
  await captureWhenShown(page, 'Listening…', 'voice-test-phrase');
  await app.emitUtterance('red lantern red lantern');
  await captureWhenShown(page, /Voice SOS is back on/, 'voice-test-passed');
});

test('microphone denied', async ({ openApp }) => {
  const alex = await createUser('Alex', { voiceEnabled: true });
  const { page } = await openApp(alex, { microphonePermission: 'blocked' });
  await captureWhenShown(page, 'Voice SOS isn’t listening', 'voice-not-listening');
  await page.getByRole('button', { name: 'Voice SOS isn’t listening' }).click();
  await captureWhenShown(page, 'The microphone is off', 'voice-denied');
});

test('a phone that sounds tones and may recognise online', async ({ openApp }) => {
  const app = await openApp(await createUser('Alex', { voiceEnabled: true }));
  const { page } = app;
  await app.evaluate(({ device, stores }) => {
    device.speechRecognizer.playsTones = true;
    stores.voice.setState({ isOnDevice: false });
  });
  await page.getByRole('button', { name: 'Voice SOS is listening' }).click();
  await captureWhenShown(page, 'This phone beeps while it listens', 'voice-tones');
});
