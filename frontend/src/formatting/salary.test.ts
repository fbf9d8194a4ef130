import { formatCompactSalaryRange, formatSalaryAmount, formatSalaryRange } from './salary';

describe('formatSalaryAmount', () => {
  it.each([
    [85_000, 'EUR', '€85,000'],
    [1_200_000, 'INR', '₹12,00,000'],
    [45_000.5, 'PLN', 'PLN 45,000.50'],
    [0, 'USD', '$0'],
  ])('formats %d %s as %s', (amount, currency, expected) => {
    expect(formatSalaryAmount(amount, currency)).toBe(expected);
  });
});

describe('formatSalaryRange', () => {
  it.each([
    [70_000, 85_000, '€70,000–85,000'],
    [70_000, 70_000, '€70,000'],
    [70_000, null, 'From €70,000'],
    [null, 85_000, 'Up to €85,000'],
    [null, null, null],
  ])('formats %p to %p as %p', (salaryMin, salaryMax, expected) => {
    expect(formatSalaryRange({ salaryMin, salaryMax, currency: 'EUR' })).toBe(expected);
  });
});

describe('formatCompactSalaryRange', () => {
  it.each([
    [78_000, 92_500, 'EUR', '€78–92.5k'],
    [322_560, 403_200, 'PLN', 'PLN 323–403k'],
    [1_500_000, 3_000_000, 'INR', '₹15–30L'],
    [8_000_000, 12_000_000, 'INR', '₹80L–1.2Cr'],
    [900_000, 999_999, 'PKR', 'PKR 900k–1M'],
    [0, 50_000, 'USD', '$0–50k'],
  ])('formats %d to %d %s as %s', (salaryMin, salaryMax, currency, expected) => {
    expect(formatCompactSalaryRange({ salaryMin, salaryMax, currency })).toBe(expected);
  });
});
