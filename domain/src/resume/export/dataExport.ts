import type { Application, Interview, JobMark, Note, ProfileFields, Salary, ScoredFeedback, Slot } from '../../records';
import { buildJsonResume } from './jsonResume';

export interface AccountRecords {
  salary: Salary | null;
  applications: Application[];
  /** A note's id is the id of its application. */
  notes: Note[];
  slots: Slot[];
  interviews: Interview[];
  feedback: ScoredFeedback[];
  jobMarks: JobMark[];
}

/** Every timestamp field of the records ends in `At`. */
function formatTimestampField(fieldName: string, value: unknown): unknown {
  return fieldName.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

/** Returns one JSON Resume document that has the account's other `records` under `meta.rolelight`. */
export function buildDataExport(profile: ProfileFields, records: AccountRecords, now: number): string {
  const resume = buildJsonResume(profile, now);
  const meta = { ...resume.meta, rolelight: { ...resume.meta.rolelight, ...records } };
  return JSON.stringify({ ...resume, meta }, formatTimestampField, 2);
}
