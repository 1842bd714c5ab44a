import type { EmailChannel, EmailMessage } from '../../functions/dependencies';

export class FakeEmailChannel implements EmailChannel {
  isFailing = false;
  attemptCount = 0;
  /** Runs before each send. It can reject or delay one message. */
  beforeSend: (message: EmailMessage) => Promise<void> = async () => undefined;
  readonly sentMessages: EmailMessage[] = [];

  async send(message: EmailMessage) {
    this.attemptCount += 1;
    await this.beforeSend(message);
    if (this.isFailing) throw new Error('FakeEmailChannel.isFailing is true');
    this.sentMessages.push(message);
  }
}
