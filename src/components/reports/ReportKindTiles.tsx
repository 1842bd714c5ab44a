import { StyleSheet, View } from 'react-native';

import { REPORT_KINDS, type ReportKind } from '@domain/schemas/report';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { REPORT_APPEARANCE } from '@/constants/report-appearance';
import { REPORT_STRINGS } from '@/constants/strings/reports';
import { applyAlpha, MAX_CONTROL_TEXT_SCALE, RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/ui/use-theme';

interface ReportKindTilesProps {
  value: ReportKind | null;
  onChange(kind: ReportKind): void;
}

export function ReportKindTiles({ value, onChange }: ReportKindTilesProps) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={REPORT_STRINGS.kindLabel} style={styles.group}>
      {REPORT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-label={REPORT_STRINGS.kinds[kind]}
          aria-checked={kind === value}
          onPress={() => onChange(kind)}
          style={[styles.tile, kind === value && styles.selected]}
        >
          <IconTile {...REPORT_APPEARANCE[kind]} />
          <Text variant="strong" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE} align="center">
            {REPORT_STRINGS.kinds[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
      flexBasis: '45%',
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      padding: SPACING.sm,
      borderRadius: RADIUS.control,
      borderWidth: 1.5,
      borderColor: colors.border,
    },
    selected: { borderColor: colors.primary, backgroundColor: applyAlpha(colors.primary, 0.13) },
  });
