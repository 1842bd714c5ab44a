// Names the partnership on the privacy policy and the deletion pages.
import { html } from 'hono/html';

import { loadPartnership } from '../common/partnership-cache';
import type { FunctionDependencies } from '../dependencies';
import type { Html } from './page-layout';

export interface Operator {
  name: string;
  /** The address for questions about personal data. */
  email: string | null;
  phone: string | null;
}

/** Until an editor has saved the details, the partnership is named by its town. */
export async function loadOperator(dependencies: FunctionDependencies): Promise<Operator> {
  const details = await loadPartnership(dependencies);
  return {
    name: details?.name ?? `the ${dependencies.town.config.name} community safety partnership`,
    email: details?.privacyEmail ?? details?.email ?? null,
    phone: details?.phone ?? null,
  };
}

/** Returns the end of a sentence such as "For help, write to …". */
export function renderOperatorContact({ email, phone }: Operator): Html {
  if (email)
    return html`write to
      <a href="mailto:${encodeURIComponent(email).replace('%40', '@')}">${email}</a>`;
  return phone ? html`call ${phone}` : html`use the contact details on Waylight’s app store page`;
}
