import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CriterionScore, SetupStep } from '@rolelight/domain';

export type TabParamList = {
  Home: undefined;
  Applications: undefined;
  Interviews: { tab?: 'upcoming' | 'past' } | undefined;
  Feedback: undefined;
  Profile: undefined;
};

export type TabName = keyof TabParamList;
export type TabBadges = Partial<Record<TabName, number>>;

export type RootStackParamList = {
  SignIn: undefined;
  CreateAccount: undefined;
  ForgotPassword: { email: string } | undefined;
  Setup: undefined;
  ProfileImport: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobDetail: { jobId: string };
  AllJobs: { searchText: string } | undefined;
  SavedJobs: undefined;
  SkillInsights: undefined;
  SkillJobs: { skillName: string };
  ApplicationDetail: { applicationId: string };
  InterviewDetail: { interviewId: string };
  InterviewRoom: { interviewId: string };
  DeviceCheck: undefined;
  FeedbackDetail: { feedbackId: string };
  CriterionTrend: Pick<CriterionScore, 'category' | 'criterion'>;
  EditProfileSection: { section: SetupStep };
  Settings: undefined;
  ProfileVisibility: undefined;
  DataPolicy: undefined;
  DeleteAccount: undefined;
};

export type RootRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends TabName> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
