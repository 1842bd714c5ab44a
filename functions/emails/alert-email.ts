import { isLocationStale } from '@domain/location/ping-policy';
import type { ContactLink } from '@domain/schemas/contact';
import type { LocationFix } from '@domain/schemas/location';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import { getEventFix, isPractice } from '@domain/sos/event-transitions';

import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createInvitationUrl, createSosUrl } from './link-tokens';
import { type EmailBlock, renderEmail } from './render-email';
import {
  describeFix,
  describePlace,
  describeTrigger,
  formatCoordinates,
  formatName,
  formatTownTime,
  LOCATION_UNAVAILABLE,
} from './wording';

function buildPositionBlock(
  dependencies: FunctionDependencies,
  name: string,
  fix: LocationFix | null,
): EmailBlock {
  return {
    kind: 'fact',
    title: fix ? describePlace(dependencies.town, fix) : LOCATION_UNAVAILABLE,
    detail: fix ? describeFix(dependencies, fix) : `${name}’s phone has not sent a position yet.`,
  };
}

function describeEmergencyDetails(
  dependencies: FunctionDependencies,
  fix: LocationFix | null,
): string {
  if (!fix) return 'say what you know';
  const isStale = isLocationStale(fix.recordedAt, dependencies.clock.now());
  const time = isStale ? ` from ${formatTownTime(dependencies, fix.recordedAt)}` : '';
  return `give them this position${time}: ${formatCoordinates(fix)}`;
}

function buildStepsBlock(
  dependencies: FunctionDependencies,
  walker: User,
  fix: LocationFix | null,
): EmailBlock {
  const name = formatName(walker);
  const details = describeEmergencyDetails(dependencies, fix);
  return {
    kind: 'steps',
    title: 'What to do',
    steps: [
      walker.phone ? `Call ${name} on ${walker.phone}.` : `Call ${name}.`,
      `No answer? Call ${dependencies.town.config.emergencyNumber} and ${details}.`,
    ],
  };
}

async function buildInvitationBlocks(
  dependencies: FunctionDependencies,
  name: string,
  link: ContactLink,
): Promise<EmailBlock[]> {
  if (link.status !== 'invited') return [];
  const url = await createInvitationUrl(dependencies, link);
  return [
    {
      kind: 'paragraph',
      text: `Accept ${name}’s invitation to see their position live in an SOS.`,
    },
    { kind: 'link', label: 'Open the invitation', url },
  ];
}

/** Stores the tokens of the e-mail's links, so it must not run inside a transaction. */
export async function buildAlertEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
  event: SosRecord,
): Promise<EmailMessage> {
  const name = formatName(walker);
  const [url, invitationBlocks] = await Promise.all([
    createSosUrl(dependencies, link, event.id),
    buildInvitationBlocks(dependencies, name, link),
  ]);
  const reason = `You’re getting this because ${name} named you as a contact.`;

  if (isPractice(event)) {
    const time = formatTownTime(dependencies, event.alertedAt ?? event.startedAt);
    return renderEmail({
      to: link.email,
      subject: `Test: ${name} is practising an SOS`,
      tone: 'practice',
      title: 'This is only a test',
      subtitle: `${name} started a practice SOS at ${time}`,
      blocks: [
        {
          kind: 'paragraph',
          text: `${name} is checking that alerts reach you. A real one arrives the same way, in red, and shows where they are.`,
        },
        { kind: 'button', label: 'Open the test alert', url },
        ...invitationBlocks,
      ],
      footer: `This test shares no location. ${reason}`,
    });
  }

  const fix = getEventFix(event);
  const blocks = [buildPositionBlock(dependencies, name, fix)];
  if (event.note) blocks.push({ kind: 'quote', text: event.note });
  blocks.push(
    { kind: 'button', label: fix ? `See where ${name} is` : 'Open the alert', url },
    buildStepsBlock(dependencies, walker, fix),
    ...invitationBlocks,
  );
  return renderEmail({
    to: link.email,
    subject: `SOS: ${name} ${event.alertRound > 1 ? 'still needs' : 'needs'} help`,
    tone: 'sos',
    title: `${name} needs help`,
    subtitle: describeTrigger(dependencies, event),
    blocks,
    footer: `Waylight has not called the police. ${reason}`,
  });
}
