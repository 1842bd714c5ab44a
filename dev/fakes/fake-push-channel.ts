import type { PushChannel, PushPayload } from '@domain/push-channel';

export class FakePushChannel implements PushChannel {
  /** What `register` resolves to. */
  handle: string | null = null;
  isFailing = false;
  attemptCount = 0;
  readonly sentPushes: { handle: string; payload: PushPayload }[] = [];

  async register() {
    return this.handle;
  }

  async send(handle: string, payload: PushPayload) {
    this.attemptCount += 1;
    if (this.isFailing) throw new Error('FakePushChannel.isFailing is true');
    this.sentPushes.push({ handle, payload });
  }
}
