export function SkillJobsScreen(): null {
  return null;
}
