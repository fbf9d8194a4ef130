export {
  applicationSchema,
  applicationStatusSchema,
  buildApplicationId,
  isApplicationActive,
  type Application,
  type ApplicationStatus,
} from './application';
export {
  criterionScoreSchema,
  feedbackSchema,
  MAX_RATING,
  scoredFeedbackSchema,
  type CriterionScore,
  type Feedback,
  type ScoredFeedback,
} from './feedback';
export { interviewSchema, isInterviewPending, slotSchema, type Interview, type Slot } from './interview';
export { introVideoSchema, type IntroVideo } from './introVideo';
export { companySchema, jobSchema, workModeSchema, type Company, type Job, type WorkMode } from './job';
export {
  accountDeletionSchema,
  draftSchema,
  jobMarkSchema,
  NOTE_MAX_LENGTH,
  noteSchema,
  notificationSettingsSchema,
  type Draft,
  type JobMark,
  type Note,
  type NotificationSettings,
} from './privateRecords';
export {
  BLANK_PROFILE_FIELDS,
  educationSchema,
  experienceSchema,
  PROFILE_LIMITS,
  profileSchema,
  salarySchema,
  SETUP_STEPS,
  skillSchema,
  type Education,
  type Experience,
  type Profile,
  type ProfileFields,
  type Salary,
  type SetupStep,
  type Skill,
} from './profile';
export { timestampSchema } from './timestamp';
