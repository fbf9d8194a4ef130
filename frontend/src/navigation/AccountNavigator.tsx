import { NavigationContainer } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { AccountSync } from '../components/sync/AccountSync';
import { Deferred } from '../components/ui/Deferred';
import { ApplicationDetailScreen } from '../screens/applications/ApplicationDetailScreen';
import { CriterionTrendScreen } from '../screens/feedback/CriterionTrendScreen';
import { FeedbackDetailScreen } from '../screens/feedback/FeedbackDetailScreen';
import { InterviewDetailScreen } from '../screens/interviews/InterviewDetailScreen';
import { AllJobsScreen } from '../screens/jobs/AllJobsScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { SavedJobsScreen } from '../screens/jobs/SavedJobsScreen';
import { SkillInsightsScreen } from '../screens/jobs/SkillInsightsScreen';
import { SkillJobsScreen } from '../screens/jobs/SkillJobsScreen';
import { EditProfileSectionScreen } from '../screens/profile/EditProfileSectionScreen';
import { ProfileImportScreen } from '../screens/resume/ProfileImportScreen';
import { DeviceCheckScreen } from '../screens/room/DeviceCheckScreen';
import { InterviewRoomScreen } from '../screens/room/InterviewRoomScreen';
import { DataPolicyScreen } from '../screens/settings/DataPolicyScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { ProfileVisibilityScreen } from '../screens/settings/ProfileVisibilityScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { accountLinking } from './linking';
import { overrideRootRouter } from './rootRouter';
import { RootStack, SCREEN_OPTIONS } from './RootStack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

interface AccountNavigatorProps {
  isSetupFinished: boolean;
}

// With inline requires, `getComponent` evaluates a screen's module on the first visit instead of at launch.
export const AccountNavigator = memo(function AccountNavigator({
  isSetupFinished,
}: AccountNavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} linking={accountLinking}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS} UNSTABLE_router={overrideRootRouter}>
        {isSetupFinished ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            <RootStack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
            <RootStack.Screen name="AllJobs" getComponent={() => AllJobsScreen} />
            <RootStack.Screen name="SavedJobs" getComponent={() => SavedJobsScreen} />
            <RootStack.Screen name="SkillInsights" getComponent={() => SkillInsightsScreen} />
            <RootStack.Screen name="SkillJobs" getComponent={() => SkillJobsScreen} />
            <RootStack.Screen name="ApplicationDetail" getComponent={() => ApplicationDetailScreen} />
            <RootStack.Screen name="InterviewDetail" getComponent={() => InterviewDetailScreen} />
            <RootStack.Screen name="InterviewRoom" getComponent={() => InterviewRoomScreen} />
            <RootStack.Screen name="DeviceCheck" getComponent={() => DeviceCheckScreen} />
            <RootStack.Screen name="FeedbackDetail" getComponent={() => FeedbackDetailScreen} />
            <RootStack.Screen name="CriterionTrend" getComponent={() => CriterionTrendScreen} />
            <RootStack.Screen name="EditProfileSection" getComponent={() => EditProfileSectionScreen} />
          </>
        ) : (
          <RootStack.Screen name="Setup" getComponent={() => SetupScreen} />
        )}
        <RootStack.Screen name="ProfileImport" getComponent={() => ProfileImportScreen} />
        <RootStack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <RootStack.Screen name="ProfileVisibility" getComponent={() => ProfileVisibilityScreen} />
        <RootStack.Screen name="DataPolicy" getComponent={() => DataPolicyScreen} />
        <RootStack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      </RootStack.Navigator>
      <Deferred>
        <AccountSync />
      </Deferred>
    </NavigationContainer>
  );
});
