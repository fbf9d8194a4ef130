/** Resolves to undefined when `operation` rejects with `code`. Any other rejection is rethrown. */
export async function ignoreErrorCode<Result>(
  operation: Promise<Result>,
  code: string | number,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (typeof error === 'object' && error !== null && 'code' in error && error.code === code) return undefined;
    throw error;
  }
}
