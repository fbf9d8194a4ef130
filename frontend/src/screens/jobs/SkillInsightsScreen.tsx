export function SkillInsightsScreen(): null {
  return null;
}
