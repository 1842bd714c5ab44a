import type { PushPayload } from '@domain/push-channel';
import type { ContactLink } from '@domain/schemas/contact';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import { isPractice } from '@domain/sos/event-transitions';

import { formatName, TRIGGER_PHRASES } from './wording';

// These payloads hold no position, because a push is readable on a locked phone.

export function buildAlertPush(walker: User, link: ContactLink, event: SosRecord): PushPayload {
  const name = formatName(walker);
  const advice =
    event.duressAt === null ? 'Tap to see where they are.' : 'Don’t call or text them.';
  const text = isPractice(event)
    ? { title: `Test: ${name} is practising an SOS`, body: 'This is only a test.' }
    : {
        title: `SOS: ${name} needs help`,
        body: `${TRIGGER_PHRASES[event.lastTrigger]}. ${advice}`,
      };
  return { kind: 'sos', contactLinkId: link.id, ...text };
}

export function buildResolvedPush(walker: User, link: ContactLink, event: SosRecord): PushPayload {
  const name = formatName(walker);
  const text = isPractice(event)
    ? { title: `Test: ${name} has finished practising`, body: 'This was only a test.' }
    : { title: `${name} is safe`, body: 'The SOS is resolved.' };
  return { kind: 'resolved', contactLinkId: link.id, ...text };
}
