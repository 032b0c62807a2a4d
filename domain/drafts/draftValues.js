/**
 * Returns `values` without `fieldNames` if all of those still equal their `initialValues`. They are
 * kept or omitted together, because a chosen time is only meaningful with its date.
 */
export function omitUnchangedFields(values, initialValues, fieldNames) {
  const isChanged = fieldNames.some((name) => values[name] !== initialValues[name]);
  if (isChanged) return values;
  return Object.fromEntries(Object.entries(values).filter(([name]) => !fieldNames.includes(name)));
}
