import { z } from 'zod';
import { basicsSchema } from '../basics';
import type { Basics } from '../basics';
import { formatNationalPhoneNumber, getPhoneCountryCode, parsePhoneNumber } from '../phoneNumbers';

export type BasicsFormValues = Basics & { phoneCountryCode: string };

export function buildBasicsFormValues(basics: Basics, defaultCountryCode: string): BasicsFormValues {
  const { fullName, headline, email, phone, city } = basics;
  const phoneCountryCode = getPhoneCountryCode(phone) ?? defaultCountryCode;
  return { fullName, headline, email, phoneCountryCode, phone: formatNationalPhoneNumber(phone), city };
}

export function createBasicsFormSchema(): z.ZodType<Basics, BasicsFormValues> {
  return basicsSchema
    .extend({ phone: z.string().trim().min(1, 'Enter your phone number'), phoneCountryCode: z.string() })
    .refine(({ phone, phoneCountryCode }) => parsePhoneNumber(phone, phoneCountryCode) !== null, {
      path: ['phone'],
      message: "This isn't a valid number. Check the digits and the country code.",
    })
    .transform(({ phone, phoneCountryCode, ...basics }) => ({
      ...basics,
      phone: parsePhoneNumber(phone, phoneCountryCode) ?? phone,
    }));
}
