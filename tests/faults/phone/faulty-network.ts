import { SECOND_MS } from '@domain/time';

import { ConnectionError } from '@/utils/connection-error';

import type { ModelServer } from './model-server';

export const NETWORK_FAULTS = ['black_hole', 'lost_response', 'slow', 'auth_error'] as const;
export type NetworkMode = 'healthy' | 'offline' | (typeof NETWORK_FAULTS)[number];

/** A phone's HTTP client holds further requests to a host until one of these ends. */
const MAX_CONNECTION_COUNT = 5;
const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

interface Call {
  name: string;
  request: { sosId?: string };
  isConnected: boolean;
  respond(response: unknown): void;
}

interface NetworkObserver {
  onCall(name: string, request: Call['request']): void;
  /** The request has left on a healthy network. */
  onDeparture(name: string): void;
  onResponse(response: unknown): void;
}

/** Transports the phone's calls. A request that has left arrives even if the phone has aborted it. */
export class FaultyNetwork {
  mode: NetworkMode = 'healthy';
  private calls: Call[] = [];
  private transfers: { dueAt: number; complete(): void }[] = [];

  constructor(
    private readonly server: ModelServer,
    private readonly observer: NetworkObserver,
    private readonly drawSlowLatencyMs: () => number,
  ) {}

  call(
    name: string,
    request: Call['request'],
    timeoutMs = DEFAULT_TIMEOUT_MS,
    signal?: AbortSignal,
  ) {
    this.observer.onCall(name, request);
    return new Promise((resolve, reject) => {
      const fail = () => reject(new ConnectionError(`${name} failed in mode ${this.mode}`));
      if (this.mode === 'offline' || this.mode === 'auth_error') return fail();
      const abort = () => {
        this.closeCall(call);
        fail();
      };
      const timer = setTimeout(abort, timeoutMs);
      signal?.addEventListener('abort', abort);
      const call: Call = {
        name,
        request,
        isConnected: false,
        respond: (response) => {
          clearTimeout(timer);
          this.closeCall(call);
          this.observer.onResponse(response);
          resolve(response);
        },
      };
      this.calls.push(call);
      this.connectCalls();
    });
  }

  /** For the end of the app's process. */
  closeAllCalls() {
    this.calls = [];
  }

  completeDueTransfers() {
    const dueTransfers = this.transfers.filter(({ dueAt }) => dueAt <= Date.now());
    this.transfers = this.transfers.filter(({ dueAt }) => dueAt > Date.now());
    dueTransfers.forEach((transfer) => transfer.complete());
  }

  private closeCall(call: Call) {
    this.calls = this.calls.filter((other) => other !== call);
    this.connectCalls();
  }

  private connectCalls() {
    for (const call of this.calls.slice(0, MAX_CONNECTION_COUNT)) {
      if (call.isConnected) continue;
      call.isConnected = true;
      if (this.mode === 'healthy') this.observer.onDeparture(call.name);
      if (this.mode === 'black_hole' || this.mode === 'offline') continue;
      this.transfer(() => {
        const response = this.server.handleCall(call.name, call.request);
        this.transfer(() => {
          const canReceive = this.mode === 'healthy' || this.mode === 'slow';
          if (canReceive && this.calls.includes(call)) call.respond(response);
        });
      });
    }
  }

  private transfer(complete: () => void) {
    const latencyMs = this.mode === 'slow' ? this.drawSlowLatencyMs() : 0;
    this.transfers.push({ dueAt: Date.now() + latencyMs, complete });
  }
}
