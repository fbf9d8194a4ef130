export const NO_BREAK_SPACE = '\u00a0';

/** Returns "2,000" or "2.5". The first use of Intl loads locale data, which would delay Home. */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(2))).replace(/\B(?=(\d{3})+\b)/g, ',');
}

/** Returns "1 job" or "2,000 jobs". Pass `plural` when it is not `singular` followed by "s". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the first letter or digit of the first and last words of `name`, or "" when it has none. */
export function getInitials(name: string, maxLength: 1 | 2 = 2): string {
  const [firstInitial = '', ...otherInitials] = name
    .normalize('NFC')
    .toUpperCase()
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return maxLength === 1 ? firstInitial : firstInitial + (otherInitials.at(-1) ?? '');
}
