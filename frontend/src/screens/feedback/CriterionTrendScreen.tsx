export function CriterionTrendScreen(): null {
  return null;
}
