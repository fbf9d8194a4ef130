import { createRefusal } from '../shared/refusal';

export const TURN_SECRET_NAME = 'TURN_SECRET';
const ICE_URL_PATTERN = /^(stun|turn)s?:\S+$/;

export interface TurnSettings {
  urls: string[];
  secret: string;
  isRelayOnly: boolean;
}

type Environment = Record<string, string | undefined>;

function createSettingError(name: string, problem: string): Error {
  return createRefusal('failed-precondition', 'not-configured', `setting ${name} ${problem}`);
}

function getRequiredSetting(environment: Environment, name: string): string {
  const value = environment[name]?.trim();
  if (!value) throw createSettingError(name, 'is missing');
  return value;
}

export function parseTurnSettings(environment: Environment): TurnSettings {
  const urls = getRequiredSetting(environment, 'TURN_URLS')
    .split(/[\s,]+/)
    .filter(Boolean);
  const invalidUrl = urls.find((url) => !ICE_URL_PATTERN.test(url));
  if (invalidUrl)
    throw createSettingError('TURN_URLS', `contains "${invalidUrl}", expected a turn:, turns: or stun: URL`);

  const relayOnly = environment.TURN_RELAY_ONLY?.trim() || 'false';
  if (relayOnly !== 'true' && relayOnly !== 'false') {
    throw createSettingError('TURN_RELAY_ONLY', `is "${relayOnly}", expected true or false`);
  }
  return { urls, secret: getRequiredSetting(environment, TURN_SECRET_NAME), isRelayOnly: relayOnly === 'true' };
}
