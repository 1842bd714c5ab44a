import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SEARCH_STRINGS } from '@/constants/strings/search';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/use-app-context';
import type { RecentDestination } from '@/storage/search/recent-destinations';
import { formatPastDay } from '@/utils/format-day';

interface RecentDestinationsProps {
  recents: readonly RecentDestination[];
  onChoose(recent: RecentDestination): void;
  onClear(): void;
}

export function RecentDestinations({ recents, onChoose, onClear }: RecentDestinationsProps) {
  const { serverClock, town } = useServices();
  return (
    <>
      <SectionHeader
        title={SEARCH_STRINGS.recent}
        trailing={
          <Button
            variant="text"
            size="compact"
            label={SEARCH_STRINGS.clearRecent}
            aria-label={SEARCH_STRINGS.clearRecentLabel}
            onPress={onClear}
            style={{ marginVertical: -SPACING.md }}
          />
        }
      />
      <ListGroup>
        {recents.map((recent) => (
          <ListRow
            key={`${recent.label} ${recent.lat} ${recent.lon}`}
            icon="history"
            tone="neutral"
            title={recent.label}
            subtitle={formatPastDay(recent.usedAt, serverClock.now(), town.config.timeZone)}
            onPress={() => onChoose(recent)}
          />
        ))}
      </ListGroup>
    </>
  );
}
