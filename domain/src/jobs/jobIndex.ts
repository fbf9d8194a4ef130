import { z } from 'zod';
import { timestampSchema, workModeSchema, type Company, type Job } from '../records';

export const JOB_INDEX_COLLECTION = 'jobIndex';

const SHARD_COUNT = 64;

export const JOB_INDEX_SHARD_IDS: readonly string[] = Array.from({ length: SHARD_COUNT }, (_, index) => String(index));

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the id of the shard that holds a job or company. Changing the hash requires an index rebuild. */
export function getShardId(recordId: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < recordId.length; index += 1) {
    hash = Math.imul(hash ^ recordId.charCodeAt(index), FNV_PRIME);
  }
  // The low bits of FNV-1a depend only on the low bits of each character.
  return String(((hash ^ (hash >>> 16)) >>> 0) % SHARD_COUNT);
}

/** `jobIndex/{shardId}`. Both maps hold encoded summaries by record id. */
export const jobIndexShardSchema = z.object({
  jobs: z.record(z.string(), z.string()),
  companies: z.record(z.string(), z.string()),
  /** Incremented by every write, so that the sum over all shards identifies a version of the whole index. */
  revision: z.int(),
  updatedAt: timestampSchema,
});

export type JobSummary = Omit<Job, 'description' | 'status'>;

// Positional, in the order of `buildJobRow`, because field names would enlarge the index by more than half.
const jobRowSchema = z.tuple([
  z.string(),
  z.string(),
  z.string(),
  workModeSchema,
  z.number(),
  z.number(),
  z.number().nullable(),
  z.number().nullable(),
  z.string(),
  z.array(z.string()),
  z.array(z.string()),
  z.number(),
]);
export type JobRow = z.infer<typeof jobRowSchema>;

export function buildJobRow(job: JobSummary): JobRow {
  return [
    job.companyId,
    job.title,
    job.city,
    job.workMode,
    job.minExpMonths,
    job.maxExpMonths,
    job.salaryMin,
    job.salaryMax,
    job.currency,
    job.primarySkills,
    job.secondarySkills,
    job.postedAt,
  ];
}

export function buildJobSummary(id: string, row: JobRow): JobSummary {
  return {
    id,
    companyId: row[0],
    title: row[1],
    city: row[2],
    workMode: row[3],
    minExpMonths: row[4],
    maxExpMonths: row[5],
    salaryMin: row[6],
    salaryMax: row[7],
    currency: row[8],
    primarySkills: row[9],
    secondarySkills: row[10],
    postedAt: row[11],
  };
}

export function encodeJobSummary(job: JobSummary): string {
  return JSON.stringify(buildJobRow(job));
}

/** Throws when `encodedSummary` is malformed. */
export function decodeJobSummary(id: string, encodedSummary: string): JobSummary {
  return buildJobSummary(id, jobRowSchema.parse(JSON.parse(encodedSummary)));
}

const companyRowSchema = z.tuple([z.string(), z.string().nullable()]);

export function encodeCompanySummary(company: Company): string {
  return JSON.stringify([company.name, company.logoUrl]);
}

/** Throws when `encodedSummary` is malformed. */
export function decodeCompanySummary(id: string, encodedSummary: string): Company {
  const [name, logoUrl] = companyRowSchema.parse(JSON.parse(encodedSummary));
  return { id, name, logoUrl };
}
