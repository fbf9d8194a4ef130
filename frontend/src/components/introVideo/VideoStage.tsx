import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { darkTheme, radius, roomColors, sizes, spacing, ThemeContext } from '../../theme';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

// About 16:9 inside a card.
const HEIGHT_TO_WINDOW_WIDTH_RATIO = 0.47;

/** The dark area of a player. It centres its children and grows with them. */
export function VideoStage({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const minHeight = Math.min(width, sizes.sheetMaxWidth) * HEIGHT_TO_WINDOW_WIDTH_RATIO;
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.stage, { minHeight }]}>{children}</View>
    </ThemeContext>
  );
}

export function StageSpinner(): ReactElement {
  return <ActivityIndicator aria-label="Loading video" size="large" color={roomColors.text} />;
}

export function StageError({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  useAnnouncement(message);
  return (
    <Stack align="center" style={styles.error}>
      <Text role="alert" variant="bodyStrong" align="center">
        {message}
      </Text>
      <Button label="Retry" variant="secondary" size="compact" icon="refresh" onPress={onRetry} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: roomColors.stage,
  },
  error: { padding: spacing.lg },
});
