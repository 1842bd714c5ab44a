import type { Coordinates } from '@domain/geometry/coordinates';
import type { LocationFix } from '@domain/schemas/location';
import type { Clock } from '@domain/time';

import type {
  FixListener,
  LocationPermissions,
  LocationProvider,
  PermissionStatus,
} from '@/services/device';

import { ListenerSet } from './listener-set';

export class FakeLocationProvider implements LocationProvider {
  permissions: LocationPermissions = {
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    isServiceEnabled: true,
  };
  /** The user's response to each system prompt. */
  promptResponses: Record<'foreground' | 'background', PermissionStatus> = {
    foreground: 'granted',
    background: 'granted',
  };
  lastKnownFix: LocationFix | null = null;
  /** Null while the background task is stopped. */
  backgroundIntervalMs: number | null = null;
  private readonly watchers = new ListenerSet<[LocationFix[]]>();
  private backgroundListener: FixListener | null = null;

  constructor(private readonly clock: Clock) {}

  get isBackgroundRunning(): boolean {
    return this.backgroundIntervalMs !== null;
  }

  get isWatched(): boolean {
    return this.watchers.size > 0;
  }

  async getPermissions() {
    return { ...this.permissions };
  }

  async requestForegroundPermission() {
    this.permissions.foreground = this.promptResponses.foreground;
  }

  async requestBackgroundPermission() {
    this.permissions.background = this.promptResponses.background;
    return true;
  }

  async getLastKnownFix() {
    return this.lastKnownFix;
  }

  async watchFixes(listener: FixListener) {
    return this.watchers.add(listener);
  }

  setBackgroundListener(listener: FixListener) {
    this.backgroundListener = listener;
  }

  async startBackgroundUpdates(intervalMs: number) {
    this.backgroundIntervalMs = intervalMs;
  }

  async stopBackgroundUpdates() {
    this.backgroundIntervalMs = null;
  }

  /** Delivers one fix, recorded now. */
  emitPosition({ lat, lon }: Coordinates, accuracyM = 8): Promise<void> {
    return this.emitFixes([{ lat, lon, accuracyM, recordedAt: this.clock.now() }]);
  }

  /** Delivers `fixes` to the foreground watchers and, while it runs, to the background task. */
  async emitFixes(fixes: LocationFix[]): Promise<void> {
    if (this.permissions.foreground !== 'granted' || !this.permissions.isServiceEnabled) return;
    this.lastKnownFix = fixes.at(-1) ?? this.lastKnownFix;
    this.watchers.emit(fixes);
    if (this.isBackgroundRunning) await this.backgroundListener?.(fixes);
  }
}
