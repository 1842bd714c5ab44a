import { useMemo } from 'react';

import { formatDistance } from '@domain/format-distance';
import { isOpenStatus } from '@domain/hours/opening-hours';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';
import { findNearestStreetName } from '@domain/streets/street-graph';

import { OpeningStatusText } from '@/components/safe-spaces/OpeningStatusText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
import type { PublicSafeSpaces } from '@/hooks/help/use-public-safe-spaces';
import { useWalkWithoutAccount } from '@/hooks/help/use-walk-without-account';
import { useStreetGraph } from '@/hooks/map/use-street-graph';
import { useServices } from '@/hooks/use-app-context';

const strings = HELP_STRINGS.safeSpaces;
const MAX_LISTED_COUNT = 3;

/** `unknown` also covers a position that is too old or too coarse to say which is nearest. */
export type TownProximity = 'in_town' | 'far_from_town' | 'unknown';

function NearestCard({ safeSpace }: { safeSpace: RankedSafeSpace }) {
  const { feature, status, distanceM } = safeSpace;
  const walk = useWalkWithoutAccount();
  return (
    <Card>
      <ListRow
        {...FEATURE_APPEARANCE.safe_space}
        isPadded={false}
        title={feature.name}
        subtitle={<OpeningStatusText status={status} />}
        trailing={
          distanceM !== null && (
            <Text variant="label" isTabular>
              {formatDistance(distanceM)}
            </Text>
          )
        }
      />
      <Button icon="walk" label={SAFE_SPACE_STRINGS.walkThere} onPress={() => walk.run(feature)} />
    </Card>
  );
}

function AddressRow({ safeSpace: { feature, status } }: { safeSpace: RankedSafeSpace }) {
  const graph = useStreetGraph();
  const street = useMemo(() => graph && findNearestStreetName(graph, feature), [feature, graph]);
  return (
    <ListRow
      {...FEATURE_APPEARANCE.safe_space}
      title={feature.name}
      subtitle={<OpeningStatusText status={status} detail={street ?? undefined} />}
    />
  );
}

interface SafeSpaceOfferProps {
  list: PublicSafeSpaces;
  /** Open and nearest first. Null until they have been ranked. */
  rankedSafeSpaces: RankedSafeSpace[] | null;
  townProximity: TownProximity;
}

/** Offers the nearest open safe space, or says why it cannot. */
export function SafeSpaceOffer({ list, rankedSafeSpaces, townProximity }: SafeSpaceOfferProps) {
  const townName = useServices().town.config.name;
  if (townProximity === 'far_from_town') {
    return (
      <Notice
        tone="warning"
        title={strings.describeFarFromTown(townName)}
        message={strings.advice}
      />
    );
  }
  if (!list.safeSpaces && list.isUnreachable) {
    const { title, message, action } = strings.unavailable;
    return (
      <Notice
        tone="offline"
        title={title}
        message={message}
        action={{ label: action, onPress: list.retry }}
      />
    );
  }
  if (!rankedSafeSpaces) return <SkeletonList rowCount={1} />;

  const [first] = rankedSafeSpaces;
  if (first && first.status.state !== 'closed' && townProximity === 'in_town')
    return <NearestCard safeSpace={first} />;
  if (!first || !isOpenStatus(first.status)) {
    const title = first ? strings.noneOpen : SAFE_SPACE_STRINGS.empty.title;
    return <Notice tone="warning" title={title} message={strings.advice} />;
  }
  return (
    <>
      <SectionHeader title={strings.openNow} />
      <ListGroup>
        {rankedSafeSpaces
          .filter(({ status }) => isOpenStatus(status))
          .slice(0, MAX_LISTED_COUNT)
          .map((safeSpace) => (
            <AddressRow key={safeSpace.feature.id} safeSpace={safeSpace} />
          ))}
      </ListGroup>
    </>
  );
}
