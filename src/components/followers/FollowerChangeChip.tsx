import { Chip } from '@/components/ui/Chip';
import { FOLLOWER_STRINGS } from '@/constants/strings/followers';
import { useFollowers } from '@/hooks/followers/use-followers';
import { formatContactNames } from '@/utils/format-names';

const strings = FOLLOWER_STRINGS.chips;

/** Says where the followers differ from those whom the walker has picked. */
export function FollowerChangeChip({ onPress }: { onPress(): void }) {
  const { isDelayed, selectLinks } = useFollowers();
  const failed = formatContactNames(selectLinks('failed'));
  const starting = formatContactNames(selectLinks('starting'));
  const stopping = formatContactNames(selectLinks('stopping'));
  const notEmailed = formatContactNames(
    selectLinks('following').filter(
      ({ walk }) => walk?.emailState === 'failed' || walk?.emailState === 'skipped',
    ),
  );
  const renderWarning = (label: string) => (
    <Chip icon="alert" tone="danger" label={label} onPress={onPress} />
  );

  if (failed) return renderWarning(strings.describeFailed(failed));
  if (starting && isDelayed) return renderWarning(strings.describeDelayed(starting));
  if (stopping && isDelayed) return renderWarning(strings.describeStopDelayed(stopping));
  if (notEmailed) return renderWarning(strings.describeNotEmailed(notEmailed));
  if (!starting) return null;
  return (
    <Chip icon="progress-clock" label={strings.describeStarting(starting)} onPress={onPress} />
  );
}
