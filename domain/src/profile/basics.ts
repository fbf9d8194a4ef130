import { z } from 'zod';
import { PROFILE_LIMITS } from '../records';
import { createLineSchema } from './text';

const { fullNameMinLength, fullNameMaxLength, headlineMaxLength, emailMaxLength, cityMaxLength } = PROFILE_LIMITS;
const FULL_NAME_MESSAGE = `Enter your name, ${fullNameMinLength}–${fullNameMaxLength} characters`;

/** The stored basics of a profile whose Basics section is complete. */
export const basicsSchema = z.object({
  fullName: createLineSchema(fullNameMaxLength, FULL_NAME_MESSAGE).min(fullNameMinLength, FULL_NAME_MESSAGE),
  headline: createLineSchema(headlineMaxLength),
  email: createLineSchema(emailMaxLength).regex(
    /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/,
    'Enter an e-mail address, such as name@example.com',
  ),
  phone: z.e164(),
  city: createLineSchema(cityMaxLength).min(1, 'Enter your city'),
});
export type Basics = z.infer<typeof basicsSchema>;

export const BASICS_FIELD_NAMES = basicsSchema.keyof().options;

export const BASICS_LABELS: Record<keyof Basics, string> = {
  fullName: 'Full name',
  headline: 'Headline',
  email: 'E-mail',
  phone: 'Phone',
  city: 'City',
};
