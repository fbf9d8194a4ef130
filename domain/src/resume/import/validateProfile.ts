import { normalizeName } from '../../common';
import { BASICS_FIELD_NAMES, BASICS_LABELS, basicsSchema, parsePhoneNumber } from '../../profile';
import type { Basics } from '../../profile';
import { PROFILE_LIMITS } from '../../records';
import { buildSkipNotice, ImportError } from './importedProfile';
import type { ImportedProfile, ImportNotice } from './importedProfile';
import type { SourceBasics, SourceProfile } from './sourceProfile';
import { fitLine, truncateText, validateEducation, validateExperience, validateSkill } from './validateEntries';
import type { ChangeReporter } from './validateEntries';

const MAX_ENTRY_COUNT = 300;
const SUBJECT_NAME_MAX_LENGTH = 60;

function rejectValue(reason: string): never {
  throw new ImportError(reason);
}

const BASICS_VALIDATORS: Record<keyof Basics, (source: SourceBasics, reportChange: ChangeReporter) => string> = {
  fullName: ({ fullName }, reportChange) =>
    basicsSchema.shape.fullName.safeParse(fitLine(fullName, 'name', PROFILE_LIMITS.fullNameMaxLength, reportChange))
      .data ?? rejectValue(`"${fullName}" is too short.`),
  headline: ({ headline }, reportChange) =>
    fitLine(headline, 'headline', PROFILE_LIMITS.headlineMaxLength, reportChange),
  email: ({ email }) =>
    basicsSchema.shape.email.safeParse(email).data ?? rejectValue(`"${email}" isn't an e-mail address.`),
  phone: ({ phone, countryCode }) =>
    parsePhoneNumber(phone, countryCode) ?? rejectValue(`"${phone}" isn't a valid number with a country code.`),
  city: ({ city }, reportChange) => fitLine(city, 'city', PROFILE_LIMITS.cityMaxLength, reportChange),
};

/** Returns undefined for a skipped value, whose reason replaces its other notices. */
function collectNotices<Value>(
  notices: ImportNotice[],
  subject: string,
  validate: (reportChange: ChangeReporter) => Value,
): Value | undefined {
  const changes: ImportNotice[] = [];
  try {
    const value = validate((outcome, reason) => changes.push({ outcome, subject, reason }));
    notices.push(...changes);
    return value;
  } catch (error) {
    notices.push(buildSkipNotice(subject, error));
    return undefined;
  }
}

function validateBasics(notices: ImportNotice[], files: SourceProfile[]): Basics {
  const basics: Basics = { fullName: '', headline: '', email: '', phone: '', city: '' };
  for (const name of BASICS_FIELD_NAMES) {
    const source = files.find((file) => file.basics?.[name])?.basics;
    if (!source) continue;
    const validate = (reportChange: ChangeReporter): string => BASICS_VALIDATORS[name](source, reportChange);
    basics[name] = collectNotices(notices, BASICS_LABELS[name], validate) ?? '';
  }
  return basics;
}

interface ListValidation<Source, Entry> {
  sources: Source[];
  pluralLabel: string;
  getSubject: (source: Source) => string;
  validate: (source: Source, reportChange: ChangeReporter) => Entry;
  getDuplicateKey?: (entry: Entry) => string;
}

function validateList<Source, Entry>(
  notices: ImportNotice[],
  { sources, pluralLabel, getSubject, validate, getDuplicateKey = JSON.stringify }: ListValidation<Source, Entry>,
): Entry[] {
  if (sources.length > MAX_ENTRY_COUNT) {
    throw new ImportError(`There are ${sources.length} ${pluralLabel}, and Rolelight reads up to ${MAX_ENTRY_COUNT}.`);
  }
  const entriesByKey = new Map<string, Entry>();
  for (const source of sources) {
    collectNotices(notices, getSubject(source), (reportChange) => {
      const entry = validate(source, reportChange);
      const key = getDuplicateKey(entry);
      if (entriesByKey.has(key)) rejectValue('It is listed more than once.');
      entriesByKey.set(key, entry);
    });
  }
  return [...entriesByKey.values()];
}

function buildSubject(name: string, location: string): string {
  return name === '' ? location : `${truncateText(name, SUBJECT_NAME_MAX_LENGTH)} (${location})`;
}

/** Merges the content of `files` and keeps what the profile's rules allow. The rest is explained in `notices`. */
export function validateProfile(files: SourceProfile[]): ImportedProfile {
  const notices = files.flatMap((file) => file.notices ?? []);
  const basics = validateBasics(notices, files);
  const skills = validateList(notices, {
    sources: files.flatMap((file) => file.skills ?? []),
    pluralLabel: 'skills',
    getSubject: ({ name }) => truncateText(name, SUBJECT_NAME_MAX_LENGTH),
    validate: validateSkill,
    getDuplicateKey: ({ name }) => normalizeName(name),
  });
  const experience = validateList(notices, {
    sources: files.flatMap((file) => file.experience ?? []),
    pluralLabel: 'roles',
    getSubject: ({ company, role, location }) => buildSubject(company || role, location),
    validate: validateExperience,
  });
  const education = validateList(notices, {
    sources: files.flatMap((file) => file.education ?? []),
    pluralLabel: 'education entries',
    getSubject: ({ institution, qualification, location }) => buildSubject(institution || qualification, location),
    validate: validateEducation,
  });
  const preferences = files.find((file) => file.preferences)?.preferences ?? null;
  return { ...basics, skills, experience, education, preferences, notices };
}
