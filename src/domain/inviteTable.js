import Papa from 'papaparse';

const EMAIL_HEADING = /^(?:\w+[ _])?e-?mail(?:[ _]?address)?$/i;
const NAME_HEADINGS = [
  /^(?:(?:first|given|fore)[ _]?)name$/i,
  /^(?:(?:full|candidate)[ _]?)?name$|^candidate$/i,
  /^(?:(?:last|family|sur)[ _]?)name$/i,
];
const DELIMITERS = ['\t', ';', ',', '|'];

const cellsOf = (line, delimiter) =>
  (Papa.parse(line, { delimiter }).data[0] ?? []).map((cell) => cell.trim());

function columnsIn(line) {
  for (const delimiter of DELIMITERS) {
    const headings = cellsOf(line, delimiter);
    const placeOf = (pattern) => headings.findIndex((heading) => pattern.test(heading));
    const email = placeOf(EMAIL_HEADING);
    const [first, whole, last] = NAME_HEADINGS.map(placeOf);
    if (email >= 0)
      return { delimiter, email, names: first >= 0 && last >= 0 ? [first, last] : [first, whole, last] };
  }
  return null;
}

/** Rewrites the rows under a spreadsheet's headings as `"Name" <address>`, whatever the order of the columns. */
export function withTablesAsPeople(lines) {
  let columns = null;
  return lines.flatMap((line) => {
    const headed = /mail/i.test(line) && !line.includes('@') && columnsIn(line);
    if (headed) {
      columns = headed;
      return [];
    }
    const cells = columns ? cellsOf(line, columns.delimiter) : [];
    const address = cells[columns?.email] ?? '';
    if (!/^[^\s@<]+@[^\s@]+$/.test(address)) return [line];
    const name = columns.names.map((place) => cells[place]).join(' ');
    return [`"${name.replace(/["“”]/g, '').trim()}" <${address}>`];
  });
}
