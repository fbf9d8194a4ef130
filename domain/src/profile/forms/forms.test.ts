import type { z } from 'zod';
import { createBasicsFormSchema } from './basicsForm';
import { createEducationFormSchema } from './educationForm';
import { createExperienceFormSchema } from './experienceForm';
import { createExperienceTotalFormSchema } from './experienceTotalForm';
import { createPreferencesFormSchema } from './preferencesForm';
import { createSkillFormSchema } from './skillForm';

const NOW = Date.parse('2027-01-08T12:00:00Z');

/** Returns each invalid field's first message, which is the one that a form shows. */
function getErrors(schema: z.ZodType, values: object) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}

describe('basics form', () => {
  const schema = createBasicsFormSchema();
  const values = {
    fullName: 'Maya Example',
    headline: '',
    email: 'maya@example.com',
    phoneCountryCode: 'GB',
    phone: '020 7946 0958',
    city: 'London',
  };

  it('converts the phone number to E.164', () => {
    expect(schema.parse(values).phone).toBe('+442079460958');
  });

  it.each(['李明', 'José Muñoz', 'अनु शर्मा', "O'Neil"])('keeps the name %s unchanged', (fullName) => {
    expect(schema.parse({ ...values, fullName }).fullName).toBe(fullName);
  });

  it.each([
    [{ fullName: ' M ' }, { fullName: 'Enter your name, 2–80 characters' }],
    [{ fullName: 'M'.repeat(81) }, { fullName: 'Enter your name, 2–80 characters' }],
    [{ headline: 'h'.repeat(121) }, { headline: 'Use at most 120 characters' }],
    [{ email: 'maya@example' }, { email: 'Enter an e-mail address, such as name@example.com' }],
    [{ phone: '' }, { phone: 'Enter your phone number' }],
    [
      { phone: '020', city: '' },
      { phone: "This isn't a valid number. Check the digits and the country code.", city: 'Enter your city' },
    ],
  ])('rejects %j', (changes, expectedErrors) => {
    expect(getErrors(schema, { ...values, ...changes })).toEqual(expectedErrors);
  });
});

describe('skill form', () => {
  const values = { name: 'Go', kind: 'primary', level: 'expert', years: '3' };

  function buildSkills(count: number, kind: 'primary' | 'secondary') {
    return Array.from({ length: count }, (_, index) => ({ name: `Skill ${index}`, kind }));
  }

  it('rejects a name that exists in the other kind with another case', () => {
    const schema = createSkillFormSchema([{ name: 'Java', kind: 'primary' }]);

    expect(getErrors(schema, { ...values, name: ' java ', kind: 'secondary' })).toEqual({
      name: 'Skill already added',
    });
  });

  it.each(['C#', 'C++', 'R', '.NET'])('accepts %s beside C', (name) => {
    expect(getErrors(createSkillFormSchema([{ name: 'C', kind: 'primary' }]), { ...values, name })).toEqual({});
  });

  it.each([
    [14, 'primary', {}],
    [15, 'primary', { kind: 'You can have up to 15 primary skills. Remove one first.' }],
    [19, 'secondary', {}],
    [20, 'secondary', { kind: 'You can have up to 20 secondary skills. Remove one first.' }],
  ] as const)('checks the limit with %i other %s skills', (count, kind, expectedErrors) => {
    expect(getErrors(createSkillFormSchema(buildSkills(count, kind)), { ...values, kind })).toEqual(expectedErrors);
  });

  it('reads years with a decimal comma', () => {
    expect(createSkillFormSchema([]).parse({ ...values, years: '2,5' }).years).toBe(2.5);
  });

  it.each(['', '-1', '51', 'two'])('rejects %j years', (years) => {
    expect(getErrors(createSkillFormSchema([]), { ...values, years })).toEqual({
      years: 'Enter a number from 0 to 50',
    });
  });
});

describe('experience form', () => {
  const schema = createExperienceFormSchema(NOW);
  const values = {
    role: 'Buyer',
    company: 'Harbor Foods',
    startMonth: '9',
    startYear: '2012',
    current: false,
    endMonth: '9',
    endYear: '2012',
    description: '',
  };

  it('accepts a role that ends in its first month', () => {
    expect(schema.parse(values)).toMatchObject({ startDate: '2012-09-01', endDate: '2012-09-01' });
  });

  it('drops the end date of a current role', () => {
    expect(schema.parse({ ...values, current: true }).endDate).toBeNull();
  });

  it.each([
    [{ endMonth: '8' }, { endYear: 'End date must be on or after the start date' }],
    [{ startYear: '12' }, { startYear: 'Enter a year from 1940 to 2028' }],
    [
      { company: ' ', endMonth: '' },
      { company: 'Enter the company', endMonth: 'Choose a month' },
    ],
    [{ description: 'd'.repeat(2001) }, { description: 'Use at most 2000 characters' }],
  ])('rejects invalid values (%#)', (changes, expectedErrors) => {
    expect(getErrors(schema, { ...values, ...changes })).toEqual(expectedErrors);
  });
});

describe('education form', () => {
  const schema = createEducationFormSchema(NOW);
  const values = { institution: 'UCL', qualification: 'BSc', startYear: '2025', endYear: '' };

  it('stores an empty end year as null', () => {
    expect(schema.parse(values).endYear).toBeNull();
  });

  it('accepts an expected graduation year', () => {
    expect(schema.parse({ ...values, endYear: '2029' }).endYear).toBe(2029);
  });

  it('rejects an end year before the start year', () => {
    expect(getErrors(schema, { ...values, endYear: '2024' })).toEqual({
      endYear: 'End year must be on or after the start year',
    });
  });
});

describe('experience total form', () => {
  it('converts years and months to months', () => {
    expect(createExperienceTotalFormSchema().parse({ years: '5', months: '3' })).toEqual({
      experienceMonthsOverride: 63,
    });
  });
});

describe('preferences form', () => {
  const schema = createPreferencesFormSchema();
  const values = {
    salaryCurrency: 'EUR',
    currentSalary: '',
    expectedSalary: '0',
    noticePeriodDays: '',
    preferredWorkModes: [],
  };

  it('distinguishes a salary of 0 from an empty one', () => {
    expect(schema.parse(values)).toMatchObject({ currentSalary: null, expectedSalary: 0 });
  });

  it.each([
    [{ expectedSalary: '-5' }, { expectedSalary: 'Salary must be 0 or more' }],
    [{ expectedSalary: '50-60k' }, { expectedSalary: 'Enter one yearly amount, such as 85,000 or 85k' }],
    [{ currentSalary: '9999999999999' }, { currentSalary: 'This amount is too large' }],
    [{ noticePeriodDays: '366' }, { noticePeriodDays: 'Enter a whole number from 0 to 365' }],
  ])('rejects %j', (changes, expectedErrors) => {
    expect(getErrors(schema, { ...values, ...changes })).toEqual(expectedErrors);
  });
});
