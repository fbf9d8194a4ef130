interface ResultCache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

/** Pass a WeakMap as `cache` to release each result together with its key. */
export function memoizeFunction<Key, Result>(
  computeResult: (key: Key) => Result,
  cache: ResultCache<Key, Result> = new Map(),
): (key: Key) => Result {
  return (key) => {
    let result = cache.get(key);
    if (result === undefined) {
      result = computeResult(key);
      cache.set(key, result);
    }
    return result;
  };
}
