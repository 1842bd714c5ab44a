import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { MAX_OVERLAY_TEXT_SCALE } from '@/constants/map';
import { COMMON_STRINGS } from '@/constants/strings/common';
import {
  getToneColor,
  getToneTint,
  MAX_BODY_TEXT_SCALE,
  RADIUS,
  SPACING,
  type Theme,
  type Tone,
  TYPOGRAPHY,
} from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useStyles, useTheme } from '@/hooks/ui/use-theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

type NoticeTone = 'info' | 'warning' | 'danger' | 'success' | 'offline';

export interface NoticeProps {
  tone?: NoticeTone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void; isLoading?: boolean };
  onDismiss?(): void;
  /** Over a map, it has a shadow and its text grows less. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** With less room than this for the icon and the text, the action moves below them. */
const MIN_CONTENT_WIDTH = 200;
/** Beside the text, the action keeps its own width. On its own line, it fills the line. */
const CONTENT_FLEX_GROW = 1000;

const APPEARANCE_BY_TONE: Record<NoticeTone, { tone: Tone; icon: IconName }> = {
  info: { tone: 'info', icon: 'information' },
  warning: { tone: 'accent', icon: 'alert-circle' },
  danger: { tone: 'danger', icon: 'alert' },
  success: { tone: 'success', icon: 'check-circle' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
};

export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  onDismiss,
  isFloating,
  style,
}: NoticeProps) {
  const theme = useTheme();
  const maxTextScale = isFloating ? MAX_OVERLAY_TEXT_SCALE : MAX_BODY_TEXT_SCALE;
  const textScale = Math.min(useWindowDimensions().fontScale, maxTextScale);
  const styles = useStyles(createStyles);
  const appearance = APPEARANCE_BY_TONE[tone];
  const color = getToneColor(theme, appearance.tone);
  const tint = getToneTint(theme, appearance.tone);
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : null);

  // The opaque base keeps the tint readable over a map, and the border keeps it distinct on a card.
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.base, isFloating && styles.floating, style]}
    >
      <View style={[styles.notice, { backgroundColor: tint, borderColor: tint }]}>
        <View style={styles.body}>
          <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * textScale }]}>
            <View style={[styles.icon, { height: TYPOGRAPHY.body.lineHeight * textScale }]}>
              <Icon name={icon ?? appearance.icon} color={color} />
            </View>
            <View style={styles.texts}>
              {title && (
                <Text
                  variant="strong"
                  color={tone === 'offline' ? 'text' : color}
                  maxFontSizeMultiplier={maxTextScale}
                >
                  {title}
                </Text>
              )}
              {message && (
                <Text variant={title ? 'caption' : 'body'} maxFontSizeMultiplier={maxTextScale}>
                  {message}
                </Text>
              )}
            </View>
          </View>
          {action && (
            <Button {...action} variant="secondary" size="compact" style={styles.action} />
          )}
        </View>
        {onDismiss && (
          <IconButton
            variant="plain"
            icon="close"
            label={COMMON_STRINGS.dismiss}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    base: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
    floating: { boxShadow: shadows.floating },
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    content: { flexGrow: CONTENT_FLEX_GROW, flexShrink: 1, flexDirection: 'row', gap: SPACING.sm },
    icon: { justifyContent: 'center' },
    texts: { flex: 1, gap: 1 },
    action: { flexGrow: 1, maxWidth: '100%', backgroundColor: colors.surfaceRaised },
    dismiss: { alignSelf: 'flex-start', margin: -SPACING.md, marginLeft: -SPACING.sm },
  });
