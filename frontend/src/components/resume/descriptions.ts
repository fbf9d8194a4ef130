import { BASICS_LABELS, formatPhoneNumber } from '@rolelight/domain';
import type { BasicsChange, ImportedPreferences } from '@rolelight/domain';
import { formatExperienceMonths } from '../../formatting/jobs';
import { formatNoticePeriod, formatWorkModes } from '../../formatting/profile';
import type { RowDescription } from '../../formatting/profile';

export function describeBasicsChange({ name, text, replacedText }: BasicsChange): RowDescription {
  const formatValue = (value: string): string => (name === 'phone' ? formatPhoneNumber(value) : value);
  const label = BASICS_LABELS[name];
  return {
    title: formatValue(text),
    subtitle: replacedText === '' ? label : `${label} · replaces ${formatValue(replacedText)}`,
  };
}

export function describePreferences(preferences: ImportedPreferences): RowDescription {
  const { noticePeriodDays, preferredWorkModes, experienceMonthsOverride, hasNoExperience } = preferences;
  const total =
    experienceMonthsOverride === null ? 'From your roles' : formatExperienceMonths(experienceMonthsOverride);
  const lines = [
    `Notice period: ${formatNoticePeriod(noticePeriodDays)}`,
    `Work mode: ${formatWorkModes(preferredWorkModes)}`,
    hasNoExperience ? 'No work experience yet' : `Total experience: ${total}`,
  ];
  return { title: 'Use these preferences', subtitle: lines.join('\n') };
}
