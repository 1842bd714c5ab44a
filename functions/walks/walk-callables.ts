import { applyWalkCommand, isFollowingWalk } from '@domain/followed-walk/walk-transitions';
import { RefusalError } from '@domain/refusal';
import { followedWalkSchema } from '@domain/schemas/followed-walk';

import type { CallableHandler } from '../common/define-callable';
import { parseDocument } from '../common/documents';
import { readLink } from '../common/references';
import { createLinkNotFoundError, runLinkTransaction } from '../contacts/link-documents';
import { processOutgoingMessage } from '../contacts/outgoing-messages';
import { createPageUrl } from '../emails/link-tokens';
import { switchLocationDevice } from '../location/location-device';
import { scheduleWork } from '../scheduling/schedule-work';
import { getWalkReference, writeFollowedWalk } from './walk-documents';

export const updateFollowedWalk: CallableHandler<'updateFollowedWalk'> = async (
  dependencies,
  { user },
  { deviceId, ...command },
) => {
  const { firestore, clock } = dependencies;
  const { id } = command;

  const result = await runLinkTransaction(dependencies, user.id, async (context) => {
    const snapshot = await context.transaction.get(getWalkReference(firestore, id));
    const previous = parseDocument(followedWalkSchema, snapshot);
    if (previous && previous.userId !== user.id)
      throw new RefusalError('permission_denied', `Walk ${id} belongs to another user`);

    const walk = applyWalkCommand(previous, command, user.id, clock.now());
    const messageIds =
      walk === previous
        ? []
        : await writeFollowedWalk(dependencies, context, walk, command.followerLinkIds);
    const followerLinkIds = context.links
      .map((link) => context.getLink(link.id))
      .filter((link) => isFollowingWalk(link) && link.walk?.walkId === id)
      .map((link) => link.id);
    return { previous, walk, messageIds, followerLinkIds };
  });

  const { previous, walk, messageIds, followerLinkIds } = result;
  const newDueAt = walk.dueAt === previous?.dueAt ? null : walk.dueAt;
  const hasStarted = previous === null && walk.state === 'active';
  await Promise.all([
    hasStarted && switchLocationDevice(firestore, user, deviceId, { reason: 'walk_started' }),
    scheduleWork(dependencies, { kind: 'walk', id }, newDueAt),
    ...messageIds.map((messageId) => processOutgoingMessage(dependencies, messageId)),
  ]);
  return { followerLinkIds };
};

export const createWalkLink: CallableHandler<'createWalkLink'> = async (
  dependencies,
  { user },
  { contactLinkId },
) => {
  const link = await readLink(dependencies.firestore, contactLinkId);
  if (link?.ownerId !== user.id || link.walk?.state !== 'active')
    throw createLinkNotFoundError(contactLinkId);
  return { url: await createPageUrl(dependencies, link, { walkId: link.walk.walkId }) };
};
