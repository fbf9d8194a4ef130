import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { ToastViewport } from '../toast/ToastViewport';
import { SheetScrollView } from './SheetScrollView';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop, a swipe down and Android's back button. */
  onClose: () => void;
  title: string;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Pass false when the content is a virtualised list. The sheet then takes the full height. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  isVisible,
  onClose,
  title,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { backdropStyle, panelStyle, dragGesture } = useSheetMotion(isVisible, onClose);
  return (
    <View
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      // A flattened view does not exist natively, so it would not receive VoiceOver's escape gesture.
      collapsable={false}
      style={[styles.fill, !isVisible && styles.closing]}
    >
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable testID="sheet-backdrop" tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.keyboardArea, { paddingTop: Math.max(insets.top + spacing.xxl, sizes.control) }]}
      >
        <Animated.View
          style={[
            styles.panel,
            !isScrollable && styles.fill,
            { paddingBottom: insets.bottom + spacing.md },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row justify="space-between">
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <SheetScrollView>{children}</SheetScrollView>
          ) : (
            <View style={styles.listArea}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      {isVisible && <ToastViewport edge="top" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  keyboardArea: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.sm, padding: spacing.sm, paddingLeft: spacing.xl },
  handle: {
    alignSelf: 'center',
    width: sizes.chip,
    height: spacing.xs,
    marginRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  listArea: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
}));
