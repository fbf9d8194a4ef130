import { z } from 'zod';
import { workModeSchema } from './job';
import { timestampSchema } from './timestamp';

export const PROFILE_LIMITS = {
  fullNameMinLength: 2,
  fullNameMaxLength: 80,
  headlineMaxLength: 120,
  emailMaxLength: 254,
  cityMaxLength: 80,
  skillNameMaxLength: 80,
  skillMaxYears: 50,
  primarySkillMaxCount: 15,
  secondarySkillMaxCount: 20,
  experienceMaxCount: 50,
  educationMaxCount: 20,
  /** Applies to company, role, institution and qualification. */
  entryNameMaxLength: 150,
  descriptionMaxLength: 2000,
  totalExperienceMaxMonths: 960,
  noticePeriodMaxDays: 365,
  salaryMaxAmount: 1_000_000_000_000,
} as const;

export const SETUP_STEPS = ['basics', 'skills', 'experience', 'education', 'preferences', 'introVideo'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const entryNameSchema = z.string().min(1).max(PROFILE_LIMITS.entryNameMaxLength);

export const skillSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(PROFILE_LIMITS.skillNameMaxLength),
  kind: z.enum(['primary', 'secondary']),
  years: z.number().min(0).max(PROFILE_LIMITS.skillMaxYears),
  level: z.enum(['beginner', 'intermediate', 'expert']),
});
export type Skill = z.infer<typeof skillSchema>;

export const experienceSchema = z.object({
  id: z.string(),
  company: entryNameSchema,
  role: entryNameSchema,
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable().default(null),
  current: z.boolean(),
  description: z.string().max(PROFILE_LIMITS.descriptionMaxLength),
});
export type Experience = z.infer<typeof experienceSchema>;

export const educationSchema = z.object({
  id: z.string(),
  institution: entryNameSchema,
  qualification: entryNameSchema,
  startYear: z.int(),
  endYear: z.int().nullable().default(null),
});
export type Education = z.infer<typeof educationSchema>;

/** `profiles/{uid}`. The basics are empty strings until the first wizard step is saved. */
export const profileSchema = z.object({
  id: z.string(),
  userId: z.string(),
  fullName: z.string(),
  headline: z.string(),
  phone: z.string(),
  email: z.string(),
  city: z.string(),
  totalExperienceMonths: z.int(),
  /** Replaces the total derived from `experience` when not null. */
  experienceMonthsOverride: z.int().nullable().default(null),
  hasNoExperience: z.boolean().default(false),
  noticePeriodDays: z.int(),
  preferredWorkModes: z.array(workModeSchema),
  /** Always refers to a video with status `ready`. */
  introVideoId: z.string().nullable().default(null),
  completeness: z.int(),
  /** The wizard step to resume at; null once the wizard is finished. */
  setupStep: z.enum(SETUP_STEPS).nullable().default(null),
  skills: z.record(z.string(), skillSchema),
  experience: z.record(z.string(), experienceSchema),
  education: z.record(z.string(), educationSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
export type ProfileFields = Omit<Profile, 'id' | 'userId' | 'createdAt' | 'updatedAt'>;

export const BLANK_PROFILE_FIELDS: ProfileFields = {
  fullName: '',
  headline: '',
  phone: '',
  email: '',
  city: '',
  totalExperienceMonths: 0,
  experienceMonthsOverride: null,
  hasNoExperience: false,
  noticePeriodDays: 0,
  preferredWorkModes: [],
  introVideoId: null,
  completeness: 0,
  setupStep: 'basics',
  skills: {},
  experience: {},
  education: {},
};

/** `salaries/{uid}`. Amounts are per year. */
export const salarySchema = z.object({
  id: z.string(),
  currentSalary: z.number().nullable().default(null),
  expectedSalary: z.number().nullable().default(null),
  salaryCurrency: z.string(),
});
export type Salary = z.infer<typeof salarySchema>;
