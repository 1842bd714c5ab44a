export interface PushPayload {
  kind: 'sos' | 'resolved';
  title: string;
  body: string;
  /** Identifies the walker to the contact's app. */
  contactLinkId: string;
}

/** The app calls `register`; the functions call `send`. */
export interface PushChannel {
  /** Resolves to this device's handle, or null when it cannot receive pushes. */
  register(): Promise<string | null>;
  /** Resolves once the vendor has accepted the push, and rejects otherwise. */
  send(handle: string, payload: PushPayload): Promise<void>;
}

/** The channel of a deployment with no push vendor. No user has a handle, so alerts go by e-mail. */
export const noVendorPushChannel: PushChannel = {
  register: async () => null,
  send: async () => {
    throw new Error('PushChannel.send was called, but no push vendor is configured');
  },
};
