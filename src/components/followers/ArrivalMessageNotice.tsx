import type { WalkSummary } from '@domain/schemas/followed-walk';

import { Notice } from '@/components/ui/Notice';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { useFollowers } from '@/hooks/followers/use-followers';
import { formatContactNames } from '@/utils/format-names';

const strings = FOLLOWER_STRINGS.arrival;

/** Says whether the followers have been told of the arrival. */
export function ArrivalMessageNotice() {
  const { candidates, followedWalk, isDelayed } = useFollowers();
  const { command, isCommandPending } = followedWalk;
  if (command?.end?.state !== 'arrived') return null;

  const followers = candidates.filter(({ id }) => command.followerLinkIds.includes(id));
  const formatNames = (...emailStates: WalkSummary['emailState'][]) =>
    formatContactNames(
      followers.filter(({ walk }) => {
        const hasArrived = walk?.walkId === command.id && walk.state === 'arrived';
        return emailStates.includes(hasArrived ? walk.emailState : 'queued');
      }),
    );
  const waiting = formatNames('queued');
  const sent = formatNames('sent');
  const notSent = formatNames('failed', 'skipped');
  const isOffline = isCommandPending && isDelayed;

  return (
    <>
      {waiting !== '' && (
        <Notice
          tone={isOffline ? 'offline' : 'info'}
          message={isOffline ? strings.describeDelayed(waiting) : strings.describeSending(waiting)}
        />
      )}
      {sent !== '' && <Notice tone="success" message={strings.describeSent(sent)} />}
      {notSent !== '' && <Notice tone="warning" message={strings.describeNotSent(notSent)} />}
    </>
  );
}
