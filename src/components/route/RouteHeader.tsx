import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ROUTE_STRINGS } from '@/constants/strings/route';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/ui/use-screen-size';
import { useAppStore } from '@/hooks/use-app-context';

interface RouteHeaderProps {
  destinationLabel: string;
  /** Whether the routes on screen avoid steps, which the walker may have waived for this trip. */
  isStepFree: boolean;
  onStepFreeChange(isStepFree: boolean): void;
  /** Omitted while there is no route. */
  onToggleTurns?(): void;
}

const strings = ROUTE_STRINGS.options;

export function RouteHeader(props: RouteHeaderProps) {
  const { destinationLabel, isStepFree, onStepFreeChange, onToggleTurns } = props;
  const setSetting = useAppStore('routeSettings', (state) => state.setSetting);
  const [isOpen, setIsOpen] = useState(false);
  const isWide = !useIsNarrowScreen();
  const icon = isStepFree ? 'wheelchair-accessibility' : 'tune-variant';
  const accessibilityLabel = isStepFree ? strings.stepFreeLabel : strings.title;

  return (
    <Stack direction="row" gap={SPACING.sm} isWrapping>
      <Text
        role="heading"
        variant={isWide ? 'heading' : 'label'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.title}
      >
        {ROUTE_STRINGS.describeTitle(destinationLabel)}
      </Text>
      <Stack direction="row" gap={SPACING.sm}>
        {onToggleTurns && (
          <IconButton
            variant="filled"
            icon="format-list-bulleted"
            label={ROUTE_STRINGS.turns.toggle}
            onPress={onToggleTurns}
          />
        )}
        {isWide ? (
          <Button
            variant="secondary"
            size="compact"
            icon={icon}
            label={isStepFree ? strings.stepFreeShort : strings.short}
            aria-label={accessibilityLabel}
            onPress={() => setIsOpen(true)}
            style={styles.button}
          />
        ) : (
          <IconButton
            variant="filled"
            icon={icon}
            label={accessibilityLabel}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Stack>
      <Dialog isVisible={isOpen} title={strings.title} onClose={() => setIsOpen(false)}>
        <ListRow
          isPadded={false}
          title={strings.stepFree}
          subtitle={strings.stepFreeHint}
          trailing={
            <Switch
              label={strings.stepFree}
              value={isStepFree}
              onChange={(value) => {
                setSetting('isStepFree', value);
                onStepFreeChange(value);
              }}
            />
          }
        />
        <Button variant="secondary" label={COMMON_STRINGS.done} onPress={() => setIsOpen(false)} />
      </Dialog>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingLeft: SPACING.xs },
  button: { borderRadius: RADIUS.pill },
});
