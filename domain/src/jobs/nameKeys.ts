import { normalizeName } from '../common';

/** Returns the comparison keys of `names`, without blanks and duplicates. `getKey` may be a memoized `normalizeName`. */
export function getNameKeys(names: readonly string[], getKey = normalizeName): string[] {
  const keys: string[] = [];
  for (const name of names) {
    const key = getKey(name);
    if (key !== '' && !keys.includes(key)) keys.push(key);
  }
  return keys;
}
