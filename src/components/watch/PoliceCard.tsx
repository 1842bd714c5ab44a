import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { ContactLink, SosSummary } from '@domain/schemas/contact';
import type { LocationFix } from '@domain/schemas/location';
import type { SosDetails } from '@domain/schemas/watch';
import { buildPoliceCard } from '@domain/sos/police-card';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { useIsLocationStale } from '@/hooks/watch/use-is-location-stale';

interface PoliceCardProps {
  link: ContactLink;
  sos: SosSummary;
  fix: LocationFix | null;
  details: SosDetails | null;
}

export function PoliceCard({ link, sos, fix, details }: PoliceCardProps) {
  const { town, serverClock } = useServices();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isLive = !useIsLocationStale(fix) && isOnline;
  const { title, segments } = useMemo(() => {
    const walker = { walkerName: link.ownerName, walkerPhone: link.ownerPhone };
    const trigger = { trigger: sos.trigger, triggeredAt: sos.triggeredAt, isDuress: sos.isDuress };
    return buildPoliceCard(
      town,
      { ...walker, ...trigger, fix, isLive, details },
      serverClock.now(),
    );
  }, [details, fix, isLive, link, serverClock, sos, town]);

  return (
    <Card variant="muted" style={styles.card}>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </Text>
      <Text selectable>
        {segments.map(({ text, isEmphasised }, index) => (
          <Text key={index} variant={isEmphasised ? 'strong' : 'body'}>
            {text}
          </Text>
        ))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
