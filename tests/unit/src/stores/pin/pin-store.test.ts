import { AuthError } from '@domain/auth-error';
import { HOUR_MS } from '@domain/time';

import { buildCheck, buildUser } from '../../../../support/builders';
import { advanceTime, type LaunchedApp } from '../../../../support/launch-app';
import {
  DURESS_PIN,
  enterPin,
  getPinState,
  launchPinApp,
  REAL_PIN,
  relaunchPinApp,
  WRONG_PIN,
} from '../../../../support/pin-app';
import {
  emitEvents,
  getSosState,
  launchSosApp,
  launchWithActiveSos,
  pressSos,
  setConnected,
} from '../../../../support/sos-app';
import { CHECK_EVENT } from '../../../../support/sos-builders';

async function launchWithSos() {
  const app = await launchPinApp();
  await emitEvents(app, {});
  return app;
}

const launchWithCheck = () =>
  launchPinApp(({ checks }) => checks.recentChecks.emit([buildCheck()]));
const endSos = (app: LaunchedApp, pin: string) => enterPin(app, getPinState(app).endSos(), pin);
const openSettings = (app: LaunchedApp, pin: string) =>
  enterPin(app, getPinState(app).openSettings(), pin);

async function enterWrongPins(app: LaunchedApp, count: number) {
  for (let attempt = 0; attempt < count; attempt += 1) await endSos(app, WRONG_PIN);
}

describe('the guards', () => {
  it('does not apply a PIN to a prompt that opened during its verification', async () => {
    const app = await launchWithSos();
    void getPinState(app).openSettings();
    await advanceTime();
    const verification = getPinState(app).enterPin(REAL_PIN);

    void getPinState(app).endSos();
    await verification;
    await advanceTime();

    expect(getPinState(app).purpose).toBe('end_sos');
  });

  it('ends an SOS without a prompt when no PIN is set', async () => {
    const app = await launchWithActiveSos();
    await getPinState(app).endSos();
    expect(getSosState(app).isAlerting).toBe(false);
  });

  it('ends an SOS with the PIN, offline too', async () => {
    const app = await launchWithSos();
    setConnected(app.services, false);
    await endSos(app, REAL_PIN);
    expect(getSosState(app).phase).toBe('resolving');
  });

  it('keeps the SOS and the prompt after a wrong PIN', async () => {
    const app = await launchWithSos();
    expect(await endSos(app, WRONG_PIN)).toBe(false);
    expect([getSosState(app).phase, getPinState(app).purpose]).toEqual(['active', 'end_sos']);
  });

  it('ends a practice without a prompt', async () => {
    const app = await launchPinApp();
    await emitEvents(app, { practiceContactLinkIds: ['link-priya'] });
    await getPinState(app).endSos();
    expect(getSosState(app).isAlerting).toBe(false);
  });

  it.each(['confirm', 'cancel', 'extend'])(
    'sends no %s of a check when the prompt is cancelled',
    async (action) => {
      const app = await launchWithCheck();
      void getPinState(app).submitCheckCommand(action);
      await advanceTime();
      getPinState(app).cancelPrompt();
      await advanceTime();
      expect(app.services.functions.calls.filter(({ name }) => name.endsWith('Check'))).toEqual([]);
    },
  );

  it('allows a change of contacts without a prompt while nothing runs', async () => {
    expect(await getPinState(await launchPinApp()).authorize('contacts')).toBe(true);
  });

  it('prompts before this phone claims publishing during a check', async () => {
    const app = await launchWithCheck();
    void app.stores.sharing.getState().switchToThisPhone();
    await advanceTime();
    expect(getPinState(app).purpose).toBe('sharing');
  });

  it('closes the prompt when an SOS starts', async () => {
    const app = await launchWithCheck();
    void getPinState(app).submitCheckCommand('confirm');
    await advanceTime();
    await emitEvents(app, CHECK_EVENT);
    expect(getPinState(app).purpose).toBeNull();
  });

  it('accepts no PIN on a second phone of the account', async () => {
    const app = await launchSosApp({ user: buildUser({ pinId: 'pin-1' }) });
    await emitEvents(app, {});
    expect(await endSos(app, REAL_PIN)).toBe(false);
    expect([getPinState(app).status, getSosState(app).phase]).toEqual(['missing', 'active']);
  });
});

describe('the lockout', () => {
  it('refuses even the right PIN for 30 s after the fifth wrong one', async () => {
    const app = await launchWithSos();
    await enterWrongPins(app, 5);
    await advanceTime(29_000);
    expect(await endSos(app, REAL_PIN)).toBe(false);
    await advanceTime(1_000);
    expect(await endSos(app, REAL_PIN)).toBe(true);
  });

  it('doubles with each further wrong PIN', async () => {
    const app = await launchWithSos();
    await enterWrongPins(app, 5);
    await advanceTime(30_000);
    await enterWrongPins(app, 1);
    expect(getPinState(app).lockoutMs).toBe(60_000);
  });

  it('persists across a relaunch with the clock set forward', async () => {
    const app = await launchWithSos();
    await enterWrongPins(app, 5);
    const relaunched = await relaunchPinApp(app, ({ device }) => device.clock.advance(HOUR_MS));
    expect(getPinState(relaunched).lockoutMs).toBe(30_000);
  });

  it('starts when secure storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await launchWithSos();
    app.device.secureStorage.isWriteFailing = true;
    await enterWrongPins(app, 5);
    expect(getPinState(app).lockoutMs).toBe(30_000);
  });

  it('ends with the password, which also ends the SOS', async () => {
    const app = await launchWithSos();
    await enterWrongPins(app, 5);
    await getPinState(app).enterPassword('password');
    await advanceTime();
    expect([getPinState(app).lockoutMs, getSosState(app).phase]).toEqual([0, 'resolved']);
  });

  it('continues after a wrong password', async () => {
    const app = await launchWithSos();
    await enterWrongPins(app, 5);
    app.services.auth.error = new AuthError('wrong_credentials');
    await expect(getPinState(app).enterPassword('wrong')).rejects.toThrow(AuthError);
    expect([getPinState(app).lockoutMs, getSosState(app).phase]).toEqual([30_000, 'active']);
  });
});

describe('the settings', () => {
  it('revokes access when the app enters the background', async () => {
    const app = await launchPinApp();
    await openSettings(app, REAL_PIN);

    app.device.appLifecycle.setForeground(false);

    expect(getPinState(app).settingsAccess).toBeNull();
  });

  it('stores a new PIN as a hash, in secure storage only', async () => {
    const app = await launchSosApp();
    await getPinState(app).openSettings();
    await getPinState(app).saveChoice({ pin: '2468', duressPin: null });

    const [json] = app.device.secureStorage.items.values();
    const { pinHash } = JSON.parse(json);
    expect(pinHash).toMatch(/^[0-9a-f]{64}$/);
    expect([...app.device.storage.items.values()].join()).not.toContain(pinHash);
  });

  it('is on once a PIN is saved', async () => {
    const app = await launchSosApp();
    await getPinState(app).openSettings();

    await getPinState(app).saveChoice({ pin: '2468', duressPin: null });

    expect(getPinState(app).status).toBe('on');
  });

  it('erases the PIN at sign-out', async () => {
    const app = await launchPinApp();
    await app.stores.session.getState().signOut();
    await advanceTime();
    expect(app.device.secureStorage.items.size).toBe(0);
  });

  it('switches the PIN off for the account', async () => {
    const app = await launchPinApp();
    await openSettings(app, REAL_PIN);
    await getPinState(app).disablePin();
    expect(app.stores.session.getState().session.user.pinId).toBeNull();
  });

  it('treats a PIN that was chosen under duress as a duress PIN', async () => {
    const app = await launchPinApp();
    await openSettings(app, DURESS_PIN);
    await getPinState(app).saveChoice({ pin: '5555', duressPin: null });
    await openSettings(app, '5555');
    expect(getPinState(app).settingsAccess).toBe('duress');
  });

  it('still accepts the real PIN after a change under duress', async () => {
    const app = await launchPinApp();
    await openSettings(app, DURESS_PIN);
    await getPinState(app).saveChoice({ pin: '5555', duressPin: null });
    await openSettings(app, REAL_PIN);
    expect(getPinState(app).settingsAccess).toBe('real');
  });

  it('does not resolve an SOS after a switch-off under duress', async () => {
    const app = await launchPinApp();
    await openSettings(app, DURESS_PIN);
    await getPinState(app).disablePin();
    await pressSos(app, 5_000);

    await getPinState(app).endSos();
    await advanceTime();

    expect([getPinState(app).status, getSosState(app).phase]).toEqual(['off', 'resolved']);
    expect(app.services.functions.calls.map(({ name }) => name)).not.toContain('resolveSos');
  });

  it('restores real access when the real PIN is chosen again after a switch-off under duress', async () => {
    const app = await launchPinApp();
    await openSettings(app, DURESS_PIN);
    await getPinState(app).disablePin();
    await getPinState(app).openSettings();
    await getPinState(app).saveChoice({ pin: REAL_PIN, duressPin: null });
    expect(getPinState(app)).toMatchObject({ status: 'on', settingsAccess: 'real' });
  });
});
