import type { Job } from '@rolelight/domain';

type JobSalary = Pick<Job, 'salaryMin' | 'salaryMax' | 'currency'>;

// Other currencies show their code, because symbols such as $ and kr are shared.
const CURRENCY_SYMBOLS: Record<string, string> = { EUR: '€', GBP: '£', INR: '₹', USD: '$' };

// iOS has no compact notation in Intl.NumberFormat.
const INTERNATIONAL_UNITS = [
  { divisor: 1_000_000_000, suffix: 'B' },
  { divisor: 1_000_000, suffix: 'M' },
  { divisor: 1000, suffix: 'k' },
];
const INDIAN_UNITS = [
  { divisor: 10_000_000, suffix: 'Cr' },
  { divisor: 100_000, suffix: 'L' },
  { divisor: 1000, suffix: 'k' },
];

interface FormattedAmount {
  digits: string;
  suffix: string;
}

function getCurrencyPrefix(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency} `;
}

function formatExactAmount(amount: number, currency: string): FormattedAmount {
  const fractionDigitCount = Number.isInteger(amount) ? 0 : 2;
  const digits = amount.toLocaleString(currency === 'INR' ? 'en-IN' : 'en-US', {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
  return { digits, suffix: '' };
}

function formatCompactAmount(amount: number, currency: string): FormattedAmount {
  const roundedAmount = Number(amount.toPrecision(3));
  const units = currency === 'INR' ? INDIAN_UNITS : INTERNATIONAL_UNITS;
  const unit = units.find(({ divisor }) => roundedAmount >= divisor) ?? { divisor: 1, suffix: '' };
  return { digits: String(roundedAmount / unit.divisor), suffix: unit.suffix };
}

function formatRange(
  job: JobSalary,
  formatAmount: (amount: number, currency: string) => FormattedAmount,
): string | null {
  const prefix = getCurrencyPrefix(job.currency);
  const min = job.salaryMin === null ? null : formatAmount(job.salaryMin, job.currency);
  const max = job.salaryMax === null ? null : formatAmount(job.salaryMax, job.currency);
  if (!max) return min && `From ${prefix}${min.digits}${min.suffix}`;

  const maxText = `${max.digits}${max.suffix}`;
  if (!min) return `Up to ${prefix}${maxText}`;
  if (min.suffix !== max.suffix) return `${prefix}${min.digits}${min.suffix}–${maxText}`;
  return min.digits === max.digits ? `${prefix}${maxText}` : `${prefix}${min.digits}–${maxText}`;
}

/** `€85,000`, `₹12,00,000` or `PLN 45,000.50` */
export function formatSalaryAmount(amount: number, currency: string): string {
  return getCurrencyPrefix(currency) + formatExactAmount(amount, currency).digits;
}

/** `€70,000–85,000`. Returns null when `job` states no salary. */
export function formatSalaryRange(job: JobSalary): string | null {
  return formatRange(job, formatExactAmount);
}

/** `€70–85k` or `₹15–30L`. Returns null when `job` states no salary. */
export function formatCompactSalaryRange(job: JobSalary): string | null {
  return formatRange(job, formatCompactAmount);
}
