import { createContext, use, type ReactNode } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

/** Leaves room for the error or hint under the focused input. */
const FOCUSED_INPUT_MARGIN = spacing.xxxl + spacing.lg;

const CONTENT_STYLE: ViewStyle = { flexGrow: 1, gap: spacing.md, padding: spacing.lg };

const IsInsideScreenContentContext = createContext(false);

interface ScreenContentProps {
  /** The height of a footer that stands on the keyboard. */
  footerHeight?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The padded, scrolling body of a screen. Inside another ScreenContent it adds nothing. */
export function ScreenContent({ footerHeight = 0, refreshControl, children }: ScreenContentProps): ReactNode {
  if (use(IsInsideScreenContentContext)) return children;
  return (
    <KeyboardAwareScrollView
      testID="screen-content"
      bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={CONTENT_STYLE}
    >
      <IsInsideScreenContentContext value>{children}</IsInsideScreenContentContext>
    </KeyboardAwareScrollView>
  );
}
