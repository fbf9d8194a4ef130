export const LAST_UID_KEY = 'session/lastUid';

export function getAccountKeyPrefix(uid: string): string {
  return `account/${uid}/`;
}
