import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { RADIUS, SCREEN_MARGIN, SPACING, SPRING, type Theme } from '@/constants/theme';
import { useBottomInset } from '@/hooks/ui/use-bottom-inset';
import { useIsKeyboardVisible } from '@/hooks/ui/use-is-keyboard-visible';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';

import { TabBarMask } from './TabBarMask';
import { Text } from './Text';

export interface SheetHandle {
  /** Shows the details, or hides them if they are shown. */
  toggleDetails(): void;
}

interface SheetProps {
  ref?: Ref<SheetHandle>;
  children: ReactNode;
  /** Lies below the content, out of view until the sheet is pulled up. */
  details?: ReactNode;
  title?: string;
  titleAccessory?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Reports the height that the sheet covers, for the map's padding. */
  onHeightChange?(height: number): void;
  /** The fraction of the parent's height past which the content scrolls. */
  maxHeightRatio?: number;
  background?: 'surface' | 'background';
}

const HANDLE_HEIGHT = 20;
/** A tall footer makes the sheet grow past `maxHeightRatio` to keep this much content in view. */
const MIN_CONTENT_HEIGHT = 188;
const MIN_DETAILS_HEIGHT = 120;
/** The strip under the status bar that holds the back and SOS buttons. */
const TOP_CONTROLS_HEIGHT = 72;

/** A panel at the bottom of its parent, as tall as its content. */
export function Sheet({
  ref,
  children,
  details,
  title,
  titleAccessory,
  footer,
  onHeightChange,
  maxHeightRatio = 0.62,
  background = 'surface',
}: SheetProps) {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors[background];
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();
  const topInset = useSafeAreaInsets().top + TOP_CONTROLS_HEIGHT;
  const [parentHeight, setParentHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const availableHeight = parentHeight - topInset;
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_OVERLAY_TEXT_SCALE);
  const minUsableHeight =
    HANDLE_HEIGHT + MIN_CONTENT_HEIGHT * textScale + (footer ? footerHeight : 0);
  const maxHeight = isKeyboardVisible
    ? availableHeight
    : Math.min(availableHeight, Math.max(parentHeight * maxHeightRatio, minUsableHeight));
  const isMeasured = parentHeight > 0 && contentHeight > 0;
  const paddingBottom = isKeyboardVisible ? SPACING.md : bottomInset;
  const spacerHeight = footer ? footerHeight : paddingBottom;
  const fullHeight = HANDLE_HEIGHT + contentHeight + spacerHeight;
  const height = Math.round(Math.min(maxHeight, fullHeight));

  const sheetRef = useRef<BottomSheet>(null);
  const snapIndexRef = useRef(0);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const isToggledRef = useRef(false);
  useImperativeHandle(ref, () => ({
    toggleDetails() {
      isToggledRef.current = true;
      sheetRef.current?.snapToIndex(snapIndexRef.current === 0 ? 1 : 0);
    },
  }));

  // On a small screen the content alone fills the raised sheet, which scrolls only once it is raised.
  function handleSnap(index: number) {
    const hiddenHeight = fullHeight + MIN_DETAILS_HEIGHT - availableHeight;
    if (index === 0 && snapIndexRef.current === 1) scrollRef.current?.scrollTo({ y: 0 });
    if (index === 1 && isToggledRef.current && hiddenHeight > 0)
      scrollRef.current?.scrollTo({ y: contentHeight });
    snapIndexRef.current = index;
    isToggledRef.current = false;
  }
  const snapPoints = details && isMeasured ? [height, availableHeight] : undefined;

  const reportHeight = useEffectEvent((value: number) => onHeightChange?.(value));
  useEffect(() => {
    if (isMeasured) reportHeight(height);
  }, [height, isMeasured]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View
        style={styles.container}
        onLayout={(event) => setParentHeight(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={!snapPoints}
          onChange={handleSnap}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SPRING}
          enableOverDrag={false}
          maxDynamicContentSize={parentHeight > 0 ? maxHeight : undefined}
          handleComponent={HandleBar}
          backgroundComponent={SheetBackground}
          backgroundStyle={[styles.background, { backgroundColor }]}
        >
          <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
            <View
              onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
              style={styles.content}
            >
              {title && (
                <View style={styles.header}>
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  {titleAccessory}
                </View>
              )}
              {children}
            </View>
            {snapPoints && <View style={styles.details}>{details}</View>}
            <View style={{ height: spacerHeight }} />
          </BottomSheetScrollView>
        </BottomSheet>
        {!footer && <TabBarMask color={backgroundColor} />}
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              fullHeight > maxHeight && styles.dividedFooter,
              { backgroundColor },
            ]}
          >
            <View style={[styles.footerContent, { paddingBottom }]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

// The library's own handle and background announce themselves as adjustable, which this sheet is not.
function HandleBar() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    layer: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      pointerEvents: 'box-none',
    },
    container: { flex: 1, pointerEvents: 'box-none' },
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      boxShadow: shadows.floating,
    },
    handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    handleIndicator: {
      width: 44,
      height: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
    details: { paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.md,
      rowGap: SPACING.xs,
    },
    title: { flexShrink: 1 },
    footer: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingTop: SPACING.md - 1,
      paddingHorizontal: SCREEN_MARGIN,
      borderTopWidth: 1,
      borderTopColor: 'transparent',
    },
    footerContent: { gap: SPACING.sm },
    dividedFooter: { borderTopColor: colors.border },
  });
