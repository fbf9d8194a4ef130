import { SETUP_STEPS } from '../records';
import type { ProfileFields, SetupStep } from '../records';
import { getIncompleteSections } from './completeness';

export function getPreviousSetupStep(step: SetupStep): SetupStep | undefined {
  return SETUP_STEPS[SETUP_STEPS.indexOf(step) - 1];
}

/** Returns null when the wizard is finished. It cannot finish without Basics, whose write may have been refused. */
export function getNextSetupStep(step: SetupStep, profile: ProfileFields): SetupStep | null {
  const nextStep = SETUP_STEPS[SETUP_STEPS.indexOf(step) + 1];
  return nextStep ?? (getIncompleteSections(profile).includes('basics') ? 'basics' : null);
}
