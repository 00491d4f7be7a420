import { fileRefusal } from '../../rules/documents.js';
import { plainText, startsWithBullet } from './plainText.js';
import { isMainHeading } from './headings.js';

const DEEPEST_NESTING = 200;
const BODY_POINTS = 11;
const STYLE_POINTS = [
  [/^(title|titel|titre|name)$/i, 26],
  [/(heading|berschrift|titre)1$/i, 16],
];
// A text box is stored a second time under Fallback, and moved text stays behind under moveFrom.
const LEFT_OUT = new Set(['Fallback', 'moveFrom', 'del', 'tabs', 'pPrChange', 'rPrChange']);
const SIGNS = new Map(
  Object.entries({ tab: '\t', ptab: '\t', br: '\n', cr: '\n', noBreakHyphen: '-', sym: ' • ' }),
);

const localName = (tag) => tag.slice(tag.indexOf(':') + 1);
const isOn = (value) => !/^(0|false|off)$/.test(value);

function linesOfParagraph({ text, style = '', isListed, firstRun = {} }) {
  const size = firstRun.size ?? STYLE_POINTS.find(([pattern]) => pattern.test(style))?.[1] ?? BODY_POINTS;
  return text
    .split('\n')
    .map((part, place) => ({
      text: plainText(part.replace(/ {4,}/g, '\t')),
      size,
      style: [style, size, firstRun.isBold, place > 0].join(' '),
      isBullet: startsWithBullet(part) || (place === 0 && (isListed ?? /bullet/i.test(style))),
    }))
    .filter((line) => line.text);
}

/** A row of one-line cells reads across. Taller cells read one after another, each under its heading if the row above has those. */
function linesOfTable(rows) {
  const isHeadings = (cells = []) => {
    const filled = cells.filter((cell) => cell.length);
    return filled.length > 1 && filled.every((cell) => cell.length === 1 && isMainHeading(cell[0].text));
  };
  return rows.flatMap((cells, place) => {
    if (isHeadings(cells) && rows[place + 1]) return [];
    if (isHeadings(rows[place - 1]))
      return cells.flatMap((cell, column) => [...(rows[place - 1][column] ?? []), ...cell]);
    const lines = cells.flat();
    if (!lines.length || cells.some((cell) => cell.length > 1)) return lines;
    return [{ ...lines[0], text: lines.map(({ text }) => text).join('\t') }];
  });
}

/** Collects the lines of one part of a Word file from an XML parser's events. */
export class WordText {
  lines = [];
  #path = [];
  #leftOutAt = Infinity;
  #paragraphs = [];
  #tables = [];
  #targets = [this.lines];
  #run = {};
  #spend;

  constructor(spend) {
    this.#spend = spend;
  }

  onopentag(tag, { 'w:val': value }) {
    const name = localName(tag);
    const depth = this.#path.push(name);
    if (depth > DEEPEST_NESTING) throw fileRefusal('file_damaged');
    if (depth > this.#leftOutAt) return;
    if (LEFT_OUT.has(name)) this.#leftOutAt = depth;
    else if (SIGNS.has(name)) this.#write(SIGNS.get(name));
    else if (name === 'p') this.#paragraphs.push({ text: '' });
    else if (name === 'pStyle') this.#paragraphs.at(-1).style = value;
    else if (name === 'numId') this.#paragraphs.at(-1).isListed = isOn(value);
    else if (name === 'r') this.#run = {};
    else if (name === 'sz') this.#run.size = Number(value) / 2 || undefined;
    else if (name === 'b') this.#run.isBold = isOn(value);
    else if (name === 'vanish') this.#run.isHidden = isOn(value);
    else if (name === 'tbl') this.#tables.push([]);
    else if (name === 'tr') this.#tables.at(-1).push([]);
    else if (name === 'tc') this.#targets.push([]);
  }

  ontext(text) {
    if (this.#path.at(-1) === 't' && this.#path.length < this.#leftOutAt) this.#write(text);
  }

  onclosetag() {
    const depth = this.#path.length;
    const name = this.#path.pop();
    if (depth > this.#leftOutAt) return;
    if (depth === this.#leftOutAt) this.#leftOutAt = Infinity;
    else if (name === 'p') this.#add(linesOfParagraph(this.#paragraphs.pop()));
    else if (name === 'tc') this.#tables.at(-1).at(-1).push(this.#targets.pop());
    else if (name === 'tbl') this.#add(linesOfTable(this.#tables.pop()));
  }

  #add(lines) {
    for (const line of lines) this.#targets.at(-1).push(line);
  }

  #write(text) {
    const paragraph = this.#paragraphs.at(-1);
    if (!paragraph || this.#run.isHidden) return;
    this.#spend(text);
    paragraph.text += text;
    if (text.trim()) paragraph.firstRun ??= { ...this.#run };
  }
}
