import { browserSessionPersistence } from 'firebase/auth';
import { createElement } from 'react';

import {
  calculateLineLengthM,
  decodePolyline,
  getPointAtOffset,
  projectOntoLine,
} from '@domain/geometry/polyline';
import { SECOND_MS } from '@domain/time';

import { createServices, type Services } from '@/services/create-services';
import { startApp } from '@/start-app';
import type { Stores } from '@/stores/create-stores';

import { bundledTown } from '../../bundled-town';
import { createPushHandle, type Sandbox } from '../control/sandbox';
import { createEmulatorClients } from '../emulator-clients';
import { PreviewMapView } from '../map/PreviewMapView';
import type { StackAddress } from '../stack-address';
import { setFontScale } from './font-scale';
import { NetworkSwitch } from './network-switch';
import { type PhoneSettings, savePhoneSettings } from './phone-settings';
import { configureDevice, createPreviewDevice, readPermissions } from './preview-device';
import { shiftArrivalTimes } from './shift-arrival-times';

const MAX_STEP_M = 15;

declare global {
  interface Window {
    /** Set in the window that runs the app, for the control panel and the browser tests. */
    phone?: PreviewPhone;
  }
}

/** A simulated phone that runs the real app on fakes. */
export class PreviewPhone {
  readonly device = createPreviewDevice();
  readonly services: Services;
  readonly stores: Stores;
  readonly setFontScale = setFontScale;
  private readonly networkSwitch: NetworkSwitch;
  private clockOffsetMs: number;
  private currentWalk: symbol | null = null;

  constructor(
    address: StackAddress,
    private settings: PhoneSettings,
    sandbox: Sandbox,
  ) {
    const { device } = this;
    this.clockOffsetMs = sandbox.clockOffsetMs;
    device.clock.pausedAt = sandbox.pausedAt;
    const firebase = createEmulatorClients(address, settings.sandboxId, browserSessionPersistence);
    this.networkSwitch = new NetworkSwitch(address, firebase.firestore);
    device.pushChannel.register = async () => this.getPushHandle();
    this.applySettings();

    const services = createServices(firebase, device, bundledTown);
    const locations = shiftArrivalTimes(services.locations, () => this.clockOffsetMs);
    // Reconnecting would undo the network switch.
    const reconnectFirestore = () => {
      if (this.settings.connection === 'online') services.reconnectFirestore();
    };
    this.services = { ...services, locations, reconnectFirestore };
    this.stores = startApp(this.services, (props) =>
      createElement(PreviewMapView, { ...props, hasTiles: settings.hasMapTiles }),
    );

    this.emitFix();
    setInterval(() => this.emitFix(), SECOND_MS);
    window.addEventListener('pagehide', () => savePhoneSettings(this.getSettings()));
  }

  get isWalking(): boolean {
    return this.currentWalk !== null;
  }

  getSettings(): PhoneSettings {
    return { ...this.settings, ...readPermissions(this.device) };
  }

  async updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    if ('position' in changes) this.stopWalking();
    this.settings = { ...this.getSettings(), ...changes };
    this.applySettings();
    // On a phone, the user returns from the settings app, and that resume refreshes the permissions.
    await this.stores.permissions.getState().refresh();
    this.emitFix();
  }

  /** Follows the sandbox's clock, which never goes back. */
  setClockOffset(clockOffsetMs: number): void {
    if (clockOffsetMs <= this.clockOffsetMs) return;
    this.clockOffsetMs = clockOffsetMs;
    this.device.clock.offsetMs = clockOffsetMs + this.settings.clockSkewMs;
  }

  /** Moves along the route being followed, from the point on it that is nearest to the phone. */
  async walkRoute(speedMPerS: number, distanceM = Infinity): Promise<void> {
    const { routePolyline } = this.stores.walk.getState();
    if (!routePolyline) throw new Error('walkRoute needs a route, but routePolyline is null');
    const line = decodePolyline(routePolyline);
    const { position } = this.settings;
    let offsetM = position ? projectOntoLine(position, line).offsetM : 0;
    const endOffsetM = Math.min(offsetM + distanceM, calculateLineLengthM(line));
    const stepM = Math.min(speedMPerS, MAX_STEP_M);

    const walk = (this.currentWalk = Symbol('walk'));
    while (this.currentWalk === walk && offsetM < endOffsetM) {
      offsetM = Math.min(offsetM + stepM, endOffsetM);
      this.settings.position = getPointAtOffset(line, offsetM);
      this.emitFix();
      await new Promise((resolve) => setTimeout(resolve, (stepM / speedMPerS) * SECOND_MS));
    }
    if (this.currentWalk === walk) this.stopWalking();
  }

  stopWalking(): void {
    this.currentWalk = null;
  }

  private getPushHandle(): string | null {
    const email = this.stores.session.getState().session?.user.email;
    return this.settings.canReceivePush && email ? createPushHandle(email) : null;
  }

  private applySettings(): void {
    void this.networkSwitch.setConnected(this.settings.connection === 'online');
    this.device.clock.offsetMs = this.clockOffsetMs + this.settings.clockSkewMs;
    configureDevice(this.device, this.settings);
  }

  private emitFix(): void {
    const { position, accuracyM } = this.settings;
    if (position) void this.device.location.emitPosition(position, accuracyM);
  }
}
