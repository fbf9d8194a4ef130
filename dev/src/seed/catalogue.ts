import { HOUR_MS, type Job } from '@rolelight/domain';
import type { Catalogue } from '../employer/actions';
import { SEED_COMPANIES } from './companies';
import { BACKEND_POSTINGS } from './postings/backend';
import { COMMERCIAL_POSTINGS } from './postings/commercial';
import { DATA_POSTINGS } from './postings/data';
import { MOBILE_POSTINGS } from './postings/mobile';
import { OPERATIONS_POSTINGS } from './postings/operations';
import { PRODUCT_POSTINGS } from './postings/product';
import type { Posting } from './postings/types';
import { WEB_POSTINGS } from './postings/web';

const POSTINGS_BY_PROFESSION = [
  MOBILE_POSTINGS,
  WEB_POSTINGS,
  BACKEND_POSTINGS,
  DATA_POSTINGS,
  PRODUCT_POSTINGS,
  COMMERCIAL_POSTINGS,
  OPERATIONS_POSTINGS,
];

const MONTHS_PER_YEAR = 12;

function formatSection(heading: string, items: string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}

function buildDescription(posting: Posting): string {
  const { about, benefits } = SEED_COMPANIES[posting.companyId];
  const requirements = [
    `${posting.experienceYears.join(' to ')} years in a similar role`,
    `Confidence in ${posting.primarySkills.join(', ')}`,
    ...(posting.secondarySkills.length > 0 ? [`Nice to have: ${posting.secondarySkills.join(', ')}`] : []),
  ];
  return [
    `${about} ${posting.summary}`,
    formatSection('What you will do', posting.tasks),
    formatSection('What you bring', requirements),
    `What we offer\n${benefits}`,
  ].join('\n\n');
}

function buildSeedJob(posting: Posting, postedAt: number): Job {
  const { companyId, title, workMode, primarySkills, secondarySkills, experienceYears, salaryRange } = posting;
  const { city, currency } = SEED_COMPANIES[companyId];
  return {
    id: `${companyId} ${title}`.toLowerCase().replace(/\W+/g, '-'),
    companyId,
    title,
    description: buildDescription(posting),
    city,
    workMode,
    minExpMonths: experienceYears[0] * MONTHS_PER_YEAR,
    maxExpMonths: experienceYears[1] * MONTHS_PER_YEAR,
    salaryMin: salaryRange?.[0] ?? null,
    salaryMax: salaryRange?.[1] ?? null,
    currency,
    primarySkills,
    secondarySkills,
    status: 'open',
    postedAt,
  };
}

/** Spreads each profession's postings from two hours to about a month old. */
function getPostingAgeMs(postingIndex: number): number {
  return (2 + 12 * postingIndex ** 2) * HOUR_MS;
}

export function buildSeedCatalogue(now: number): Catalogue {
  return {
    companies: Object.entries(SEED_COMPANIES).map(([id, { name }]) => ({ id, name, logoUrl: null })),
    jobs: POSTINGS_BY_PROFESSION.flatMap((postings) =>
      postings.map((posting, index) => buildSeedJob(posting, now - getPostingAgeMs(index))),
    ),
  };
}
