import { buildJob } from '../../tests/jobBuilders';
import { groupItems } from '../common';
import { decodeCompanySummary, decodeJobSummary, encodeCompanySummary, encodeJobSummary, getShardId } from './jobIndex';

describe('getShardId', () => {
  const recordIds = Array.from({ length: 6400 }, (_, index) => `job-${index}`);

  it('uses 64 shards', () => {
    expect(new Set(recordIds.map(getShardId)).size).toBe(64);
  });

  it('keeps the largest shard of sequential ids within 30% of the mean', () => {
    const shardSizes = [...groupItems(recordIds, getShardId).values()].map((ids) => ids.length);

    expect(Math.max(...shardSizes)).toBeLessThanOrEqual(130);
  });
});

describe('summary encoding', () => {
  it('round-trips a job', () => {
    const job = buildJob({ salaryMin: 1, salaryMax: 2, primarySkills: ['C#'], secondarySkills: ['"R"'], postedAt: 3 });

    expect(decodeJobSummary(job.id, encodeJobSummary(job))).toEqual(job);
  });

  it('round-trips a company', () => {
    const company = { id: 'company-1', name: 'Müller & Co', logoUrl: 'https://example.com/logo.png' };

    expect(decodeCompanySummary(company.id, encodeCompanySummary(company))).toEqual(company);
  });

  it('throws for a job with missing fields', () => {
    expect(() => decodeJobSummary('job-1', '["company-1"]')).toThrow();
  });
});
