import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SosButton } from '@/components/sos/SosButton';
import { Sheet } from '@/components/ui/Sheet';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/ui/use-hardware-back';

interface MapSheetProps {
  height: number;
  onHeightChange(height: number): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet on the Map. It replaces the controls, so it carries the SOS button above it. */
export function MapSheet({ height, onHeightChange, onClose, children }: MapSheetProps) {
  useHardwareBack(onClose);

  return (
    <>
      <Sheet maxHeightRatio={0.58} onHeightChange={onHeightChange}>
        {children}
      </Sheet>
      <View style={[styles.sosButton, { bottom: height + SPACING.xxxl }]}>
        <SosButton size="medium" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ sosButton: { position: 'absolute', right: SCREEN_MARGIN } });
