import { isInCapitals, wordsOf } from '../prose.js';
import { mainHeadingKind, minorHeadingKind } from '../reading/headings.js';

const INLINE_HEADING = /^([^:\t]{3,45})(:\s*|\t)(.+)$/s;
const HOLDS_ENTRIES = new Set(['experience', 'projects', 'education']);

const lookOf = ({ style, text }) => `${style} ${isInCapitals(text.split('\t')[0])} ${text.endsWith(':')}`;

/** How this resume's main headings look, and which of those looks hardly any other line has. */
function headingLooks(lines) {
  const isKnown = ({ text }) => mainHeadingKind(text.split('\t')[0]);
  const looks = new Set(lines.filter((line) => !line.isBullet && isKnown(line)).map(lookOf));
  const reserved = [...looks].filter((look) => {
    const alike = lines.filter((line) => lookOf(line) === look);
    const known = alike.filter((line) => isKnown(line) || minorHeadingKind(line.text));
    return known.length > 1 && known.length >= alike.length * 0.6;
  });
  return { looks, reserved: new Set(reserved) };
}

function kindHeadedBy(label, line, { looks, reserved }, current) {
  const looksRight = !looks.size || looks.has(lookOf(line));
  if (line.isBullet && looks.size) return undefined;
  const kind = mainHeadingKind(label) ?? (looksRight ? minorHeadingKind(label) : undefined);
  const isUnknown =
    current !== 'header' &&
    reserved.has(lookOf(line)) &&
    wordsOf(label).length <= 4 &&
    !/\d|,/.test(line.text);
  return kind ?? (isUnknown ? 'other' : undefined);
}

/** The lines that are not headings, each with the `section` that it stands in. The top of a column is 'header'. */
export function withSections(lines) {
  const headings = headingLooks(lines);
  let section = 'header';
  return lines.flatMap((line) => {
    if (line.startsColumn) section = 'header';
    const [, label, separator, rest] = INLINE_HEADING.exec(line.text) ?? [];
    const kind = kindHeadedBy(line.text, line, headings, label ? 'header' : section);
    if (kind) {
      section = kind;
      return [];
    }
    const inlineKind = label && !line.isBullet && (mainHeadingKind(label) ?? minorHeadingKind(label));
    if (!inlineKind || inlineKind === section) return { ...line, section };
    // "Skills: …" under a role describes that role, and does not end the work history.
    const staysInside = HOLDS_ENTRIES.has(section) && !HOLDS_ENTRIES.has(mainHeadingKind(label));
    const opensSection =
      kindHeadedBy(label, line, headings, section) &&
      (separator === '\t' || isInCapitals(label) || !staysInside);
    if (opensSection) section = inlineKind;
    else if (section === 'skills' || !/skills|languages|contact/.test(inlineKind))
      return { ...line, section };
    return { ...line, text: rest, section: inlineKind };
  });
}
