/** "1 answer", "1,200 answers" */
export const countOf = (count, one, many = `${one}s`) =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const firstNameOf = (name) => name.trim().split(/\s+/)[0];

/** "AO" for Amara Okafor, "OF" for Oak & Field. */
export function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
