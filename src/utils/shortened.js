/** Text cut to `maxChars` with an ellipsis, for a place where the whole of it is one press away. */
export function shortened(text, maxChars) {
  const letters = [...text];
  if (letters.length <= maxChars) return text;
  const start = letters.slice(0, maxChars - 1).join('');
  return `${start.trim()}…`;
}
