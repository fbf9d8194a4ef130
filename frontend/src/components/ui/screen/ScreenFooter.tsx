import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { borderWidths, createThemedStyles, spacing } from '../../../theme';

interface ScreenFooterProps {
  bottomInset: number;
  /** Receives the height without `bottomInset`, which is the part that stays above the keyboard. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function ScreenFooter({ bottomInset, onHeightChange, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)} style={styles.content}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { borderTopWidth: borderWidths.regular, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
