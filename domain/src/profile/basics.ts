import { z } from 'zod';
import { PROFILE_LIMITS } from '../records';

const { fullNameMinLength, fullNameMaxLength, headlineMaxLength, emailMaxLength, cityMaxLength } = PROFILE_LIMITS;
const FULL_NAME_MESSAGE = `Enter your name, ${fullNameMinLength}–${fullNameMaxLength} characters`;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** The stored basics of a profile whose Basics section is complete. */
export const basicsSchema = z.object({
  fullName: z.string().trim().min(fullNameMinLength, FULL_NAME_MESSAGE).max(fullNameMaxLength, FULL_NAME_MESSAGE),
  headline: createTextSchema(headlineMaxLength),
  email: createTextSchema(emailMaxLength).regex(
    /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/,
    'Enter an e-mail address, such as name@example.com',
  ),
  phone: z.e164(),
  city: createTextSchema(cityMaxLength).min(1, 'Enter your city'),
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
