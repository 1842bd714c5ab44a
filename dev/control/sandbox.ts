import { z } from 'zod';

export const failuresSchema = z.object({
  isPushFailing: z.boolean(),
  /** Lower-case addresses that the e-mail channel rejects. */
  failingEmails: z.array(z.string()),
});
export type Failures = z.infer<typeof failuresSchema>;

export const pushAttemptSchema = z.object({
  handle: z.string(),
  payload: z.object({
    kind: z.string(),
    title: z.string(),
    body: z.string(),
    contactLinkId: z.string(),
  }),
  isAccepted: z.boolean(),
});
export type PushAttempt = z.infer<typeof pushAttemptSchema>;

/**
 * The state of the server's fakes. Every request names its sandbox in the URL, so one test can
 * advance the clock or fail a channel while others use the same emulators.
 */
export const sandboxSchema = failuresSchema.extend({
  clockOffsetMs: z.number(),
  /** While set, it replaces the real time, so only `clockOffsetMs` moves the clock. */
  pausedAt: z.number().nullable().default(null),
  pushes: z.array(pushAttemptSchema),
});
export type Sandbox = z.infer<typeof sandboxSchema>;

export const taskSchema = z.object({
  work: z.object({ kind: z.string(), id: z.string() }),
  dueAt: z.number(),
});
export type Task = z.infer<typeof taskSchema>;

export const scheduledFunctionSchema = z.enum([
  'processOverdueWork',
  'deleteExpiredData',
  'updateFeatureSnapshot',
]);
export type ScheduledFunctionName = z.infer<typeof scheduledFunctionSchema>;

export function createSandbox(): Sandbox {
  return { clockOffsetMs: 0, pausedAt: null, isPushFailing: false, failingEmails: [], pushes: [] };
}

export function getSandboxTime({ pausedAt, clockOffsetMs }: Sandbox): number {
  return (pausedAt ?? Date.now()) + clockOffsetMs;
}

/** A handle names its user, so that a list of pushes shows who received each. */
export function createPushHandle(email: string): string {
  return `push:${email}`;
}
