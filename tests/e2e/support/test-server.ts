import { randomUUID } from 'node:crypto';

import { createControlClient } from '../../../dev/control/control-client';
import { createPushHandle, getSandboxTime } from '../../../dev/control/sandbox';
import { createCaller } from '../../../dev/seed/accounts';
import { getFunctionsUrl } from '../../../dev/stack-address';
import { STACK_ADDRESS } from './stack';
import type { TestApp } from './test-app';

/** The backend as one test sees it: its clock, tasks, pushes and failures belong to that test. */
export class TestServer {
  readonly sandboxId = randomUUID().slice(0, 8);
  readonly apps: TestApp[] = [];
  readonly pagesUrl = `${getFunctionsUrl(STACK_ADDRESS, this.sandboxId)}/pages`;
  /** Calls a real callable as a user. */
  readonly callAs = createCaller(STACK_ADDRESS, this.sandboxId);
  private readonly control = createControlClient(STACK_ADDRESS, this.sandboxId);

  async getTime(): Promise<number> {
    return getSandboxTime(await this.control.getSandbox());
  }

  /** Advances the phones' clocks and the server's, and resolves once the due tasks have run. */
  async advanceClock(durationMs: number): Promise<void> {
    const clockOffsetMs = (await this.control.getSandbox()).clockOffsetMs + durationMs;
    // The phones are advanced first: one that measured the server’s offset would apply it twice.
    for (const app of this.apps.filter(({ isRunning }) => isRunning)) {
      await app.evaluate((phone, offsetMs) => phone.setClockOffset(offsetMs), clockOffsetMs);
    }
    await this.control.advanceClock(durationMs);
  }

  /** Stops the phones' clocks and the server's, so that only `advanceClock` reaches a deadline. */
  async pauseClock(): Promise<void> {
    const pausedAt = Date.now();
    await this.control.pauseClock(pausedAt);
    for (const app of this.apps.filter(({ isRunning }) => isRunning)) {
      await app.evaluate(({ device }, time) => void (device.clock.pausedAt = time), pausedAt);
    }
  }

  async setPushFailing(isPushFailing: boolean): Promise<void> {
    await this.control.setFailures({ isPushFailing });
  }

  async setFailingEmails(failingEmails: string[]): Promise<void> {
    await this.control.setFailures({ failingEmails });
  }

  /** Returns every attempt to push to `recipient`, accepted or not, oldest first. */
  async listPushes(recipient: { email: string }) {
    const { pushes } = await this.control.getSandbox();
    return pushes.filter(({ handle }) => handle === createPushHandle(recipient.email));
  }

  async close(): Promise<void> {
    await this.control.deleteSandbox();
  }
}
