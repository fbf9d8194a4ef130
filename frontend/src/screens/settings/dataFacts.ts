import type { Fact } from './FactsCard';

export const STORED_DATA_FACTS: Fact[] = [
  {
    icon: 'person-outline',
    title: 'Profile, salary and intro video',
    explanation: 'Seen by you, and by a company only while you have an application with it.',
  },
  {
    icon: 'videocam-outline',
    title: 'Applications, interviews and feedback',
    explanation: "Shared between you and that one company. Rolelight doesn't record calls.",
  },
  {
    icon: 'lock-closed-outline',
    title: 'Notes, drafts, saved and hidden jobs',
    explanation: 'No company ever sees these.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'A copy on this phone',
    explanation: 'It lets the app work offline, and is removed when you sign out.',
  },
  {
    icon: 'bug-outline',
    title: 'Crash reports',
    explanation: 'They describe the error and your phone model, without your name, contact details or salary.',
  },
];

export const DELETION_FACTS: Fact[] = [
  {
    icon: 'trash-outline',
    title: 'Removed for good',
    explanation:
      'Your sign-in, profile, salary, intro video, applications, notes and saved jobs. Upcoming interviews are cancelled.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Kept without your name',
    explanation: 'Companies keep the feedback they wrote, with your name, e-mail and phone number taken out.',
  },
];
