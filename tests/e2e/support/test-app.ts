import type { Page } from '@playwright/test';

import type { Coordinates } from '@domain/geometry/coordinates';
import type { User } from '@domain/schemas/user';

import { type PhoneSettings, SETTINGS_STORAGE_KEY } from '../../../dev/preview/phone-settings';
import type { PreviewPhone } from '../../../dev/preview/preview-phone';
import { TEST_PASSWORD } from '../../../dev/seed/logins';
import { APP_URL } from './stack';

const LAUNCH_TIMEOUT_MS = 60_000;
const TEST_WALK_SPEED_M_PER_S = 300;

/** One simulated phone with the app installed. */
export class TestApp {
  constructor(readonly page: Page) {}

  get isRunning(): boolean {
    return !this.page.isClosed() && this.page.url().startsWith(APP_URL);
  }

  /** Sets the phone's state for the first launch. Later launches keep what the phone has saved. */
  async install(settings: Partial<PhoneSettings>): Promise<void> {
    await this.page.addInitScript(
      ({ origin, key, json }) => {
        if (location.origin === origin && !sessionStorage.getItem(key))
          sessionStorage.setItem(key, json);
      },
      { origin: APP_URL, key: SETTINGS_STORAGE_KEY, json: JSON.stringify(settings) },
    );
  }

  /** Starts or restarts the app, at a deep link's `path`. The sign-in and stored data remain. */
  async launch(path = ''): Promise<void> {
    await this.page.goto(`${APP_URL}/${path}`, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.waitForFunction(() => window.phone, null, { timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Ends the app's process, as when it is swiped away or the phone is switched off. */
  async close(): Promise<void> {
    await this.page.goto('about:blank');
  }

  /** Runs `callback` in the browser, where it can reach every fake, service and store. */
  async evaluate<Result, Argument = undefined>(
    callback: (phone: PreviewPhone, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const phone = await this.page.evaluateHandle(() => window.phone!);
    return phone.evaluate(callback, argument);
  }

  signIn({ email }: Pick<User, 'email'>) {
    return this.evaluate(
      (phone, login) => phone.stores.session.getState().signIn(login.email, login.password),
      { email, password: TEST_PASSWORD },
    );
  }

  /** The Firestore emulator can omit a write that commits while a listener is being registered. */
  async waitForListeners(): Promise<void> {
    await this.page.waitForFunction(() => {
      const { contacts, features } = window.phone!.stores;
      return contacts.getState().followedWalkers !== null && features.getState().hasServerBoundary;
    });
  }

  updateSettings(changes: Partial<PhoneSettings>) {
    return this.evaluate((phone, argument) => phone.updateSettings(argument), changes);
  }

  setPosition(position: Coordinates | null) {
    return this.updateSettings({ position });
  }

  goOffline() {
    return this.updateSettings({ connection: 'offline' });
  }

  goOnline() {
    return this.updateSettings({ connection: 'online' });
  }

  setForeground(isForeground: boolean) {
    return this.evaluate(
      (phone, value) => phone.device.appLifecycle.setForeground(value),
      isForeground,
    );
  }

  /** Moves quickly along the route being followed, by `distanceM` or to its end. */
  walkRoute(distanceM = Infinity) {
    return this.evaluate((phone, walk) => phone.walkRoute(walk.speedMPerS, walk.distanceM), {
      speedMPerS: TEST_WALK_SPEED_M_PER_S,
      distanceM,
    });
  }

  emitUtterance(text: string) {
    return this.evaluate(
      (phone, value) => phone.device.speechRecognizer.emitUtterance(value),
      text,
    );
  }

  getComposedTexts() {
    return this.evaluate((phone) => phone.device.messaging.composedTexts);
  }
}
