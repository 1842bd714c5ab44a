import type { Readiness, ReadinessItem } from '@domain/account/readiness';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { READINESS_STRINGS as strings } from '@/constants/strings/readiness';

import { ReadinessFix } from './ReadinessFix';

export const ICON_BY_READINESS_ITEM: Record<ReadinessItem, IconName> = {
  location: 'map-marker',
  contact: 'account-heart',
  voice: 'microphone',
  backgroundLocation: 'map-marker-path',
  notifications: 'bell',
  email: 'email-check',
};

export function ReadinessList({
  readiness: { items, failures, firstFailure },
}: {
  readiness: Readiness;
}) {
  const readyItems = items.filter((item) => failures[item] === null);
  return (
    <>
      {firstFailure && <SectionHeader title={strings.toFix} />}
      {items.map((item) => {
        const failure = failures[item];
        if (!failure) return null;
        return (
          <Card key={item}>
            <ListRow
              isPadded={false}
              icon={ICON_BY_READINESS_ITEM[item]}
              title={strings.items[item].title}
              subtitle={strings.failures[failure].consequence}
            />
            <ReadinessFix failure={failure} />
          </Card>
        );
      })}
      {readyItems.length > 0 && (
        <>
          <SectionHeader title={strings.inPlace} />
          <ListGroup>
            {readyItems.map((item) => (
              <ListRow
                key={item}
                icon={ICON_BY_READINESS_ITEM[item]}
                tone="success"
                title={strings.items[item].title}
                subtitle={strings.items[item].readyText}
                trailing={<Icon name="check-circle" color="success" />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
