import type { SetupStep } from '@rolelight/domain';

interface SectionDefinition {
  label: string;
  /** Replaces a `label` that does not fit on the wizard's progress line. */
  shortLabel?: string;
  /** The title of the wizard step. */
  question: string;
  /** Whether the section is one form. The others save each change as it is made. */
  isForm: boolean;
}

export const SECTIONS: Record<SetupStep, SectionDefinition> = {
  basics: { label: 'Basics', question: 'Tell us about yourself', isForm: true },
  skills: { label: 'Skills', question: 'What are you good at?', isForm: false },
  experience: { label: 'Experience', question: 'Where have you worked?', isForm: false },
  education: { label: 'Education', question: 'What did you study?', isForm: false },
  preferences: {
    label: 'Salary & preferences',
    shortLabel: 'Preferences',
    question: 'What are you looking for?',
    isForm: true,
  },
  introVideo: { label: 'Intro video', question: 'Say hello on camera', isForm: false },
};
