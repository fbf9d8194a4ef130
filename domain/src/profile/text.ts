import { z } from 'zod';

/** Replaces the line breaks, control characters and no-break spaces that pasted or imported text brings along. */
export function normalizeLine(text: string): string {
  return text.replace(/[\p{Cc}\u00a0]+ ?/gu, ' ').trim();
}

export function getMaxLengthMessage(maxLength: number): string {
  return `Use at most ${maxLength} characters`;
}

export function createLineSchema(maxLength: number, message: string = getMaxLengthMessage(maxLength)): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength, message);
}
