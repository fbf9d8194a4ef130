import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTabBadges } from '../components/interviews/useTabBadges';
import { Deferred } from '../components/ui/Deferred';
import { TabList, type TabListProps } from './TabList';
import type { TabName } from './types';

/** Pass it as `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const selectedName = state.routeNames[state.index] as TabName;

  function selectTab(name: TabName): void {
    const route = state.routes.find((tabRoute) => tabRoute.name === name);
    const event = navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (name !== selectedName && !event.defaultPrevented) navigation.navigate(name, route?.params);
  }

  // The badges need every application, slot, interview and feedback, which the first frame does not wait for.
  return (
    <Deferred fallback={<TabList selectedName={selectedName} onSelect={selectTab} />}>
      <TabListWithBadges selectedName={selectedName} onSelect={selectTab} />
    </Deferred>
  );
}

// The badges are not screen options, so that a change does not re-render the navigator.
function TabListWithBadges(props: TabListProps): ReactElement {
  return <TabList {...props} badges={useTabBadges()} />;
}
