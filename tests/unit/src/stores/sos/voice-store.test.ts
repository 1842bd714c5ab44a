import type { PermissionStatus } from '@/services/device';

import { buildUser } from '../../../../support/builders';
import { advanceTime } from '../../../../support/launch-app';
import { arrangeSosServer, getSosState, launchSosApp, pressSos } from '../../../../support/sos-app';

async function launchWithVoice(permission: PermissionStatus = 'granted', voiceEnabled = true) {
  const app = await launchSosApp({
    user: buildUser({ voiceEnabled }),
    arrange(services) {
      arrangeSosServer(services);
      services.device.speechRecognizer.permission = permission;
    },
  });
  return { app, recognizer: app.device.speechRecognizer, voice: app.stores.voice };
}

it('starts the countdown when the phrase is said twice', async () => {
  const { app, recognizer } = await launchWithVoice();

  recognizer.emitUtterance('red lantern');
  await advanceTime(2_000);
  recognizer.emitUtterance('red lantern');
  await advanceTime();

  expect(getSosState(app).phase).toBe('countdown');
  expect(app.services.functions.getRequests('startSos')).toMatchObject([{ trigger: 'voice' }]);
});

it('releases the microphone for the countdown, so that haptics play', async () => {
  const { app, recognizer } = await launchWithVoice();

  await pressSos(app);

  expect(recognizer.isListening).toBe(false);
});

it('listens again once the SOS is active', async () => {
  const { app, recognizer } = await launchWithVoice();

  await pressSos(app, 5_000);

  expect(recognizer.isListening).toBe(true);
});

it('starts nothing when the phrase is said once', async () => {
  const { app, recognizer } = await launchWithVoice();

  recognizer.emitUtterance('red lantern');

  expect(getSosState(app).phase).toBeNull();
});

it('does not listen while it is switched off', async () => {
  const { recognizer } = await launchWithVoice('granted', false);

  expect(recognizer.sessionCount).toBe(0);
});

it('listens for a newly chosen phrase', async () => {
  const { app, recognizer } = await launchWithVoice();
  await app.stores.session.getState().updateSettings({ voicePhrase: 'help me now' });
  await advanceTime();

  recognizer.emitUtterance('help me now help me now');

  expect(getSosState(app).phase).toBe('countdown');
});

it('stops listening in the background', async () => {
  const { app, recognizer } = await launchWithVoice();

  app.device.appLifecycle.setForeground(false);
  await advanceTime();

  expect(recognizer.isListening).toBe(false);
});

it('stops listening at sign-out', async () => {
  const { app, recognizer } = await launchWithVoice();

  await app.stores.session.getState().signOut();
  await advanceTime();

  expect(recognizer.isListening).toBe(false);
});

describe('when the recogniser ends', () => {
  it('restarts after silence', async () => {
    const { recognizer, voice } = await launchWithVoice();
    await advanceTime(10_000);

    recognizer.endSession();
    await advanceTime(250);

    expect(recognizer.isListening).toBe(true);
    expect(voice.getState().status).toBe('listening');
  });

  it('pairs phrases from both sides of a restart', async () => {
    const { app, recognizer } = await launchWithVoice();
    recognizer.emitTranscript('red lantern', false);
    recognizer.endSession();
    await advanceTime(1_000);

    recognizer.emitTranscript('red lantern', false);

    expect(getSosState(app).phase).toBe('countdown');
  });

  it('doubles the delay after each immediate failure, up to 30 s', async () => {
    const { recognizer } = await launchWithVoice();
    const delaysMs = [];

    for (let failureIndex = 0; failureIndex < 8; failureIndex += 1) {
      const endedAt = Date.now();
      recognizer.endSession('interrupted');
      while (!recognizer.isListening) await advanceTime(250);
      delaysMs.push(Date.now() - endedAt);
    }

    expect(delaysMs).toEqual([500, 1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  it('reports listening after a failure only once a session is stable', async () => {
    const { recognizer, voice } = await launchWithVoice();
    recognizer.endSession('unavailable');
    await advanceTime(2_499);
    expect(voice.getState().status).toBe('unavailable');

    await advanceTime(1);

    expect(voice.getState().status).toBe('listening');
  });

  it('does not restart once the permission is revoked', async () => {
    const { recognizer, voice } = await launchWithVoice();

    recognizer.endSession('permission_denied');
    await advanceTime(60_000);

    expect(recognizer.sessionCount).toBe(1);
    expect(voice.getState().status).toBe('permission_denied');
  });
});

describe('without the microphone permission', () => {
  it('reports it and starts no session', async () => {
    const { recognizer, voice } = await launchWithVoice('denied');

    expect(voice.getState().status).toBe('permission_denied');
    expect(recognizer.sessionCount).toBe(0);
  });

  it("opens the system's settings when the permission is blocked", async () => {
    const { app, voice } = await launchWithVoice('blocked');

    await voice.getState().requestPermission();

    expect(app.device.systemLinks.openedTargets).toEqual(['app-settings']);
  });

  it("listens on return from the system's settings", async () => {
    const { app, recognizer, voice } = await launchWithVoice('blocked');
    app.device.appLifecycle.setForeground(false);
    recognizer.permission = 'granted';

    app.device.appLifecycle.setForeground(true);
    await advanceTime();

    expect(voice.getState().status).toBe('listening');
  });
});

describe('the test', () => {
  async function launchAtStep(step: 'level' | 'phrase') {
    const launch = await launchWithVoice();
    launch.voice.getState().setTestStep(step);
    await advanceTime();
    return launch;
  }

  it('meters the level with the recogniser stopped', async () => {
    const { app, recognizer, voice } = await launchAtStep('level');

    app.device.microphone.levelListeners.emit(0.6);

    expect(voice.getState().inputLevel).toBe(0.6);
    expect(recognizer.isListening).toBe(false);
  });

  it('starts the recogniser only after the meter has stopped', async () => {
    const { app, recognizer, voice } = await launchWithVoice();
    app.device.microphone.startMetering = async () => () =>
      new Promise((resolve) => setTimeout(resolve, 1_000));
    voice.getState().setTestStep('level');
    await advanceTime();

    voice.getState().setTestStep('phrase');
    await advanceTime(999);
    expect(recognizer.isListening).toBe(false);
    await advanceTime(1);

    expect(recognizer.isListening).toBe(true);
  });

  it('passes without starting an SOS, even if the phrase is repeated', async () => {
    const { app, recognizer, voice } = await launchAtStep('phrase');

    recognizer.emitUtterance('red lantern red lantern');
    await advanceTime(1_000);
    recognizer.emitUtterance('red lantern red lantern');

    expect(voice.getState().testStep).toBe('passed');
    expect(getSosState(app).phase).toBeNull();
  });

  it('restores the real trigger 5 s after it has passed', async () => {
    const { app, recognizer } = await launchAtStep('phrase');
    recognizer.emitUtterance('red lantern red lantern');
    await advanceTime(5_000);

    recognizer.emitUtterance('red lantern red lantern');

    expect(getSosState(app).phase).toBe('countdown');
  });

  it('is replaced by the real trigger after the app has been in the background', async () => {
    const { app, recognizer } = await launchAtStep('phrase');
    app.device.appLifecycle.setForeground(false);
    app.device.appLifecycle.setForeground(true);
    await advanceTime();

    recognizer.emitUtterance('red lantern red lantern');

    expect(getSosState(app).phase).toBe('countdown');
  });
});
