import type { ApplicationStatus } from '@rolelight/domain';
import type { FeedbackContent } from '../employer/actions';

export interface DemoApplication {
  jobId: string;
  status: ApplicationStatus;
  appliedDaysAgo: number;
  updatedDaysAgo: number;
  pastInterview?: { daysAgo: number; feedback: FeedbackContent };
}

export const DEMO_APPLICATIONS: DemoApplication[] = [
  { jobId: 'lumen-frontend-developer-accessibility', status: 'interested', appliedDaysAgo: 1, updatedDaysAgo: 1 },
  { jobId: 'fjord-design-systems-engineer', status: 'shortlisted', appliedDaysAgo: 4, updatedDaysAgo: 1 },
  { jobId: 'orbit-angular-developer', status: 'withdrawn', appliedDaysAgo: 16, updatedDaysAgo: 13 },
  {
    jobId: 'lumen-qa-automation-engineer',
    status: 'rejected',
    appliedDaysAgo: 31,
    updatedDaysAgo: 22,
    pastInterview: {
      daysAgo: 24,
      feedback: {
        overallRating: 2,
        comments: 'Your code was tidy, but this role needs more experience of designing test infrastructure.',
        scores: [
          { criterion: 'Problem solving', category: 'technical', score: 3, note: 'Found the bug after one hint.' },
          { criterion: 'System design', category: 'technical', score: 2, note: 'Start from the requirements.' },
          { criterion: 'Communication', category: 'soft', score: 3, note: 'Think aloud when you are stuck.' },
          { criterion: 'Time management', category: 'soft', score: 2, note: 'We did not reach the second task.' },
        ],
      },
    },
  },
  {
    jobId: 'juniper-web-engineer-storefront',
    status: 'offered',
    appliedDaysAgo: 22,
    updatedDaysAgo: 2,
    pastInterview: {
      daysAgo: 14,
      feedback: {
        overallRating: 4,
        comments: 'The team enjoyed pairing with you. You asked about our customers before you wrote any code.',
        scores: [
          { criterion: 'Code quality', category: 'technical', score: 5, note: 'Small functions and useful tests.' },
          { criterion: 'System design', category: 'technical', score: 2, note: 'Cache invalidation was left open.' },
          { criterion: 'Communication', category: 'soft', score: 4 },
          { criterion: 'Teamwork', category: 'soft', score: 5, note: 'Took suggestions and built on them.' },
        ],
      },
    },
  },
  {
    jobId: 'alpenwerk-app-developer-home-energy',
    status: 'interview_scheduled',
    appliedDaysAgo: 15,
    updatedDaysAgo: 3,
    pastInterview: {
      daysAgo: 8,
      feedback: {
        overallRating: 4,
        comments: 'A good first round. In the second we would like to go deeper into syncing data between devices.',
        scores: [
          { criterion: 'Problem solving', category: 'technical', score: 4, note: 'Checked edge cases unprompted.' },
          { criterion: 'System design', category: 'technical', score: 3, note: 'Sound, but put numbers on it.' },
          { criterion: 'Communication', category: 'soft', score: 5, note: 'Clear examples from your own work.' },
          { criterion: 'Time management', category: 'soft', score: 3, note: 'The introduction ran long.' },
        ],
      },
    },
  },
  {
    jobId: 'halcyon-senior-product-engineer',
    status: 'interviewed',
    appliedDaysAgo: 7,
    updatedDaysAgo: 2,
    pastInterview: {
      daysAgo: 2,
      feedback: {
        overallRating: 5,
        comments: 'One of the strongest interviews of this round. We will decide by the end of next week.',
        scores: [
          { criterion: 'Code quality', category: 'technical', score: 4 },
          { criterion: 'System design', category: 'technical', score: 4, note: 'Compared two designs fairly.' },
          { criterion: 'Communication', category: 'soft', score: 5, note: 'Concise and well structured.' },
          { criterion: 'Teamwork', category: 'soft', score: 4, note: 'Gave credit to former colleagues.' },
        ],
      },
    },
  },
];
