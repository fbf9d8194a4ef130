export const LAST_UID_KEY = 'session/lastUid';

export function getAccountKeyPrefix(uid: string): string {
  return `account/${uid}/`;
}

/** Returns undefined when `deviceKey` belongs to no account. */
export function parseAccountUid(deviceKey: string): string | undefined {
  return /^account\/([^/]+)\//.exec(deviceKey)?.[1];
}
