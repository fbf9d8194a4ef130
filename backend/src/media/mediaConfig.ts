import { createSettingError, getRequiredSetting, type Environment } from '../common/settings';

const ACCESS_KEY_ID_NAME = 'MEDIA_ACCESS_KEY_ID';
const SECRET_ACCESS_KEY_NAME = 'MEDIA_SECRET_ACCESS_KEY';
const BUCKET_URL_PATTERN = /^https?:\/\/[^\s/?#][^\s?#]*$/;

export const MEDIA_SECRETS = [ACCESS_KEY_ID_NAME, SECRET_ACCESS_KEY_NAME];

export interface MediaConfig {
  /** Path-style or virtual-hosted-style, without a trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function parseMediaConfig(environment: Environment): MediaConfig {
  const bucketUrl = getRequiredSetting(environment, 'MEDIA_BUCKET_URL');
  if (!BUCKET_URL_PATTERN.test(bucketUrl)) {
    throw createSettingError('MEDIA_BUCKET_URL', `is "${bucketUrl}", expected an http(s) URL without a query`);
  }
  return {
    bucketUrl: bucketUrl.replace(/\/+$/, ''),
    region: getRequiredSetting(environment, 'MEDIA_REGION'),
    accessKeyId: getRequiredSetting(environment, ACCESS_KEY_ID_NAME),
    secretAccessKey: getRequiredSetting(environment, SECRET_ACCESS_KEY_NAME),
  };
}
