import isEqual from 'fast-deep-equal';

/** Returns the fields of `values` that differ from `savedValues`. */
export function pickChangedFields<Fields extends object>(
  values: Fields,
  savedValues: NoInfer<Fields>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in values) {
    if (!isEqual(values[name], savedValues[name])) changedFields[name] = values[name];
  }
  return changedFields;
}
