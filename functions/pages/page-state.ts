import { RESOLVED_DISPLAY_MS } from '@domain/location/watch-status';
import { COLLECTIONS } from '@domain/schemas/collections';
import type { WalkSummary } from '@domain/schemas/followed-walk';
import { type SosRecord, sosRecordSchema } from '@domain/schemas/sos-record';
import { isPractice } from '@domain/sos/event-transitions';
import { DAY_MS } from '@domain/time';

import { parseDocument, parseDocuments } from '../common/documents';
import { getSosReference, readRealSos } from '../common/sos-documents';
import type { FunctionDependencies } from '../dependencies';
import type { TokenGrant } from '../emails/link-tokens';

const LINK_LIFETIME_MS = 30 * DAY_MS;
/** A link may have been forwarded, so it shows the position in a later SOS only for this long. */
const LATER_SOS_WINDOW_MS = DAY_MS;
const RECENT_EVENT_COUNT = 5;

export interface WalkPageState {
  kind: 'walk';
  walk: WalkSummary;
  /** Set when an SOS has ended since the link was made. */
  sosResolvedAt: number | null;
}

/** The walker's current state, as the holder of one link may see it. */
export type PageState =
  | { kind: 'sos' | 'practice' | 'resolved'; event: SosRecord }
  /** `later_sos`: a real SOS is active, and the link is too old to show its position. */
  | { kind: 'later_sos'; event: SosRecord }
  | WalkPageState
  /** `walk` is null once the contact's link no longer holds its summary. */
  | { kind: 'walk_ended'; walk: WalkSummary | null }
  | { kind: 'test' | 'idle' | 'expired' | 'mail_stopped' };

async function readEvent({ firestore }: FunctionDependencies, sosId: string | null) {
  if (!sosId) return null;
  return parseDocument(sosRecordSchema, await getSosReference(firestore, sosId).get());
}

async function readLatestRealEvent({ firestore }: FunctionDependencies, userId: string) {
  const snapshot = await firestore
    .collection(COLLECTIONS.sosEvents)
    .where('userId', '==', userId)
    .orderBy('startedAt', 'desc')
    .limit(RECENT_EVENT_COUNT)
    .get();
  return parseDocuments(sosRecordSchema, snapshot).find(
    (event) => event.alertedAt !== null && !isPractice(event),
  );
}

export async function readPageState(
  dependencies: FunctionDependencies,
  { walker, link, token }: TokenGrant,
): Promise<PageState> {
  const now = dependencies.clock.now();
  if (link.emailProblem === 'stopped') return { kind: 'mail_stopped' };
  if (now - token.createdAt >= LINK_LIFETIME_MS) return { kind: 'expired' };

  const activeEvent = await readRealSos(dependencies.firestore, walker.id);
  if (activeEvent) {
    const isCovered = activeEvent.startedAt < token.createdAt + LATER_SOS_WINDOW_MS;
    return { kind: isCovered ? 'sos' : 'later_sos', event: activeEvent };
  }

  const [latestEvent, ownEvent] = await Promise.all([
    readLatestRealEvent(dependencies, walker.id),
    readEvent(dependencies, token.sosId),
  ]);
  if (ownEvent?.state === 'active' && isPractice(ownEvent))
    return { kind: 'practice', event: ownEvent };
  // A page that showed an SOS must say how it ended, whichever message it came from.
  const resolvedAt = latestEvent?.resolvedAt;
  const sosResolvedAt = resolvedAt && resolvedAt >= token.createdAt ? resolvedAt : null;
  // A link may have been forwarded, so it shows no walk but its own.
  const walk = link.walk?.walkId === token.walkId ? link.walk : null;
  if (walk?.state === 'active') return { kind: 'walk', walk, sosResolvedAt };
  if (latestEvent && sosResolvedAt && sosResolvedAt >= (walk?.endedAt ?? 0)) {
    const isRecent = now - sosResolvedAt < RESOLVED_DISPLAY_MS;
    if (isRecent || ownEvent) return { kind: 'resolved', event: latestEvent };
  }
  if (token.walkId) return { kind: 'walk_ended', walk };
  if (ownEvent && isPractice(ownEvent)) return { kind: 'practice', event: ownEvent };
  if (ownEvent?.state === 'resolved') return { kind: 'resolved', event: ownEvent };
  return { kind: token.isTest ? 'test' : 'idle' };
}
