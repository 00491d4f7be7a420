import { unzipSync } from 'npm:fflate@0.8.4';
import { Parser } from 'npm:htmlparser2@12.1.0';
import { posix } from 'node:path';
import { AppError } from '../../rules/appError.js';
import { fileRefusal } from '../../rules/documents.js';
import { textBudget } from './textBudget.js';
import { WordText } from './wordText.js';

// A ZIP can understate a part's size, so the packed size is held down too: it bounds the work of unpacking.
const MAX_XML_BYTES = 6 * 2 ** 20;
const MAX_PACKED_BYTES = 400_000;
const MOST_MARGIN_PARTS = 3;

/** Returns a function from a part's path to its XML, or to '' when the archive lacks it. */
function partReader(bytes) {
  let xmlLeft = MAX_XML_BYTES;
  let packedLeft = MAX_PACKED_BYTES;
  return (path) => {
    const filter = ({ name, size, originalSize, compression }) => {
      if (name.replaceAll('\\', '/') !== path) return false;
      xmlLeft -= originalSize;
      packedLeft -= compression ? size : 0;
      if (xmlLeft < 0 || packedLeft < 0) throw fileRefusal('file_too_long');
      return true;
    };
    return new TextDecoder().decode(Object.values(unzipSync(bytes, { filter }))[0]);
  };
}

/** The parts that a part links to, each `{ type, path }`. The archive itself is the part ''. */
function linksOf(part, xmlOf) {
  const folder = posix.dirname(part);
  const links = [];
  const onopentag = (_, { Type, Target }) => {
    if (Type && Target)
      links.push({ type: posix.basename(Type), path: posix.resolve('/', folder, Target).slice(1) });
  };
  new Parser({ onopentag }, { xmlMode: true }).end(
    xmlOf(posix.join(folder, '_rels', `${posix.basename(part)}.rels`)),
  );
  return links;
}

function readParts(xmlOf) {
  const main = linksOf('', xmlOf).find(({ type }) => type === 'officeDocument')?.path;
  if (!main || /^(xl|ppt)\//.test(main)) throw fileRefusal('file_wrong_type');
  const body = xmlOf(main);
  if (!/document>\s*$/.test(body.slice(-100))) throw fileRefusal('file_damaged');
  const links = linksOf(main, xmlOf);
  const spend = textBudget();
  const linesIn = (xml) => {
    const text = new WordText(spend);
    new Parser(text, { xmlMode: true }).end(xml);
    return text.lines;
  };
  // First, odd and even pages each have a header of their own, often with the same words.
  const marginLines = (kind) => {
    const parts = links.filter(({ type }) => type === kind).slice(0, MOST_MARGIN_PARTS);
    const lines = parts
      .flatMap(({ path }) => linesIn(xmlOf(path)))
      .filter(({ text }) => !/^(page|of|[\d\W])+$/i.test(text));
    return [...new Map(lines.map((line) => [line.text, { ...line, startsColumn: true }])).values()];
  };
  return {
    lines: [...marginLines('header'), ...linesIn(body), ...marginLines('footer')],
    mayBePicture: links.some(({ type }) => type === 'image'),
  };
}

export function readDocx(bytes) {
  try {
    return readParts(partReader(bytes));
  } catch (error) {
    throw error instanceof AppError ? error : fileRefusal('file_damaged');
  }
}
