import { createRefusal } from './refusal';

export type Environment = Record<string, string | undefined>;

export function createSettingError(name: string, problem: string): Error {
  return createRefusal('failed-precondition', 'not-configured', `setting ${name} ${problem}`);
}

export function getRequiredSetting(environment: Environment, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw createSettingError(name, 'is missing');
  return value;
}
