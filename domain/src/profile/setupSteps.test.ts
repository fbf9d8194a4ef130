import { BLANK_PROFILE_FIELDS } from '../records';
import { getNextSetupStep } from './setupSteps';

it('finishes the wizard with only the basics', () => {
  const basics = { fullName: 'Maya Okafor', email: 'maya@example.com', phone: '+442079460958', city: 'Leeds' };

  expect(getNextSetupStep('introVideo', { ...BLANK_PROFILE_FIELDS, ...basics })).toBeNull();
});

it('returns to Basics instead of finishing without them', () => {
  expect(getNextSetupStep('introVideo', BLANK_PROFILE_FIELDS)).toBe('basics');
});
