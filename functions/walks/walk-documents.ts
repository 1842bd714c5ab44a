import type { Firestore } from 'firebase-admin/firestore';

import { MAX_WALK_MESSAGES_PER_DAY } from '@domain/daily-limits';
import {
  calculateFollowerChange,
  endFollowedWalk,
  type FollowerChange,
  isFollowingWalk,
} from '@domain/followed-walk/walk-transitions';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { ContactLink } from '@domain/schemas/contact';
import {
  type FollowedWalk,
  followedWalkSchema,
  type WalkSummary,
} from '@domain/schemas/followed-walk';

import { countSchema, readDailyCounter } from '../common/daily-limit';
import { encodeDocument, parseDocuments } from '../common/documents';
import type { LinkTransaction } from '../contacts/link-documents';
import { queueWalkMessage } from '../contacts/outgoing-messages';
import type { FunctionDependencies } from '../dependencies';

export function getWalkReference(firestore: Firestore, walkId: string) {
  return firestore.collection(COLLECTIONS.followedWalks).doc(walkId);
}

function selectEmailState(
  { walk, emailProblem }: ContactLink,
  { email }: FollowerChange,
  isWithinLimit: boolean,
): WalkSummary['emailState'] {
  if (email === null) return walk?.emailState ?? 'skipped';
  const isAllowed = email === 'first' ? isWithinLimit : walk?.emailState !== 'skipped';
  return isAllowed && emailProblem !== 'stopped' ? 'queued' : 'skipped';
}

/**
 * Writes `walk`, its followers' summaries and their e-mails, and ends the user's other active walk.
 * Pass each returned id to `processOutgoingMessage` after the commit.
 */
export async function writeFollowedWalk(
  dependencies: FunctionDependencies,
  { transaction, links, getLink, saveLink }: LinkTransaction,
  walk: FollowedWalk,
  chosenLinkIds: readonly string[],
): Promise<string[]> {
  const { firestore, clock } = dependencies;
  const { userId } = walk;
  const [counter, activeWalks] = await Promise.all([
    readDailyCounter(dependencies, transaction, { userId, kind: 'walk' }, countSchema),
    transaction.get(
      firestore
        .collection(COLLECTIONS.followedWalks)
        .where('userId', '==', userId)
        .where('state', '==', 'active'),
    ),
  ]);
  const messageIds: string[] = [];
  let { count } = counter.value;

  function writeWalk(next: FollowedWalk, isChosen: (link: ContactLink) => boolean) {
    transaction.set(getWalkReference(firestore, next.id), encodeDocument(followedWalkSchema, next));
    for (const link of links.map(({ id }) => getLink(id))) {
      const change = calculateFollowerChange(link, next, isChosen(link), clock.now());
      if (!change) continue;
      const emailState = selectEmailState(link, change, count < MAX_WALK_MESSAGES_PER_DAY);
      const summary = { ...change.summary, emailState };
      saveLink({ ...link, walk: summary });
      if (change.email === null || emailState !== 'queued') continue;
      if (change.email === 'first') count += 1;
      messageIds.push(queueWalkMessage(dependencies, transaction, link, summary));
    }
  }

  writeWalk(walk, ({ id }) => chosenLinkIds.includes(id));
  for (const other of parseDocuments(followedWalkSchema, activeWalks)) {
    if (walk.state === 'active' && other.id !== walk.id)
      writeWalk(endFollowedWalk(other, 'ended', clock.now()), isFollowingWalk);
  }
  if (count > counter.value.count) counter.write({ count });
  return messageIds;
}
