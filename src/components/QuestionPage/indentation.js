/** The spaces and tabs that start the line on which `position` lies. */
export function indentationAt(text, position) {
  const before = text.slice(0, position);
  return /^[ \t]*/.exec(before.slice(before.lastIndexOf('\n') + 1))[0];
}
