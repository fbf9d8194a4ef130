import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  numberOfLines?: number;
  'aria-label'?: string;
}

/** Place it in a Row, where it takes the width of its label. */
export function Tag({ label, tone = 'accent', icon, ...textProps }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size="xs" color={tone} />}
      <Text variant="tag" color={tone} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 26,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
});
