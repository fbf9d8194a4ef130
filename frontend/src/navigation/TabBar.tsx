import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTabBadges } from '../components/interviews/useTabBadges';
import { TAB_LIST_PROPS } from '../components/ui/tabListProps';
import { borderWidths, createThemedStyles, spacing } from '../theme';
import { TabBarItem } from './TabBarItem';
import type { TabParamList } from './types';

/** Pass it as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  // Read here and not as screen options, so that a change does not re-render the navigator.
  const badges = useTabBadges();
  return (
    <View {...TAB_LIST_PROPS} style={[styles.tabBar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <TabBarItem key={route.key} name={name} badge={badges[name]} isSelected={isSelected} onPress={selectTab} />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: borderWidths.regular,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
