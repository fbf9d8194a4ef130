import { basicsSchema } from '@rolelight/domain';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

export const PASSWORD_MIN_LENGTH = 8;

export const passwordResetSchema = basicsSchema.pick({ email: true });

export const signInSchema = passwordResetSchema.extend({ password: z.string().min(1, 'Enter your password') });

export const createAccountSchema = passwordResetSchema.extend({
  password: z.string().min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters`),
});

export const EMAIL_INPUT_PROPS = {
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  // iOS offers a saved password only beside a field of this content type.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
