import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_LIST_PROPS } from '../components/ui/tabListProps';
import { borderWidths, createThemedStyles, spacing } from '../theme';
import { TabBarItem } from './TabBarItem';
import type { TabBadges, TabName } from './types';

const TAB_NAMES: readonly TabName[] = ['Home', 'Applications', 'Interviews', 'Feedback', 'Profile'];

export interface TabListProps {
  selectedName: TabName;
  badges?: TabBadges;
  onSelect: (name: TabName) => void;
}

export function TabList({ selectedName, badges, onSelect }: TabListProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View {...TAB_LIST_PROPS} style={[styles.tabList, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name) => (
        <TabBarItem
          key={name}
          name={name}
          badge={badges?.[name]}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabList: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: borderWidths.regular,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
