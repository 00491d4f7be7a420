import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { minutesTaken } from './attemptWords';
import { inviteBadge } from './guestInvites';
import { guestLinkFor } from './guestLink';
import { identityBadge } from './identityCheck';

const HEADING_CHARS = 60;
// Without it, Excel reads the file in the computer's own code page.
const BYTE_ORDER_MARK = '\uFEFF';
// The library's own pattern misses text of several lines, leading spaces and full-width signs.
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
// Where lists are split at semicolons, Excel starts a cell after one even inside quotes.
const FORMULA_AFTER_BREAK = /([;\t\r\n][\s"]*)([=+\-@])/g;

const asText = (cell) => (typeof cell === 'string' ? cell.replace(FORMULA_AFTER_BREAK, "$1'$2") : cell);

const csvFile = (name, rows) => ({
  name: `${name}.csv`,
  mimeType: 'text/csv',
  text:
    BYTE_ORDER_MARK +
    Papa.unparse(
      rows.map((row) => row.map(asText)),
      { escapeFormulae: FORMULA },
    ),
});

const localTime = (moment) => moment && lightFormat(moment, 'yyyy-MM-dd HH:mm');

function statusOf({ submitted_at, timed_out }) {
  if (!submitted_at) return 'In progress';
  return timed_out ? 'Submitted at time limit' : 'Submitted';
}

function resultColumns(questions) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return [
    ['Name', (row) => row.name],
    ['E-mail', (row) => row.email],
    ['Status', statusOf],
    ['Score (%)', (row) => row.submitted_at && (row.percent ?? 'To score')],
    ['Points so far', (row) => row.score],
    ['Out of', (row) => row.max_score],
    ['Answers to score', (row) => row.to_score_count],
    ['Late answers to decide', (row) => row.late_count],
    ['Identity', (row) => identityBadge(row.identity_check)?.label],
    ['Attempts with this e-mail', (row) => row.attemptCount],
    [`Started (${timeZone})`, (row) => localTime(row.started_at)],
    [`Submitted (${timeZone})`, (row) => localTime(row.submitted_at)],
    ['Minutes', (row) => row.submitted_at && minutesTaken(row)],
    ['Reference', (row) => row.reference],
    ...questions.map(({ id, prompt }, index) => [
      `Q${index + 1}: ${[...prompt.replace(/\s+/g, ' ')].slice(0, HEADING_CHARS).join('')}`,
      ({ scores }) => (scores?.[id] === null ? 'To score' : scores?.[id]),
    ]),
  ];
}

export function resultsFile(title, { questions, rows }) {
  const columns = resultColumns(questions);
  const counts = new Map();
  for (const { email } of rows) counts.set(email, (counts.get(email) ?? 0) + 1);
  const attempts = rows
    .map((row) => ({ ...row, attemptCount: counts.get(row.email) }))
    .sort((one, other) => Date.parse(one.started_at) - Date.parse(other.started_at));
  return csvFile(`${title} results`, [
    columns.map(([heading]) => heading),
    ...attempts.map((attempt) => columns.map(([, cellOf]) => cellOf(attempt))),
  ]);
}

export const invitesFile = (title, invites, webOrigin) =>
  csvFile(`${title} invites`, [
    ['Name', 'E-mail', 'Status', 'Extra minutes', 'Link'],
    ...invites.map((invite) => [
      invite.name,
      invite.email,
      inviteBadge(invite).label,
      invite.extra_minutes,
      invite.revoked_at ? '' : guestLinkFor(webOrigin, invite.token),
    ]),
  ]);
