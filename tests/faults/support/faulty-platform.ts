import type { Firestore } from 'firebase-admin/firestore';

import { SECOND_MS } from '@domain/time';

import { createFunctions } from '../../../functions/create-functions';
import type { DueWork, EmailMessage, FunctionDependencies } from '../../../functions/dependencies';
import type { TestServer } from '../../functions/support/test-server';
import type { Random } from './random';

const FAULT_RATES = {
  droppedTasks: 0.25,
  duplicatedTasks: 0.2,
  delayedTasks: 0.2,
  failedPushes: 0.6,
  failedEmails: 0.35,
  /** At each boundary before a transaction, and around a commit, a send or a scheduler call. */
  crashes: 0.02,
};
const MAX_TASK_DELAY_MS = 90 * SECOND_MS;

type Fault = keyof typeof FAULT_RATES;

export interface AcceptedMessage {
  /** The id of the contact's link. */
  recipient: string;
  kind: 'alert' | 'reminder' | 'resolved';
  /** Undefined for a push. */
  emailId?: string;
  hasDuressWarning: boolean;
  acceptedAt: number;
  instance: { hasCrashed: boolean };
}

/** An alert's id ends with its `reminderCount`. */
function getEmailKind({ id, subject }: EmailMessage): AcceptedMessage['kind'] {
  if (subject.includes('resolved')) return 'resolved';
  return id?.endsWith('.0') ? 'alert' : 'reminder';
}

/** Runs each invocation on a new instance of the real functions, with failing dependencies. */
export class FaultyPlatform {
  hasFaults = true;
  tasks: { work: DueWork; runAt: number }[] = [];
  readonly messages: AcceptedMessage[] = [];
  readonly faultCounts: Partial<Record<Fault, number>> = {};

  constructor(
    private readonly server: TestServer,
    private readonly random: Random,
  ) {}

  private drawFault(fault: Fault, key: string): boolean {
    if (!this.hasFaults || !this.random.drawChance(`${fault}/${key}`, FAULT_RATES[fault]))
      return false;
    this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
    return true;
  }

  private enqueueTask(work: DueWork, dueAt: number) {
    if (this.drawFault('droppedTasks', work.kind)) return;
    const copyCount = this.drawFault('duplicatedTasks', work.kind) ? 2 : 1;
    for (let copy = 0; copy < copyCount; copy += 1) {
      const isDelayed = this.drawFault('delayedTasks', work.kind);
      const delayMs = isDelayed ? this.random.drawInteger('taskDelay', 0, MAX_TASK_DELAY_MS) : 0;
      this.tasks.push({ work, runAt: dueAt + delayMs });
    }
  }

  createInstance() {
    const { firestore, clock } = this.server;
    const instance = { hasCrashed: false };

    // A crashed instance can have no further effect, because every later operation throws.
    const passBoundary = () => {
      instance.hasCrashed ||= this.drawFault('crashes', 'boundary');
      if (instance.hasCrashed) throw new Error('The instance has crashed');
    };
    async function runOperation<Result>(operation: () => Promise<Result> | Result) {
      passBoundary();
      const result = await operation();
      passBoundary();
      return result;
    }
    const sendMessage = (
      fault: Fault,
      message: Pick<AcceptedMessage, 'recipient' | 'kind' | 'emailId' | 'hasDuressWarning'>,
    ) =>
      runOperation(() => {
        if (this.drawFault(fault, message.recipient)) throw new Error(`Injected fault: ${fault}`);
        this.messages.push({ ...message, acceptedAt: clock.now(), instance });
      });
    const runTransaction: Firestore['runTransaction'] = (read, options) => {
      passBoundary();
      return firestore.runTransaction(read, options);
    };
    const createBatch = () => {
      const batch = firestore.batch();
      const commit = batch.commit.bind(batch);
      return Object.assign(batch, { commit: () => runOperation(commit) });
    };

    const dependencies: FunctionDependencies = {
      ...this.server.dependencies,
      firestore: Object.create(firestore, {
        runTransaction: { value: runTransaction },
        batch: { value: createBatch },
      }),
      taskScheduler: {
        schedule: (work, dueAt) => runOperation(() => this.enqueueTask(work, dueAt)),
      },
      pushChannel: {
        send: (_handle, { contactLinkId, kind, body }) =>
          sendMessage('failedPushes', {
            recipient: contactLinkId,
            kind: kind === 'resolved' ? 'resolved' : 'alert',
            hasDuressWarning: body.includes('Don’t call'),
          }),
      },
      emailChannel: {
        send: (email) =>
          sendMessage('failedEmails', {
            recipient: email.to.replace('@example.test', ''),
            kind: getEmailKind(email),
            emailId: email.id,
            hasDuressWarning: email.text.includes('Don’t call'),
          }),
      },
    };
    return { instance, functions: createFunctions(dependencies) };
  }

  dequeueDueWork(now: number): DueWork[] {
    const dueTasks = this.tasks.filter(({ runAt }) => runAt <= now);
    this.tasks = this.tasks.filter(({ runAt }) => runAt > now);
    return dueTasks.map(({ work }) => work);
  }
}
