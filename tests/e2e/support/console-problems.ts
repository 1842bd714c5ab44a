import type { BrowserContext } from '@playwright/test';

/** Messages from the browser and libraries that indicate no fault in the app. */
const THIRD_PARTY_MESSAGES = [
  // Chromium logs every refused or interrupted request.
  /^Failed to load resource/,
  /GL Driver Message|software WebGL|WebGL: CONTEXT_LOST/,
  /@firebase\/firestore.*(WebChannelConnection|RestConnection|RPC_ERROR|Could not reach Cloud Firestore)/s,
  // In the emulator, a rule's lookup fails if a slow transaction holds the document's lock.
  /^Sending a ping failed.*Service call error\. Function: \[exists\]/s,
  // Libraries that are written for a phone log these under react-native-web.
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  /Reduced motion setting is enabled/,
  /^BackHandler is not supported on web/,
];

/** Collects the errors and warnings that the pages of a test log. */
export class ConsoleProblems {
  private readonly messages: string[] = [];
  private readonly allowedMessages = [...THIRD_PARTY_MESSAGES];

  watchContext(context: BrowserContext): void {
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) this.messages.push(message.text());
    });
    context.on('weberror', (event) =>
      this.messages.push(event.error().stack ?? String(event.error())),
    );
  }

  /** Accepts a message that the test provokes on purpose. */
  allowMessage(pattern: RegExp): void {
    this.allowedMessages.push(pattern);
  }

  listUnexpectedMessages(): string[] {
    return [...new Set(this.messages)].filter(
      (message) => !this.allowedMessages.some((pattern) => pattern.test(message)),
    );
  }
}
