import { isDue } from '@domain/due-time';
import { endFollowedWalk, isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import { followedWalkSchema } from '@domain/schemas/followed-walk';

import { parseDocument } from '../common/documents';
import { runLinkTransaction } from '../contacts/link-documents';
import { processOutgoingMessage } from '../contacts/outgoing-messages';
import type { FunctionDependencies } from '../dependencies';
import { getWalkReference, writeFollowedWalk } from './walk-documents';

/** Ends the followers' access once the deadline has passed, and tells them. */
export async function expireWalkIfOverdue(
  dependencies: FunctionDependencies,
  walkId: string,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const reference = getWalkReference(firestore, walkId);
  const stored = parseDocument(followedWalkSchema, await reference.get());
  if (!stored || !isDue(stored.dueAt, clock.now())) return;

  const messageIds = await runLinkTransaction(dependencies, stored.userId, async (context) => {
    const walk = parseDocument(followedWalkSchema, await context.transaction.get(reference));
    if (!walk || !isDue(walk.dueAt, clock.now())) return [];
    const expiredWalk = endFollowedWalk(walk, 'expired', clock.now());
    const linkIds = context.links.filter(isFollowingWalk).map(({ id }) => id);
    return writeFollowedWalk(dependencies, context, expiredWalk, linkIds);
  });
  await Promise.all(messageIds.map((id) => processOutgoingMessage(dependencies, id)));
}
