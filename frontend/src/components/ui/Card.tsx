import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { borderWidths, createThemedStyles, radius, spacing, type SpacingName } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  gap?: SpacingName;
  /** Makes the whole card one button. Screen readers cannot reach controls inside such a card. */
  onPress?: () => void;
}

export function Card({ gap = 'md', onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
