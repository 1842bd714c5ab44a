import { StyleSheet } from 'react-native';

import { listScoreParts } from '@domain/routing/scoring';
import type { RouteCandidate } from '@domain/schemas/route';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FEATURE_APPEARANCE } from '@/constants/feature-appearance';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { SPACING } from '@/constants/theme';

const strings = ROUTE_STRINGS.score;

/** Breaks the score of `route` down by feature type, so that a well-lit 46 does not read as a failure. */
export function ScoreDialog({ route, onClose }: { route: RouteCandidate; onClose(): void }) {
  const { score, coverage } = route;
  if (score === null || !coverage) return null;
  const parts = listScoreParts(coverage).sort((first, second) => second.ratio - first.ratio);

  return (
    <Dialog isVisible title={strings.describeTitle(score)} onClose={onClose}>
      <Text color="textSecondary">{strings.introduction}</Text>
      {parts.map(({ type, ratio, points, maxPoints }) => {
        const description = strings.describeCoverage[type](Math.round(ratio * 100));
        return (
          <Stack key={type} direction="row">
            <IconTile {...FEATURE_APPEARANCE[type]} />
            <Stack gap={SPACING.xs} style={styles.flexFill}>
              <Stack direction="row" gap={SPACING.sm} isWrapping style={styles.line}>
                <Text variant="captionStrong">{description}</Text>
                <Text variant="caption" color="textSecondary" isTabular>
                  {strings.describePoints(points, maxPoints)}
                </Text>
              </Stack>
              <ProgressBar progress={ratio} label={description} />
            </Stack>
          </Stack>
        );
      })}
      <Text variant="caption" color="textSecondary">
        {strings.describeOpenSafeSpaces(coverage.openSafeSpaceCount)} {strings.caveat}
      </Text>
      <Button variant="secondary" label={COMMON_STRINGS.done} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  flexFill: { flex: 1 },
  line: { justifyContent: 'space-between', rowGap: 0 },
});
