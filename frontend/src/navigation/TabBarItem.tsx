import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { borderWidths, createThemedStyles, radius, sizes, spacing } from '../theme';
import type { TabName } from './types';

/** Below this window width "Applications" does not fit in a fifth, so tabs share the width by their labels. */
const EQUAL_TABS_MIN_WIDTH = 360;

const ICONS_BY_TAB = {
  Home: 'briefcase',
  Applications: 'paper-plane',
  Interviews: 'videocam',
  Feedback: 'stats-chart',
  Profile: 'person',
} as const;

interface TabBarItemProps {
  name: TabName;
  badge: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, badge, isSelected, onPress }: TabBarItemProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < EQUAL_TABS_MIN_WIDTH;
  const icon = ICONS_BY_TAB[name];
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${name}, ${badge} waiting` : name}
      aria-selected={isSelected}
      // As in the system's tab bar, labels keep their size and a long press shows them enlarged.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={[styles.tab, !isNarrow && styles.equalWidth]}
    >
      <View style={[styles.pill, isNarrow && styles.narrowPill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
        {badge ? (
          <View style={styles.badge}>
            <Text variant="tabLabel" color="onAction" allowFontScaling={false}>
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  equalWidth: { flexBasis: 0 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  narrowPill: { width: sizes.touchTarget },
  selectedPill: { backgroundColor: colors.accentFill },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: '50%',
    marginLeft: spacing.xs,
    minWidth: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: borderWidths.strong,
    borderColor: colors.surface,
    backgroundColor: colors.action,
  },
}));
