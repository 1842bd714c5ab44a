import { StyleSheet, View } from 'react-native';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { SIZES, SPACING } from '@/constants/theme';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label={COMMON_STRINGS.loading}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Stack key={index} direction="row" style={styles.row}>
            <Skeleton width={SIZES.touchTarget} height={SIZES.touchTarget} />
            <Stack gap={SPACING.sm} style={styles.lines}>
              <Skeleton width="60%" />
              <Skeleton width="40%" height={12} />
            </Stack>
          </Stack>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  lines: { flex: 1 },
});
