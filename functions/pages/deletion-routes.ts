import { setTimeout as delay } from 'node:timers/promises';

import { Hono } from 'hono';
import { z } from 'zod';

import { emailSchema } from '@domain/schemas/fields';
import { SECOND_MS } from '@domain/time';

import { markTokenCancelled, readDeletionToken, sendDeletionLink } from '../account/deletion-links';
import { cancelDeletion, isDeletionRequested, requestDeletion } from '../account/deletion-requests';
import { logCrash } from '../common/crash-log';
import { createMinuteLimit } from '../common/minute-limit';
import type { FunctionDependencies } from '../dependencies';
import {
  renderCancelledPage,
  renderConfirmationPage,
  renderDeletionFormPage,
  renderExpiredLinkPage,
  renderLinkSentPage,
  renderScheduledPage,
} from './deletion-pages';
import { renderShellPage } from './error-pages';
import { loadOperator } from './operator';
import { readFields } from './read-fields';

/** The form responds after this time whatever the address, so that its latency reveals no account. */
const RESPONSE_DELAY_MS = 4 * SECOND_MS;
/** Bounds the requests that wait for that delay on the instances that also serve SOS pages. */
const MAX_SUBMISSIONS_PER_MINUTE = 30;

const responseSchema = z.enum(['delete_account', 'keep_account']);
export type DeletionResponse = z.infer<typeof responseSchema>;

/** The form at `/account/delete`, and the page that its e-mail links to. */
export function createDeletionRoutes(dependencies: FunctionDependencies): Hono {
  const routes = new Hono();
  const countSubmission = createMinuteLimit(dependencies.clock, MAX_SUBMISSIONS_PER_MINUTE);

  routes.get('/account/delete', async (context) =>
    context.html(renderDeletionFormPage(await loadOperator(dependencies))),
  );

  routes.post('/account/delete', async (context) => {
    const { email: input = '' } = await readFields(context);
    const operator = await loadOperator(dependencies);
    const email = emailSchema.safeParse(input);
    if (!email.success) {
      const message = email.error.issues[0]?.message;
      return context.html(renderDeletionFormPage(operator, { input, message }), 400);
    }
    if (!countSubmission()) {
      const message = 'This page is busy, so nothing was sent. Try again in a minute.';
      return context.html(renderDeletionFormPage(operator, { input, message }), 429);
    }
    // It is not awaited, because a slow or failed send must not change the response.
    sendDeletionLink(dependencies, email.data).catch((error: unknown) =>
      logCrash('sendDeletionLink', error),
    );
    await delay(RESPONSE_DELAY_MS);
    return context.html(renderLinkSentPage(operator, email.data));
  });

  routes.get('/deletion/', (context) => context.html(renderShellPage(dependencies.town.config)));

  routes.post('/deletion/view', async (context) => {
    const { token = '' } = await readFields(context);
    const [stored, operator] = await Promise.all([
      readDeletionToken(dependencies, token),
      loadOperator(dependencies),
    ]);
    if (!stored) return context.html(renderExpiredLinkPage(operator), 404);
    if (await isDeletionRequested(dependencies, stored.userId))
      return context.html(renderScheduledPage(operator));
    return context.html(
      stored.hasCancelled ? renderCancelledPage(operator) : renderConfirmationPage(operator),
    );
  });

  routes.post('/deletion/response', async (context) => {
    const { token = '', ...fields } = await readFields(context);
    const response = responseSchema.safeParse(fields.response).data;
    if (!response) return context.json({ isStored: false }, 400);
    const stored = await readDeletionToken(dependencies, token);
    if (!stored) return context.json({ isStored: false }, 404);

    if (response === 'delete_account') {
      await requestDeletion(dependencies, stored.userId);
    } else {
      await cancelDeletion(dependencies, stored.userId);
      await markTokenCancelled(dependencies, token);
    }
    return context.json({ isStored: true });
  });

  return routes;
}
