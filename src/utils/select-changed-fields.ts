/** Returns the fields that the user edited, so that saving a form cannot undo another change. */
export function selectChangedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (dirtyFields[name]) changes[name] = values[name];
  }
  return changes;
}
