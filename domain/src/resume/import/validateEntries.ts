import { buildCalendarDate, getYearAndMonth, MONTHS_PER_YEAR, normalizeLine } from '../../profile';
import type { EducationFields, ExperienceFields } from '../../profile';
import { PROFILE_LIMITS } from '../../records';
import { parseImportedDate, parseImportedEndDate } from './dates';
import type { ImportedDate } from './dates';
import { ImportError } from './importedProfile';
import type { ImportedSkill, ImportNotice } from './importedProfile';
import type { SourceEducation, SourceExperience } from './sourceProfile';

/** Records a change that validation made. Each validator throws an ImportError for an entry that it cannot keep. */
export type ChangeReporter = (outcome: ImportNotice['outcome'], reason: string) => void;

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A cut inside a surrogate pair would leave half of a character.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function fitText(text: string, label: string, maxLength: number, reportChange: ChangeReporter): string {
  if (text.length > maxLength) reportChange('shortened', `The ${label} was cut to ${maxLength} characters.`);
  return truncateText(text, maxLength);
}

export function fitLine(text: string, label: string, maxLength: number, reportChange: ChangeReporter): string {
  return fitText(requireText(normalizeLine(text), label), label, maxLength, reportChange);
}

function requireText(text: string, label: string): string {
  if (text === '') throw new ImportError(`It has no ${label}.`);
  return text;
}

function validateName(text: string, label: string, reportChange: ChangeReporter): string {
  return fitLine(text, label, PROFILE_LIMITS.entryNameMaxLength, reportChange);
}

function getYear({ date }: ImportedDate): number {
  return getYearAndMonth(date).year;
}

export function validateSkill(skill: ImportedSkill, reportChange: ChangeReporter): ImportedSkill {
  return { ...skill, name: fitLine(skill.name, 'name', PROFILE_LIMITS.skillNameMaxLength, reportChange) };
}

function resolveEndDate(start: ImportedDate, end: ImportedDate): string {
  const endDate = end.hasMonth ? end.date : buildCalendarDate(getYear(end), MONTHS_PER_YEAR);
  if (endDate >= start.date) return endDate;
  const { year, month } = getYearAndMonth(start.date);
  // An end without a day reads as the 1st, which precedes a start later in the same month.
  if (endDate === buildCalendarDate(year, month)) return start.date;
  throw new ImportError('It ends before it starts.');
}

export function validateExperience(source: SourceExperience, reportChange: ChangeReporter): ExperienceFields {
  const start = parseImportedDate(requireText(source.startText, 'start date'));
  const end = parseImportedEndDate(source.endText);
  if (!start.hasMonth) reportChange('adjusted', 'It has no start month, so January is used.');
  if (end && !end.hasMonth) reportChange('adjusted', 'It has no end month, so December is used.');
  return {
    company: validateName(source.company, 'company', reportChange),
    role: validateName(source.role, 'job title', reportChange),
    startDate: start.date,
    endDate: end && resolveEndDate(start, end),
    current: end === null,
    description: fitText(source.description, 'description', PROFILE_LIMITS.descriptionMaxLength, reportChange),
  };
}

export function validateEducation(source: SourceEducation, reportChange: ChangeReporter): EducationFields {
  const end = parseImportedEndDate(source.endText);
  const start = source.startText === '' ? end : parseImportedDate(source.startText);
  if (!start) throw new ImportError('It has no start or end year.');
  if (end && getYear(end) < getYear(start)) throw new ImportError('It ends before it starts.');
  if (source.startText === '') reportChange('adjusted', 'It has no start year, so the end year is used.');
  return {
    institution: validateName(source.institution, 'school', reportChange),
    qualification: validateName(source.qualification, 'qualification', reportChange),
    startYear: getYear(start),
    endYear: end && getYear(end),
  };
}
