import type { PushChannel } from '@domain/push-channel';
import type { LocationFix } from '@domain/schemas/location';
import type { Clock } from '@domain/time';

import type { KeyValueStorage, SecureStorage } from '@/storage/stored-value';

export type Unsubscribe = () => void;

/** `blocked` means that the system will not ask again, so only its settings app can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationPermissions {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the user allowed only an approximate position. */
  isPrecise: boolean;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export type FixListener = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  /** Resolves to false when the system neither prompted nor granted it. */
  requestBackgroundPermission(): Promise<boolean>;
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Delivers about one fix a second while the app is in the foreground. */
  watchFixes(listener: FixListener): Promise<Unsubscribe>;
  /** Registers the background task. The entry calls it once, at module scope. */
  setBackgroundListener(listener: FixListener): void;
  /** Starts the task or changes its interval. Rejects on Android unless the app is in the foreground. */
  startBackgroundUpdates(intervalMs: number): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}

export type SpeechFailure = 'permission_denied' | 'unavailable' | 'interrupted';

export interface SpeechListener {
  /** `transcript` is the current utterance so far. Interim results repeat and revise it. */
  onTranscript(transcript: string, isFinal: boolean): void;
  /** The session ended by itself. `failure` is null after silence. */
  onEnd(failure: SpeechFailure | null): void;
}

export interface SpeechRecognizer {
  /** True on Android 12 and earlier, which sound a tone at the start and end of each session. */
  readonly playsTones: boolean;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** True only when it is certain that the recogniser sends no audio to its vendor. */
  supportsOnDeviceRecognition(): Promise<boolean>;
  /** Starts one session, biased towards `phrase`. Unsubscribing stops it without `onEnd`. */
  startListening(phrase: string, listener: SpeechListener): Promise<Unsubscribe>;
}

export interface MicrophoneMeter {
  /** Reports the input level from 0 to 1. It must be stopped before the recogniser starts. */
  startMetering(onLevel: (level: number) => void): Promise<() => Promise<void>>;
}

export interface SpeechSynthesizer {
  speak(text: string): void;
  stop(): void;
}

export interface Messaging {
  /** Resolves to whether the composer could open. It says nothing about whether a text was sent. */
  openSmsComposer(phones: string[], body: string): Promise<boolean>;
  /** Resolves to whether the dialler could open. */
  openDialler(phone: string): Promise<boolean>;
}

export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The deep link path that a tap opens, such as `check`. */
  path: string;
  /** An SOS makes no sound on the walker's own phone. */
  isSilent?: boolean;
  /** It sounds through Do Not Disturb, unless it is silent. */
  isUrgent?: boolean;
}

export interface Notifier {
  /** True on Android 12 and later, where a scheduled notification may be late without the setting. */
  readonly hasExactAlarmSetting: boolean;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Shows `notification` after `delayMs`, or at once when it is 0. */
  schedule(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes it whether it is scheduled or already shown. */
  cancel(id: string): Promise<void>;
  /** Returns the ids of the notifications that are scheduled or shown, an earlier launch's included. */
  listIds(): Promise<string[]>;
  /** Returns the path of the notification that launched the app. */
  getLaunchPath(): string | null;
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Battery {
  /** From 0 to 1, or null when unknown. */
  getLevel(): Promise<number | null>;
}

export type HapticKind = 'selection' | 'tick' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user dismisses the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface FileSharer {
  /** Opens the share sheet. It says nothing about whether the user shared the file. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface UncaughtErrorSource {
  subscribe(listener: (error: unknown, isFatal: boolean) => void): void;
}

export type Platform = 'ios' | 'android';

/** Every capability that differs between a phone and the preview. The entry supplies them. */
export interface Device {
  appLifecycle: AppLifecycle;
  appVersion: string;
  battery: Battery;
  /** The phone's own clock, which may be wrong. Deadlines use `Services.serverClock`. */
  clock: Clock;
  createId(): string;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  /** The IANA name of the zone that the phone's clock shows. */
  getTimeZone(): string;
  haptics: Haptics;
  location: LocationProvider;
  messaging: Messaging;
  microphone: MicrophoneMeter;
  network: NetworkMonitor;
  notifier: Notifier;
  /** Selects between Apple's and Google's rules for explaining a permission. */
  platform: Platform;
  pushChannel: Pick<PushChannel, 'register'>;
  secureStorage: SecureStorage;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  storage: KeyValueStorage;
  systemLinks: SystemLinks;
  uncaughtErrors: UncaughtErrorSource;
  wakeLock: WakeLock;
}
