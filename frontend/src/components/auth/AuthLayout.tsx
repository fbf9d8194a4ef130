import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { borderWidths, brandColors, createThemedStyles, sizes, spacing } from '../../theme';
import { BackButton } from '../ui/BackButton';
import { LogoMark } from '../ui/LogoMark';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** On the first screen, the brand area takes the height that the form does not need. */
const FORM_HEIGHT = 516;
const DISPLAY_TEXT_MIN_WIDTH = 360;
/** Keeps the submit button visible under the last field while the keyboard is open. */
const FOCUSED_INPUT_MARGIN = 2 * sizes.control + spacing.xxl;

interface AuthLayoutProps {
  tagline: string;
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({ tagline, title, onBack, children }: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View aria-hidden style={styles.beam}>
        <Svg width={width} height={height} viewBox="0 0 390 844" preserveAspectRatio="none">
          <Path d="M300 0h61l29 88v756H-33z" fill={brandColors.pink} opacity={0.16} />
        </Svg>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_INPUT_MARGIN}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.brand, !onBack && { minHeight: Math.max(height - insets.top - FORM_HEIGHT, 0) }]}>
          {onBack && <BackButton onPress={onBack} style={styles.backButton} />}
          <Row gap="md">
            <LogoMark />
            <Text variant="heading" color="onHeader">
              Rolelight
            </Text>
          </Row>
          <Text variant={width >= DISPLAY_TEXT_MIN_WIDTH ? 'display' : 'title'} color="onHeader">
            {tagline}
          </Text>
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  beam: { position: 'absolute', top: 0, left: 0 },
  content: { flexGrow: 1 },
  brand: { justifyContent: 'flex-end', gap: spacing.md, padding: spacing.xxl, paddingTop: spacing.lg },
  backButton: { alignSelf: 'flex-start', marginTop: -spacing.md, marginBottom: 'auto', marginLeft: -spacing.lg },
  form: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xxl,
    borderTopWidth: borderWidths.strong,
    borderTopColor: colors.headerRule,
    backgroundColor: colors.surface,
  },
}));
