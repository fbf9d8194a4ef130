import { randomUUID } from 'node:crypto';
import { validate } from '@jsonresume/schema';
import fc from 'fast-check';
import { normalizeName } from '../../common';
import { DEFAULT_PROFICIENCY, normalizeLine, toCalendarDate } from '../../profile';
import { BLANK_PROFILE_FIELDS } from '../../records';
import type { ProfileFields } from '../../records';
import { buildImportChanges } from '../import/changes';
import { parseJsonResume } from '../import/jsonResume';
import { buildImportReview } from '../import/review';
import { buildDataExport } from './dataExport';

const NOW = Date.parse('2027-01-08T12:00:00Z');
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const NO_RECORDS = { salary: null, applications: [], notes: [], slots: [], interviews: [], feedback: [], jobMarks: [] };

function createLineArbitrary(minLength: number, maxLength: number) {
  return fc
    .oneof(fc.string({ maxLength }), fc.string({ unit: 'grapheme' }))
    .map(normalizeLine)
    .filter((text) => [...text].length >= minLength && text.length <= maxLength);
}

function indexEntries<Entry>(entries: Entry[]) {
  return Object.fromEntries(entries.map((entry, index) => [`id${index}`, { ...entry, id: `id${index}` }]));
}

const nameArbitrary = createLineArbitrary(1, 80);
const dateArbitrary = fc.integer({ min: 0, max: NOW }).map(toCalendarDate);

const skillsArbitrary = fc
  .tuple(
    fc.uniqueArray(
      fc.record({
        name: nameArbitrary,
        level: fc.constantFrom('beginner', 'intermediate', 'expert'),
        years: fc.nat(100).map((halfYears) => halfYears / 2),
      }),
      { maxLength: 35, size: 'max', selector: ({ name }) => normalizeName(name) },
    ),
    fc.nat(15),
  )
  .map(([skills, primaryCount]) =>
    skills
      .slice(0, primaryCount + 20)
      .map((skill, index) => ({ ...skill, kind: index < primaryCount ? 'primary' : 'secondary' }) as const),
  );

const experienceArbitrary = fc
  .record({
    company: nameArbitrary,
    role: nameArbitrary,
    description: fc.array(nameArbitrary).map((lines) => lines.join('\n')),
    startDate: dateArbitrary,
    endDate: fc.option(dateArbitrary),
  })
  .filter(({ startDate, endDate }) => endDate === null || endDate >= startDate)
  .map((entry) => ({ ...entry, current: entry.endDate === null }));

const educationArbitrary = fc.record({
  institution: nameArbitrary,
  qualification: nameArbitrary,
  startYear: fc.integer({ min: 1940, max: 2020 }),
  endYear: fc.option(fc.integer({ min: 2020, max: 2037 })),
});

const profileArbitrary: fc.Arbitrary<ProfileFields> = fc
  .record({
    fullName: createLineArbitrary(2, 80),
    headline: createLineArbitrary(0, 120),
    email: fc.emailAddress(),
    phone: fc.constantFrom('+442079460958', '+12065550142', '+919876543210'),
    city: nameArbitrary,
    noticePeriodDays: fc.nat(365),
    preferredWorkModes: fc.shuffledSubarray(['onsite', 'remote', 'hybrid'] as const),
    experienceMonthsOverride: fc.option(fc.nat(960)),
    hasNoExperience: fc.boolean(),
    skills: skillsArbitrary.map(indexEntries),
    experience: fc.uniqueArray(experienceArbitrary, { selector: (entry) => JSON.stringify(entry) }).map(indexEntries),
    education: fc.uniqueArray(educationArbitrary, { selector: (entry) => JSON.stringify(entry) }).map(indexEntries),
  })
  .map((fields) => ({
    ...BLANK_PROFILE_FIELDS,
    ...fields,
    hasNoExperience: fields.hasNoExperience && Object.keys(fields.experience).length === 0,
  }));

/** An import assigns new ids, so entries are compared as sets without them. */
function removeEntryIds({ skills, experience, education, ...fields }: ProfileFields) {
  const entrySets = [skills, experience, education].map(
    (entries) => new Set(Object.values(entries).map((entry) => ({ ...entry, id: undefined }))),
  );
  return { fields, entrySets };
}

it('gives the same profile when an export is imported into a blank one', () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const imported = parseJsonResume(buildDataExport(profile, NO_RECORDS, NOW));
      const changes = buildImportChanges(
        buildImportReview(imported, BLANK_PROFILE_FIELDS),
        DEFAULT_PROFICIENCY,
        randomUUID,
      );

      expect(removeEntryIds({ ...BLANK_PROFILE_FIELDS, ...changes })).toEqual(removeEntryIds(profile));
    }),
    PROPERTY_OPTIONS,
  );
});

it("is valid against the JSON Resume project's schema", () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const onValidated = jest.fn();

      validate(JSON.parse(buildDataExport(profile, NO_RECORDS, NOW)), onValidated);

      expect(onValidated).toHaveBeenCalledWith(null, true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30, examples: [[BLANK_PROFILE_FIELDS]] },
  );
});

it('writes timestamps in ISO 8601', () => {
  const notes = [{ id: 'application', text: 'Ask about on-call', updatedAt: NOW }];

  const { meta } = JSON.parse(buildDataExport(BLANK_PROFILE_FIELDS, { ...NO_RECORDS, notes }, NOW));

  expect(meta.rolelight.notes[0].updatedAt).toBe('2027-01-08T12:00:00.000Z');
});
