/** Returns the comparison key of a skill or criterion name: trimmed and case-insensitive. */
export function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}
