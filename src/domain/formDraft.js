// The app sets these, so they are not edits by the user.
const MANAGED_FIELDS = ['id', 'status'];

export const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/**
 * Returns the id and the `values` that differ from `baseline`, or null if none does.
 * Restoring such a draft cannot revert a field that was saved elsewhere in the meantime.
 */
export function createFormDraft(values, baseline) {
  const changes = Object.entries(values).filter(
    ([name, value]) => !MANAGED_FIELDS.includes(name) && !isSame(value, baseline[name]),
  );
  return changes.length ? { id: values.id, ...Object.fromEntries(changes) } : null;
}

/** Keeps every field, because a new record's defaults, such as its currency, may differ when it is restored. */
export const createNewRecordDraft = (values, baseline) => createFormDraft(values, baseline) && values;

export const applyFormDraft = (draft, baseline) => ({ ...baseline, ...draft });
