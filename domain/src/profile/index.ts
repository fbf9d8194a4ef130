export { BASICS_FIELD_NAMES, BASICS_LABELS, basicsSchema, type Basics } from './basics';
export {
  buildCalendarDate,
  EARLIEST_YEAR,
  getYearAndMonth,
  MONTH_NAMES,
  MONTHS_PER_YEAR,
  splitMonthCount,
  toCalendarDate,
} from './calendarDates';
export { calculateCompleteness, getIncompleteSections, type ScoredSection } from './completeness';
export {
  getCallingCode,
  getCountryCurrency,
  listCountries,
  listCurrencies,
  type Country,
  type Currency,
} from './countries';
export {
  formatEducationPeriod,
  formatExperiencePeriod,
  formatMonthAndYear,
  listEducation,
  listExperience,
  listSkills,
} from './entries';
export {
  calculateExperienceMonths,
  getTotalExperienceMonths,
  type ExperiencePeriod,
  type ExperienceTotalSource,
} from './experienceMonths';
export { buildBasicsFormValues, createBasicsFormSchema, type BasicsFormValues } from './forms/basicsForm';
export {
  buildEducationFormValues,
  createEducationFormSchema,
  type EducationFields,
  type EducationFormValues,
} from './forms/educationForm';
export {
  buildExperienceFormValues,
  createExperienceFormSchema,
  type ExperienceFields,
  type ExperienceFormValues,
} from './forms/experienceForm';
export {
  buildExperienceTotalFormValues,
  createExperienceTotalFormSchema,
  type ExperienceTotalFormValues,
} from './forms/experienceTotalForm';
export {
  buildPreferencesFormValues,
  createPreferencesFormSchema,
  type Preferences,
  type PreferencesFormValues,
} from './forms/preferencesForm';
export {
  buildNewSkill,
  buildSkillFormValues,
  createSkillFormSchema,
  DEFAULT_PROFICIENCY,
  proficiencyFormSchema,
  type ProficiencyFormValues,
  type SkillFields,
  type SkillFormValues,
} from './forms/skillForm';
export { buildMatchCandidate } from './matchCandidate';
export { isIntegerInRange, normalizeDigits, parseDecimal } from './numbers';
export { formatNationalPhoneNumber, formatPhoneNumber, getPhoneCountryCode, parsePhoneNumber } from './phoneNumbers';
export { parseSalaryAmount } from './salaryAmounts';
export { getNextSetupStep, getPreviousSetupStep } from './setupSteps';
export {
  canAddSkill,
  countSkills,
  hasPrimarySkill,
  hasSkillNamed,
  SKILL_COUNT_LIMITS,
  SKILL_KINDS,
  SKILL_LEVEL_LABELS,
  type SkillKind,
  type SkillLevel,
  type SkillProficiency,
} from './skills';
export { normalizeLine } from './text';
