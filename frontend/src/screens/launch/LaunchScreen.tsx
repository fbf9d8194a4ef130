import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { LogoMark } from '../../components/ui/LogoMark';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { createThemedStyles, spacing, useTheme } from '../../theme';

const LOGO_SIZE = 96;

/** Continues the splash screen. `message` names a wait that is long enough to be noticed. */
export function LaunchScreen({ message }: { message?: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.screen}>
      <LogoMark size={LOGO_SIZE} />
      {message ? (
        <View style={styles.progress}>
          <ActivityIndicator color={colors.onHeader} />
          <Text variant="bodyMedium" color="onHeader" align="center">
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
  progress: { position: 'absolute', top: '50%', marginTop: LOGO_SIZE / 2, gap: spacing.md, padding: spacing.xxl },
}));
