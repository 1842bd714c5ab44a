import type { ContactLink } from '@domain/schemas/contact';
import type { SosEvent } from '@domain/schemas/sos';
import type { User } from '@domain/schemas/user';
import { isPractice } from '@domain/sos/event-transitions';

import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createOptOutUrl } from './link-tokens';
import { renderEmail } from './render-email';
import { formatName, formatTownTime } from './wording';

export async function buildResolvedEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
  event: SosEvent,
): Promise<EmailMessage> {
  const name = formatName(walker);
  const time = formatTownTime(dependencies, event.resolvedAt ?? dependencies.clock.now());
  const footer = `You’re getting this because ${name} named you as a contact.`;
  const optOutUrl = await createOptOutUrl(dependencies, link);

  if (isPractice(event)) {
    return renderEmail({
      to: link.email,
      subject: `Test: ${name} has finished practising`,
      tone: 'practice',
      title: 'The test is over',
      subtitle: `${name} ended the practice SOS at ${time}`,
      blocks: [{ kind: 'paragraph', text: 'This was only a test. There is nothing to do.' }],
      footer,
      optOutUrl,
    });
  }

  const callAdvice = walker.phone ? `call ${name} on ${walker.phone}` : `call ${name}`;
  return renderEmail({
    to: link.email,
    subject: `SOS resolved: ${name} is safe`,
    tone: 'safe',
    title: `${name} is safe`,
    subtitle: `SOS resolved at ${time}`,
    blocks: [
      {
        kind: 'paragraph',
        text: `${name} ended the SOS with “I’m safe”. The link in the alert no longer shows a position.`,
      },
      { kind: 'paragraph', text: `If you’re still worried, ${callAdvice}.` },
    ],
    footer,
    optOutUrl,
  });
}
