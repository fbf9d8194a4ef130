import type { ProfileOverrides } from '../fixtures/builders';

export const DEMO_SALARY = { currentSalary: 68_000, expectedSalary: 78_000, salaryCurrency: 'EUR' };

/** Dates are relative to `currentYear`, so that the total experience and the match scores do not drift. */
export function buildDemoProfile(currentYear: number): ProfileOverrides {
  return {
    fullName: 'Maya Okafor',
    headline: 'Mobile engineer who makes apps work on bad connections',
    phone: '+493023125042',
    city: 'Berlin',
    noticePeriodDays: 30,
    preferredWorkModes: ['remote', 'hybrid'],
    skills: [
      { name: 'TypeScript', years: 5, level: 'expert' },
      { name: 'React Native', years: 4, level: 'expert' },
      { name: 'React', years: 5, level: 'expert' },
      { name: 'GraphQL', years: 2 },
      { name: 'Node.js', kind: 'secondary', years: 2 },
      { name: 'CSS', kind: 'secondary', years: 5 },
      { name: 'Jest', kind: 'secondary', years: 4 },
      { name: 'Figma', kind: 'secondary', years: 1, level: 'beginner' },
    ],
    experience: [
      {
        company: 'Wayfare Transit',
        role: 'Mobile Engineer',
        startDate: `${currentYear - 3}-03-01`,
        endDate: null,
        current: true,
        description: 'Built offline tickets for 600,000 commuters and cut start-up time from 4 s to 1.5 s.',
      },
      {
        company: 'Fernhill Software',
        role: 'Frontend Developer',
        startDate: `${currentYear - 5}-01-01`,
        endDate: `${currentYear - 3}-02-01`,
        description: 'Moved a booking product to React and TypeScript, and started its component library.',
      },
    ],
    education: [{ startYear: currentYear - 9, endYear: currentYear - 6 }],
  };
}
