import { escapeRegExp } from './namePattern';
import { redactName } from './redactName';
import { redactPhoneNumber } from './redactPhoneNumber';

const PLACEHOLDER = '[redacted]';

/** An unknown value is an empty string. */
export interface PersonalData {
  fullName: string;
  phone: string;
  emails: string[];
}

export function redactPersonalData(text: string, { fullName, phone, emails }: PersonalData): string {
  let redactedText = text;
  // Addresses go first because they often contain the name.
  for (const email of emails.filter((address) => address !== '')) {
    redactedText = redactedText.replace(new RegExp(`(?<![a-z0-9])${escapeRegExp(email)}`, 'giu'), PLACEHOLDER);
  }
  return redactName(redactPhoneNumber(redactedText, phone, PLACEHOLDER), fullName, PLACEHOLDER);
}
