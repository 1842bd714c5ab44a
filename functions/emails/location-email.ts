import { buildMapLink } from '@domain/geometry/map-link';
import { sanitizeName } from '@domain/sanitize-name';
import type { ContactLink } from '@domain/schemas/contact';
import type { LocationFix } from '@domain/schemas/location';
import type { User } from '@domain/schemas/user';

import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createOptOutUrl } from './link-tokens';
import { type EmailBlock, renderEmail } from './render-email';
import { describeFix, describePlace, formatName } from './wording';

/** Stores the token of the opt-out link, so it must not run inside a transaction. */
export async function buildLocationEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
  { fix, safeSpaceName }: { fix: LocationFix; safeSpaceName: string | null },
): Promise<EmailMessage> {
  const name = formatName(walker);
  const title = safeSpaceName
    ? `${name} is going to a safe space`
    : `${name} sent you their location`;
  const blocks: EmailBlock[] = [
    {
      kind: 'fact',
      title: describePlace(dependencies.town, fix),
      detail: describeFix(dependencies, fix),
    },
    { kind: 'button', label: 'Open in Maps', url: buildMapLink(fix) },
  ];
  if (walker.phone) {
    blocks.push({ kind: 'paragraph', text: `You can call ${name} on ${walker.phone}.` });
  }
  return renderEmail({
    to: link.email,
    subject: title,
    tone: 'primary',
    title,
    subtitle: safeSpaceName ? sanitizeName(safeSpaceName) : 'This is not an SOS.',
    blocks,
    footer: `This position does not update. You’re getting this because ${name} named you as a contact.`,
    optOutUrl: await createOptOutUrl(dependencies, link),
  });
}
