import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { NotificationCoordinator } from '../components/notifications/NotificationCoordinator';
import { Deferred } from '../components/ui/Deferred';
import { useRestoreRoomRoute } from '../data/room/interruptedRoute';
import { ApplicationsScreen } from '../screens/applications/ApplicationsScreen';
import { FeedbackSummaryScreen } from '../screens/feedback/FeedbackSummaryScreen';
import { InterviewsScreen } from '../screens/interviews/InterviewsScreen';
import { HomeScreen } from '../screens/jobs/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { SCREEN_OPTIONS } from './RootStack';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useOpenRequestedRoute } from './useOpenRequestedRoute';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useRestoreRoomRoute();
  useOpenRequestedRoute();
  return (
    <>
      <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Applications" getComponent={() => ApplicationsScreen} />
        <Tabs.Screen name="Interviews" getComponent={() => InterviewsScreen} />
        <Tabs.Screen name="Feedback" getComponent={() => FeedbackSummaryScreen} />
        <Tabs.Screen name="Profile" getComponent={() => ProfileScreen} />
      </Tabs.Navigator>
      <Deferred>
        <NotificationCoordinator />
      </Deferred>
    </>
  );
}
