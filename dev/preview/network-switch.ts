import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import { getServerUrl, type StackAddress } from '../stack-address';

/**
 * Disconnects the app from the backend while the page and the control server stay reachable. Auth,
 * Functions and Firestore Lite use `fetch`; Firestore has its own switch.
 */
export class NetworkSwitch {
  private isConnected = true;
  private requestAborter = new AbortController();

  constructor(
    address: StackAddress,
    private readonly firestore: Firestore,
  ) {
    const urlPrefixes = [
      getServerUrl(address, 'auth'),
      getServerUrl(address, 'functions'),
      `${getServerUrl(address, 'firestore')}/v1/`,
    ];
    const sendRequest = window.fetch.bind(window);
    window.fetch = (input, options) => {
      const url = input instanceof Request ? input.url : String(input);
      if (!urlPrefixes.some((prefix) => url.startsWith(prefix))) return sendRequest(input, options);
      const signals = [this.requestAborter.signal, ...(options?.signal ? [options.signal] : [])];
      return sendRequest(input, { ...options, signal: AbortSignal.any(signals) });
    };
  }

  async setConnected(isConnected: boolean): Promise<void> {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    if (isConnected) {
      this.requestAborter = new AbortController();
      await enableNetwork(this.firestore);
    } else {
      // This rejects requests in flight and every later one with the error of a failed `fetch`.
      this.requestAborter.abort(new TypeError('Failed to fetch'));
      await disableNetwork(this.firestore);
    }
  }
}
