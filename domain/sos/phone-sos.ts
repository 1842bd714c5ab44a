// The types of `reduceSos` and `getSosStatus`.
import type { RefusalReason } from '../refusal';
import type { ContactLink } from '../schemas/contact';
import type { AlertDelivery, SosEvent, SosStatus } from '../schemas/sos';
import type { SosCommand } from './sos-commands';
import type { ConcealedSos, DevicePress, TrackedSos } from './tracked-sos';

/** What the listeners last reported about the tracked SOS. */
export interface SosReport {
  event: SosEvent | null;
  deliveries: AlertDelivery[];
}

export interface PhoneSosState {
  sos: TrackedSos | null;
  /** The SOS that the duress PIN keeps active. `sos` shows it as resolved, or not at all. */
  concealedSos: ConcealedSos | null;
  /** False until storage has been read. */
  isRestored: boolean;
  recentEvents: SosEvent[];
  /** The deliveries of `sos`. */
  deliveries: AlertDelivery[];
  /** True from a relaunch until the listener confirms `deliveries`. */
  areDeliveriesCached: boolean;
  /** A snapshot can lag behind the response that ended an event, and must not reopen it. */
  endedSosIds: string[];
  /** Increases each time the SOS screen must open. */
  screenRequestCount: number;
}

export const INITIAL_SOS_STATE: PhoneSosState = {
  sos: null,
  concealedSos: null,
  isRestored: false,
  recentEvents: [],
  deliveries: [],
  areDeliveriesCached: false,
  endedSosIds: [],
  screenRequestCount: 0,
};

/** What the reducer reads but does not own. */
export interface SosContext {
  deviceNow: number;
  isOnline: boolean;
  isForeground: boolean;
  isSessionExpired: boolean;
  /** Null while unknown, which is not the same as having none. */
  contacts: ContactLink[] | null;
  queuedCommands: SosCommand[];
}

export type PhoneSosEvent =
  | { type: 'pressed' | 'practice_started' | 'alert_repeated'; press: DevicePress }
  | { type: 'end_requested'; intent: 'cancel' | 'resolve' }
  /** `isEndRequested`: the PIN was asked for in order to end the SOS. */
  | { type: 'duress_entered'; duressId: string; isEndRequested: boolean }
  | { type: 'concealed_sos_ended' }
  | { type: 'screen_opened' | 'screen_dismissed' }
  | { type: 'command_acknowledged'; command: SosCommand; status: SosStatus }
  | { type: 'command_refused'; command: SosCommand; reason: RefusalReason }
  | { type: 'events_received'; events: SosEvent[] }
  | { type: 'deliveries_received'; deliveries: AlertDelivery[] }
  | {
      type: 'restored';
      sos: TrackedSos | null;
      report: SosReport | null;
      concealedSos?: ConcealedSos | null;
    }
  | { type: 'context_changed' | 'signed_out' };

export type SosEffect =
  /** `isRevocation`: the stored record asks for something that the walker no longer intends. */
  | { type: 'store_sos'; sos: TrackedSos | null; isRevocation: boolean }
  | { type: 'store_report'; report: SosReport | null }
  | { type: 'store_concealed_sos'; concealedSos: ConcealedSos | null }
  | { type: 'enqueue_command'; command: SosCommand }
  | { type: 'open_composer'; phones: string[] }
  | { type: 'clear_queue' | 'subscribe_to_deliveries' };

export interface SosTransition {
  state: PhoneSosState;
  effects: SosEffect[];
}
