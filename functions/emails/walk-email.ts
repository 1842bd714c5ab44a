import { buildWatchAppLink } from '@domain/app-link';
import { describeWalk } from '@domain/followed-walk/follower-view';
import { sanitizeName } from '@domain/sanitize-name';
import type { ContactLink } from '@domain/schemas/contact';
import type { WalkSummary } from '@domain/schemas/followed-walk';
import type { User } from '@domain/schemas/user';

import { readRealSos } from '../common/sos-documents';
import type { EmailMessage, FunctionDependencies } from '../dependencies';
import { createPageUrl } from './link-tokens';
import { type EmailBlock, renderEmail } from './render-email';
import { formatName, formatTownTime } from './wording';

async function buildStartBlocks(
  dependencies: FunctionDependencies,
  name: string,
  link: ContactLink,
  { walkId }: WalkSummary,
): Promise<EmailBlock[]> {
  const url = await createPageUrl(dependencies, link, { walkId });
  const text = `See ${name}’s position, route and arrival time until the walk ends. We’ll e-mail you when it does.`;
  const blocks: EmailBlock[] = [
    { kind: 'button', label: 'Follow the walk', url },
    { kind: 'paragraph', text },
  ];
  if (link.contactUserId)
    blocks.push({
      kind: 'link',
      label: 'Open in the Waylight app',
      url: buildWatchAppLink(link.id),
    });
  return blocks;
}

function buildEndBlocks(walker: User): EmailBlock[] {
  const call = walker.phone ? ` You can call ${formatName(walker)} on ${walker.phone}.` : '';
  return [{ kind: 'paragraph', text: `The link to this walk no longer shows a position.${call}` }];
}

/** Stores the token of its link, so it must not run inside a transaction. */
export async function buildWalkEmail(
  dependencies: FunctionDependencies,
  walker: User,
  link: ContactLink,
  walk: WalkSummary,
): Promise<EmailMessage> {
  const name = formatName(walker);
  const destinationLabel = walk.destinationLabel && sanitizeName(walk.destinationLabel);
  const { title, detail } = describeWalk(name, { ...walk, destinationLabel }, (time) =>
    formatTownTime(dependencies, time),
  );
  const footer = `You’re getting this because ${name} chose you to follow a walk.`;

  // An arrival, at a safe space for example, must not be mistaken for the end of an SOS.
  if (await readRealSos(dependencies.firestore, walker.id)) {
    const url = await createPageUrl(dependencies, link, { walkId: walk.walkId });
    return renderEmail({
      to: link.email,
      subject: `${title}. The SOS is still active`,
      tone: 'sos',
      title,
      subtitle: `${name} still needs help.`,
      blocks: [{ kind: 'button', label: `See where ${name} is`, url }],
      footer,
    });
  }
  return renderEmail({
    to: link.email,
    subject: title,
    tone: walk.state === 'arrived' ? 'safe' : 'primary',
    title,
    subtitle: detail,
    blocks:
      walk.state === 'active'
        ? await buildStartBlocks(dependencies, name, link, walk)
        : buildEndBlocks(walker),
    footer,
  });
}
