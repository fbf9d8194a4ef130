import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
}

export function IconBadge({ icon, tone = 'accent' }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.monogram,
  },
});
