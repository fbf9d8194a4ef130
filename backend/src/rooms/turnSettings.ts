import { createSettingError, getRequiredSetting, type Environment } from '../common/settings';

export const TURN_SECRET_NAME = 'TURN_SECRET';
const ICE_URL_PATTERN = /^(stun|turn)s?:\S+$/;

export interface TurnSettings {
  urls: string[];
  secret: string;
  isRelayOnly: boolean;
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
