import { buildCheck, buildUser } from '../../../../support/builders';
import { advanceTime, launchApp, relaunchApp } from '../../../../support/launch-app';
import { buildPinOptions, DURESS_PIN, enterPin, getPinState } from '../../../../support/pin-app';
import { emitEvents, pressSos, runSosAction } from '../../../../support/sos-app';

const OPTIONS = {
  ...buildPinOptions(({ device }) => void (device.speechRecognizer.playsTones = true)),
  user: buildUser({ pinId: 'pin-1', voiceEnabled: true }),
};

async function launchWithTones() {
  const app = await launchApp(OPTIONS);
  return { app, recognizer: app.device.speechRecognizer, voice: app.stores.voice };
}

async function launchWithConcealedSos() {
  const launch = await launchWithTones();
  await pressSos(launch.app, 5_000);
  await enterPin(launch.app, getPinState(launch.app).endSos(), DURESS_PIN);
  return launch;
}

describe('a recogniser that sounds tones', () => {
  it('listens while there is no SOS', async () => {
    const { recognizer } = await launchWithTones();

    expect(recognizer.isListening).toBe(true);
  });

  it('starts no session during an SOS', async () => {
    const { app, recognizer } = await launchWithTones();

    await pressSos(app, 60_000);

    expect(recognizer.sessionCount).toBe(1);
  });

  it('is shown as paused during an SOS', async () => {
    const { app, voice } = await launchWithTones();

    await pressSos(app, 5_000);

    expect(voice.getState().status).toBe('paused');
  });

  it('stops for an SOS that the server started', async () => {
    const { app, recognizer } = await launchWithTones();

    await emitEvents(app, { trigger: 'check' });

    expect(recognizer.isListening).toBe(false);
  });

  it('listens again when the SOS has ended', async () => {
    const { app, recognizer } = await launchWithTones();
    await pressSos(app, 5_000);

    await runSosAction(app, 'resolve');

    expect(recognizer.isListening).toBe(true);
  });

  it('starts no session during a concealed SOS', async () => {
    const { recognizer } = await launchWithConcealedSos();

    await advanceTime(60_000);

    expect(recognizer.sessionCount).toBe(1);
  });

  it('is not shown as paused during a concealed SOS', async () => {
    const { voice } = await launchWithConcealedSos();

    expect(voice.getState().status).toBe('off');
  });

  it('starts no session for the test during a concealed SOS', async () => {
    const { recognizer, voice } = await launchWithConcealedSos();

    voice.getState().setTestStep('phrase');
    await advanceTime();

    expect(recognizer.sessionCount).toBe(1);
  });

  it('starts no session at a relaunch into a concealed SOS', async () => {
    const { app } = await launchWithConcealedSos();

    const { device } = await relaunchApp(app, OPTIONS);

    expect(device.speechRecognizer.sessionCount).toBe(0);
  });

  it('starts no session between the due time of a check and the arrival of its SOS', async () => {
    const { app, recognizer } = await launchWithTones();
    const check = buildCheck({ dueAt: Date.now() + 1_000 });
    app.services.checks.recentChecks.emit([check]);
    await advanceTime(2_000);

    app.services.checks.recentChecks.emit([{ ...check, state: 'expired' }]);
    await advanceTime(5_000);

    expect(recognizer).toMatchObject({ isListening: false, sessionCount: 1 });
  });
});
