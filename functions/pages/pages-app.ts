import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { z } from 'zod';

import { PRIVACY_POLICY_PATH } from '@domain/privacy-policy';
import { idSchema } from '@domain/schemas/fields';

import { logCrash } from '../common/crash-log';
import type { FunctionDependencies } from '../dependencies';
import { readTokenGrant } from '../emails/link-tokens';
import { renderContactPage } from './contact-page';
import { createDeletionRoutes } from './deletion-routes';
import { renderErrorPage, renderInvalidLinkPage, renderShellPage } from './error-pages';
import { loadOperator } from './operator';
import { applyPageResponse, pageResponseSchema } from './page-responses';
import { FORM_SCRIPT, PAGE_SCRIPT } from './page-script';
import { readPageState } from './page-state';
import { PAGE_STYLES } from './page-styles';
import { renderPrivacyPage } from './privacy-page';
import { readFields } from './read-fields';

const MAX_BODY_BYTES = 512;

const viewRequestSchema = z.object({ token: z.string(), map: z.string().optional() });
const responseRequestSchema = z.object({
  token: z.string(),
  response: pageResponseSchema,
  /** The alert that the page showed, so that a tap cannot count for a later one. */
  sosId: idSchema.optional(),
});

function createHashSource(inlineContent: string): string {
  return `'sha256-${createHash('sha256').update(inlineContent).digest('base64')}'`;
}

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: [PAGE_SCRIPT, FORM_SCRIPT].map(createHashSource),
  styleSrc: [createHashSource(PAGE_STYLES)],
  fontSrc: ["'self'"],
  imgSrc: ['data:'],
  connectSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/**
 * The public web pages. A token travels only in a request's body. Mail scanners open
 * links and run their scripts, so a GET or a `view` request changes nothing.
 */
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
  app.notFound((context) => context.html(renderInvalidLinkPage(config), 404));
  app.onError((error, context) => {
    logCrash('pages', error);
    return context.html(renderErrorPage(config), 500);
  });

  app.get('/assets/figtree.woff2', async (context) => {
    const font = await readFile(
      require.resolve('@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2'),
    );
    context.header('Cache-Control', 'public, max-age=604800');
    return context.body(new Uint8Array(font), 200, { 'Content-Type': 'font/woff2' });
  });

  app.get('/contact/', (context) => context.html(renderShellPage(config)));

  app.post('/contact/view', async (context) => {
    const request = viewRequestSchema.safeParse(await readFields(context)).data;
    if (!request) return context.html(renderErrorPage(config), 400);
    const grant = await readTokenGrant(dependencies, request.token);
    if (!grant) return context.notFound();
    const state = await readPageState(dependencies, grant);
    return context.html(await renderContactPage(dependencies, grant, state, request.map));
  });

  app.post('/contact/response', async (context) => {
    const request = responseRequestSchema.safeParse(await readFields(context)).data;
    if (!request) return context.html(renderErrorPage(config), 400);
    const grant = await readTokenGrant(dependencies, request.token);
    if (!grant) return context.notFound();
    const result = await applyPageResponse(dependencies, grant, request);
    return context.json(result, result.isStored ? 200 : 409);
  });

  app.get(PRIVACY_POLICY_PATH, async (context) =>
    context.html(renderPrivacyPage(await loadOperator(dependencies))),
  );
  app.route('/', createDeletionRoutes(dependencies));

  return app;
}
