import { StyleSheet } from 'react-native';

import { formatDistance } from '@domain/format-distance';
import { isCoarseOrigin, type RouteOrigin } from '@domain/navigation/route-origin';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';

interface OriginNoticeProps {
  origin: RouteOrigin | null;
  /** The name of a start that the walker chose. */
  label: string | undefined;
  onChooseStart(): void;
}

/** Says where the route starts, unless that is the walker's own accurate position. */
export function OriginNotice({ origin, label, onChooseStart }: OriginNoticeProps) {
  if (label) {
    return (
      <Stack direction="row" style={styles.row}>
        <Text color="textSecondary" numberOfLines={1} style={styles.label}>
          {ROUTE_STRINGS.describeOrigin(label)}
        </Text>
        <Button
          variant="text"
          size="compact"
          label={ROUTE_STRINGS.changeStart}
          aria-label={ROUTE_STRINGS.changeStartLabel}
          onPress={onChooseStart}
        />
      </Stack>
    );
  }
  if (!origin || !isCoarseOrigin(origin)) return null;
  const strings = ROUTE_STRINGS.coarseOrigin;
  return (
    <Notice
      tone="warning"
      icon="crosshairs-question"
      title={strings.title}
      message={strings.describeMessage(formatDistance(origin.accuracyM))}
      action={{ label: strings.action, onPress: onChooseStart }}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.md, paddingLeft: SPACING.xs },
  label: { flex: 1 },
});
