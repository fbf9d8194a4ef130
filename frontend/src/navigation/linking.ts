import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParamList } from './types';

const LINK_PREFIX = 'rolelight://';

export function buildInterviewLink(interviewId: string): string {
  return `${LINK_PREFIX}interviews/${encodeURIComponent(interviewId)}`;
}

export const authLinking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: '', CreateAccount: 'create-account', ForgotPassword: 'forgot-password' },
  },
};

export const accountLinking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Applications: 'applications',
          Interviews: 'interviews',
          Feedback: 'feedback',
          Profile: 'profile',
        },
      },
      Setup: 'setup',
      AllJobs: 'jobs',
      JobDetail: 'jobs/:jobId',
      SavedJobs: 'saved-jobs',
      SkillInsights: 'skills-to-learn',
      SkillJobs: 'skills-to-learn/jobs',
      ApplicationDetail: 'applications/:applicationId',
      InterviewDetail: 'interviews/:interviewId',
      InterviewRoom: 'interviews/:interviewId/room',
      DeviceCheck: 'device-check',
      FeedbackDetail: 'feedback/:feedbackId',
      CriterionTrend: 'feedback-trend',
      EditProfileSection: 'profile/edit/:section',
      ProfileImport: 'profile/import',
      Settings: 'settings',
      ProfileVisibility: 'settings/visibility',
      DataPolicy: 'settings/data',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
