import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { logger } from 'firebase-functions/logger';
import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { z } from 'zod';

import { markDeliverySeen } from '../alerts/mark-delivery-seen';
import { readRealSosId } from '../common/sos-documents';
import { recordAnswer } from '../contacts/answer-invitation';
import type { FunctionDependencies } from '../dependencies';
import { createSosUrl, readTokenGrant } from '../emails/link-tokens';
import { renderErrorPage, renderExpiredPage } from './error-pages';
import { renderInvitationPage } from './invitation-page';
import { PAGE_SCRIPT } from './page-script';
import { PAGE_STYLES } from './page-styles';
import { renderSosPage } from './sos-page';
import { readSosView } from './sos-view';

const MAX_BODY_BYTES = 256;
const invitationResponseSchema = z.enum(['accept', 'decline']);
const alertResponseSchema = z.enum(['seen', 'on_my_way']);

function createHashSource(inlineContent: string): string {
  return `'sha256-${createHash('sha256').update(inlineContent).digest('base64')}'`;
}

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: [createHashSource(PAGE_SCRIPT)],
  styleSrc: [createHashSource(PAGE_STYLES)],
  fontSrc: ["'self'"],
  imgSrc: ['data:'],
  connectSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

async function readResponseField(context: Context): Promise<string | null> {
  return new URLSearchParams(await context.req.text()).get('response');
}

/** The pages that e-mails link to. Mail scanners open links, so only a POST changes anything. */
export function createPagesApp(dependencies: FunctionDependencies): Hono {
  const { config } = dependencies.town;
  const app = new Hono();

  app.use(
    compress(),
    secureHeaders({
      contentSecurityPolicy: CONTENT_SECURITY_POLICY,
      referrerPolicy: 'no-referrer',
    }),
    async (context, next) => {
      context.header('Cache-Control', 'no-store');
      context.header('X-Robots-Tag', 'noindex');
      await next();
    },
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError: (context) => context.html(renderErrorPage(config), 413),
    }),
  );
  app.notFound((context) => context.html(renderExpiredPage(config), 404));
  app.onError((error, context) => {
    logger.error('A pages request failed', error);
    return context.html(renderErrorPage(config), 500);
  });

  app.get('/assets/figtree.woff2', async (context) => {
    const font = await readFile(
      require.resolve('@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2'),
    );
    context.header('Cache-Control', 'public, max-age=604800');
    return context.body(new Uint8Array(font), 200, { 'Content-Type': 'font/woff2' });
  });

  app.get('/invitation/:token', async (context) => {
    const grant = await readTokenGrant(dependencies, context.req.param('token'));
    if (!grant || grant.sosId) return context.notFound();
    return context.html(renderInvitationPage(grant));
  });

  app.post('/invitation/:token', async (context) => {
    const token = context.req.param('token');
    const response = invitationResponseSchema.safeParse(await readResponseField(context));
    if (!response.success) return context.html(renderErrorPage(config), 400);
    const grant = await readTokenGrant(dependencies, token);
    if (!grant || grant.sosId) return context.notFound();

    const answer = { isAccepted: response.data === 'accept', contactUserId: null };
    const status = await recordAnswer(dependencies, grant.link, answer);
    // Someone who accepts during an SOS goes straight to the live position.
    const sosId =
      status === 'accepted' && (await readRealSosId(dependencies.firestore, grant.walker.id));
    return context.redirect(
      sosId ? await createSosUrl(dependencies, grant.link, sosId) : token,
      303,
    );
  });

  app.get('/sos/:token', async (context) => {
    const grant = await readTokenGrant(dependencies, context.req.param('token'));
    const view = grant && (await readSosView(dependencies, grant));
    if (!view) return context.notFound();
    return context.html(await renderSosPage(dependencies, view, context.req.query('map')));
  });

  app.post('/sos/:token', async (context) => {
    const token = context.req.param('token');
    const response = alertResponseSchema.safeParse(await readResponseField(context));
    if (!response.success) return context.html(renderErrorPage(config), 400);
    const grant = await readTokenGrant(dependencies, token);
    if (!grant?.sosId) return context.notFound();

    const isOnMyWay = response.data === 'on_my_way';
    const { link, sosId } = grant;
    const hasDelivery = await markDeliverySeen(dependencies, { link, sosId, isOnMyWay });
    return hasDelivery ? context.redirect(token, 303) : context.notFound();
  });

  return app;
}
