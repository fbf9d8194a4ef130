import { NOTE_MAX_LENGTH, notificationSettingsSchema, PROFILE_LIMITS } from '@rolelight/domain';
import { doc, setDoc, Timestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { JOB_MARK_DOCUMENT, NOTE_DOCUMENT, SALARY_DOCUMENT } from '../support/clientDocuments';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();
const uid = randomUUID();

const COMMON_CASES = [
  ['a role', 'denied', { role: 'company' }],
  ['a client timestamp', 'denied', { updatedAt: Timestamp.fromMillis(0) }],
];

describe.each([
  {
    name: 'a salary',
    path: `salaries/${uid}`,
    document: SALARY_DOCUMENT,
    cases: [
      ['an amount of 0', 'allowed', { expectedSalary: 0 }],
      ['a fractional amount', 'allowed', { currentSalary: 45000.5 }],
      ['the maximum amount', 'allowed', { currentSalary: PROFILE_LIMITS.salaryMaxAmount }],
      ['a larger amount', 'denied', { currentSalary: PROFILE_LIMITS.salaryMaxAmount + 1 }],
      ['a negative amount', 'denied', { expectedSalary: -5 }],
      ['NaN', 'denied', { expectedSalary: NaN }],
      ['a string amount', 'denied', { expectedSalary: '85k' }],
      ['a currency symbol', 'denied', { salaryCurrency: '€' }],
    ],
  },
  {
    name: 'a draft',
    path: `profiles/${uid}/drafts/basics`,
    document: { valuesJson: '{}' },
    cases: [
      ['20,000 characters', 'allowed', { valuesJson: 'x'.repeat(20_000) }],
      ['20,001 characters', 'denied', { valuesJson: 'x'.repeat(20_001) }],
      ['a map of values', 'denied', { valuesJson: {} }],
    ],
  },
  {
    name: 'a job mark',
    path: `profiles/${uid}/jobMarks/job`,
    document: JOB_MARK_DOCUMENT,
    cases: [
      ['kind hidden', 'allowed', { kind: 'hidden' }],
      ['an unknown kind', 'denied', { kind: 'promoted' }],
      ['an oversized title', 'denied', { jobTitle: 'x'.repeat(1001) }],
    ],
  },
  {
    name: 'a note',
    path: `profiles/${uid}/notes/${uid}_job`,
    document: NOTE_DOCUMENT,
    cases: [
      ['the maximum length', 'allowed', { text: 'x'.repeat(NOTE_MAX_LENGTH) }],
      ['a greater length', 'denied', { text: 'x'.repeat(NOTE_MAX_LENGTH + 1) }],
    ],
  },
  {
    name: 'the notification settings',
    path: `profiles/${uid}/settings/notifications`,
    document: {},
    cases: [
      ['every toggle', 'allowed', notificationSettingsSchema.parse({})],
      ['a string toggle', 'denied', { slotUpdates: 'off' }],
    ],
  },
  {
    name: 'an access grant',
    path: `profiles/${uid}/accessGrants/company`,
    document: { applicationId: `${uid}_job` },
    cases: [
      ['an own application', 'allowed', {}],
      ["another candidate's application", 'denied', { applicationId: 'other_job' }],
    ],
  },
  {
    name: 'a deletion probe',
    path: `profiles/${uid}/deletionProbes/probe`,
    document: {},
    cases: [['no fields', 'allowed', {}]],
  },
  { name: 'an unknown settings document', path: `profiles/${uid}/settings/plan`, document: {}, cases: [] },
  { name: 'an unknown subcollection', path: `profiles/${uid}/roles/company`, document: {}, cases: [] },
])('writing $name', ({ path, document, cases }) => {
  it.each([...cases, ...COMMON_CASES])('with %s is %s', async (_, expected, fields) => {
    expect(await getDecision(setDoc(doc(connectAs(uid), path), { ...document, ...fields }))).toBe(expected);
  });
});
