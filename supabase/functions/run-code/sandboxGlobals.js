// QuickJS implements ECMAScript only, and structuredClone is a web API.
const STRUCTURED_CLONE = `globalThis.structuredClone = (root) => {
  const copies = new Map();

  function createCopy(value) {
    if (value instanceof Date) return new Date(value);
    if (value instanceof RegExp) return new RegExp(value);
    if (value instanceof Error) return new Error(value.message);
    if (value instanceof ArrayBuffer || ArrayBuffer.isView(value)) return value.slice();
    if (value instanceof Map) return new Map();
    if (value instanceof Set) return new Set();
    return Array.isArray(value) ? new Array(value.length) : {};
  }

  function cloneValue(value) {
    if (typeof value === 'function' || typeof value === 'symbol')
      throw new TypeError('structuredClone cannot clone a ' + typeof value);
    if (typeof value !== 'object' || value === null) return value;
    if (copies.has(value)) return copies.get(value);
    const copy = createCopy(value);
    copies.set(value, copy);
    if (value instanceof Map) for (const [key, item] of value) copy.set(cloneValue(key), cloneValue(item));
    if (value instanceof Set) for (const item of value) copy.add(cloneValue(item));
    for (const key of Object.keys(value)) copy[key] = cloneValue(value[key]);
    return copy;
  }

  return cloneValue(root);
};`;

/** Source that runs before an answer, and defines the globals that Node or a browser would give it. */
export const SANDBOX_GLOBALS = `globalThis.console = new Proxy({}, { get: () => () => {} });
globalThis.exports = {};
globalThis.module = { exports };
${STRUCTURED_CLONE}`;
