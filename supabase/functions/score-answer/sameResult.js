const FRACTION_DIGITS_COMPARED = 12;

function inOneForm(_key, value) {
  if (typeof value === 'number' && !Number.isInteger(value))
    return Number(value.toPrecision(FRACTION_DIGITS_COMPARED));
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

const canonical = (json) => JSON.stringify(JSON.parse(json, inOneForm));

/** Whether two JSON texts hold one value, whatever the order of keys or the rounding of 0.1 + 0.2. */
export function sameResult(returned, expected) {
  try {
    return canonical(returned) === canonical(expected);
  } catch {
    return false;
  }
}
