import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, createThemedStyles, maxFontScales, spacing } from '../../../theme';
import { BackButton } from '../BackButton';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds the back button and makes the header compact. */
  onBack?: () => void;
  /** Above the title, such as the wizard's progress. */
  headerTop?: ReactNode;
  /** Before the title, such as an avatar. */
  headerLeft?: ReactNode;
  /** After the title, such as BackButtons with `color="onHeader"`. */
  headerRight?: ReactNode;
  /** Under the title, such as a SearchField or SegmentedControl with `variant="header"`. */
  headerBottom?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  headerTop,
  headerLeft,
  headerRight,
  headerBottom,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const largeTitleVariant = headerLeft ? 'heading' : 'title';
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.xs) }]}>
      <Stack style={onBack ? styles.compactContent : styles.largeContent}>
        {headerTop}
        <Row gap="md">
          {onBack && <BackButton onPress={onBack} style={styles.backButton} />}
          {headerLeft}
          <Stack flex={1} gap="xxs" style={onBack && styles.compactTitles}>
            <Text
              role="heading"
              variant={onBack ? 'cardTitle' : largeTitleVariant}
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScales.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="onHeaderMuted"
                numberOfLines={onBack ? 2 : 3}
                maxFontSizeMultiplier={maxFontScales.heading}
              >
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {headerRight ? (
            <Row gap="none" style={styles.actions}>
              {headerRight}
            </Row>
          ) : null}
        </Row>
        {headerBottom ? <Stack style={onBack && styles.compactBottom}>{headerBottom}</Stack> : null}
      </Stack>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.xl,
    borderBottomWidth: borderWidths.strong,
    borderBottomColor: colors.headerRule,
    backgroundColor: colors.header,
  },
  largeContent: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  compactContent: { gap: spacing.xs, paddingBottom: spacing.xs },
  compactTitles: { paddingVertical: spacing.sm },
  compactBottom: { paddingBottom: spacing.md },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  actions: { marginRight: -spacing.sm, marginVertical: -spacing.sm },
}));
