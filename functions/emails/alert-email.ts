import { buildWatchAppLink } from '@domain/app-link';
import type { ContactLink } from '@domain/schemas/contact';
import type { LocationFix } from '@domain/schemas/location';
import type { SosRecord } from '@domain/schemas/sos-record';
import type { User } from '@domain/schemas/user';
import { buildDuressWarning } from '@domain/sos/duress-warning';
import { getEventFix, isPractice } from '@domain/sos/event-transitions';
import { buildPoliceCard } from '@domain/sos/police-card';

import { readSosDetails } from '../common/sos-details';
import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createPageUrl } from './link-tokens';
import { buildPhoneStatusBlock } from './phone-status';
import { removeLinks } from './remove-links';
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
    detail: fix
      ? `${describeFix(dependencies, fix)} (${formatCoordinates(fix)})`
      : `${name}’s phone has not sent a position yet.`,
  };
}

function buildStepsBlock(
  { town }: FunctionDependencies,
  walker: User,
  isDuress: boolean,
): EmailBlock {
  const name = formatName(walker);
  if (isDuress) {
    const steps = [
      `Call ${town.config.emergencyNumber} now and read them the words below.`,
      `Don’t call or text ${name}.`,
    ];
    return { kind: 'steps', title: 'What to do', steps };
  }
  return {
    kind: 'steps',
    title: 'What to do',
    steps: [
      walker.phone ? `Call ${name} on ${walker.phone}.` : `Call ${name}.`,
      `No answer? Call ${town.config.emergencyNumber} and read them the words below.`,
    ],
  };
}

async function buildCardBlock(
  { firestore, town, clock }: FunctionDependencies,
  walker: User,
  link: ContactLink,
  event: SosRecord,
): Promise<EmailBlock> {
  const fix = getEventFix(event);
  const input = {
    walkerName: formatName(walker),
    walkerPhone: walker.phone,
    trigger: event.lastTrigger,
    triggeredAt: event.lastTriggeredAt,
    isDuress: event.duressAt !== null,
    fix,
    // An e-mail can be read long after it was sent.
    isLive: false,
    details: await readSosDetails(firestore, link, event, fix),
  };
  const card = buildPoliceCard(town, input, clock.now());
  const segments = card.segments.map((part) => ({ ...part, text: removeLinks(part.text) }));
  return { kind: 'card', card: { ...card, segments } };
}

function buildContactBlocks(name: string, link: ContactLink): EmailBlock[] {
  if (link.status === 'invited') {
    const text = `Accept ${name}’s invitation on that page to see their position live in an SOS.`;
    return [{ kind: 'paragraph', text }];
  }
  if (!link.contactUserId) return [];
  return [{ kind: 'link', label: 'Or open the Waylight app', url: buildWatchAppLink(link.id) }];
}

/** Stores the token of the e-mail's link, so it must not run inside a transaction. */
export async function buildAlertEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
  event: SosRecord,
  isReminder = false,
): Promise<EmailMessage> {
  const name = formatName(walker);
  const url = await createPageUrl(dependencies, link, { sosId: event.id });
  const contactBlocks = buildContactBlocks(name, link);
  const reason = `You’re getting this because ${name} named you as a contact.`;
  const optOutUrl = link.status === 'accepted' ? undefined : url;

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
        ...contactBlocks,
      ],
      footer: `This test shares no location. ${reason}`,
      optOutUrl,
    });
  }

  const fix = getEventFix(event);
  const trigger = describeTrigger(dependencies, event);
  const isDuress = event.duressAt !== null;
  const { emergencyNumber } = dependencies.town.config;
  const blocks = [buildPositionBlock(dependencies, name, fix)];
  if (isDuress) {
    const { title, message } = buildDuressWarning(name, emergencyNumber);
    blocks.unshift({ kind: 'fact', title, detail: message });
  }
  const phoneStatus =
    event.lastTrigger === 'check' && (await buildPhoneStatusBlock(dependencies, walker.id));
  if (phoneStatus) blocks.push(phoneStatus);
  if (event.note) blocks.push({ kind: 'quote', text: removeLinks(event.note) });
  blocks.push(
    { kind: 'button', label: fix ? `See where ${name} is` : 'Open the alert', url },
    ...contactBlocks,
    buildStepsBlock(dependencies, walker, isDuress),
    await buildCardBlock(dependencies, walker, link, event),
  );
  return renderEmail({
    to: link.email,
    subject: isDuress
      ? `SOS: ${name} may be under threat. Call ${emergencyNumber}, not ${name}`
      : `SOS: ${name} ${isReminder || event.alertRound > 1 ? 'still needs' : 'needs'} help`,
    tone: 'sos',
    title: `${name} needs help`,
    subtitle: isReminder ? `${trigger}. No one has said they’re on the way.` : trigger,
    blocks,
    footer: `Waylight has not called the police. ${reason}`,
    optOutUrl,
  });
}
