export { buildCatalogue, buildCatalogueJob, getJobsById, type Catalogue, type CatalogueJob } from './catalogue';
export { suggestCities } from './citySuggestions';
export { countActiveFilters, EMPTY_JOB_FILTERS, filterJobs, type FilterContext } from './filters';
export { jobFiltersSchema, type JobFilters } from './filterSchema';
export {
  buildJobRow,
  buildJobSummary,
  decodeCompanySummary,
  decodeJobSummary,
  encodeCompanySummary,
  encodeJobSummary,
  getShardId,
  JOB_INDEX_COLLECTION,
  JOB_INDEX_SHARD_IDS,
  jobIndexShardSchema,
  type JobRow,
  type JobSummary,
} from './jobIndex';
export { findBestSkillGain, partitionSkills, type SkillGain, type SkillPartition } from './jobSkills';
export {
  calculateMatchScore,
  calculateMaxScoreWithSkill,
  calculateScoreWithSkill,
  createJobScorer,
  GOOD_MATCH_SCORE,
  MAX_POINTS,
  MIN_MATCH_SCORE,
  type JobRequirements,
  type KeyedRequirements,
  type MatchCandidate,
  type MatchCounts,
  type MatchScore,
} from './matchScore';
export { isMatch, rankJobs, type ScoredJob } from './ranking';
export { getSearchTexts, searchJobs } from './search';
export { findSkillInsights, groupLiftedJobs, type LiftedJob, type SkillInsight } from './skillInsights';
export { findCommonSpelling, suggestSkills, type SkillSuggestion } from './skillSuggestions';
