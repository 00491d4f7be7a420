import { care } from './fields/care.js';
import { data } from './fields/data.js';
import { design } from './fields/design.js';
import { education } from './fields/education.js';
import { engineering } from './fields/engineering.js';
import { finance } from './fields/finance.js';
import { general } from './fields/general.js';
import { hospitality } from './fields/hospitality.js';
import { infrastructure } from './fields/infrastructure.js';
import { languages } from './fields/languages.js';
import { legal } from './fields/legal.js';
import { marketing } from './fields/marketing.js';
import { office } from './fields/office.js';
import { operations } from './fields/operations.js';
import { people } from './fields/people.js';
import { sales } from './fields/sales.js';
import { science } from './fields/science.js';
import { software } from './fields/software.js';
import { trades } from './fields/trades.js';
import { wordKeys } from './skillWords.js';

const FIELDS = {
  software,
  data,
  infrastructure,
  design,
  care,
  trades,
  engineering,
  finance,
  sales,
  marketing,
  office,
  people,
  operations,
  hospitality,
  education,
  science,
  legal,
  languages,
  general,
};

/** How much a spelling needs from the words around it before it counts as a skill. */
export const DOUBT = { none: 0, needsCapitals: 1, needsCompany: 2 };

// A field's file has one skill a line: its name, then its aliases. A spelling that is also an ordinary word
// ends in "?" when its capitals tell the two apart (React), and in "??" when only its company does (Spring).
function spellingsOn(line, field) {
  const forms = line.split(' | ').map((marked) => {
    const text = marked.replace(/\?+$/, '');
    return { text, keys: wordKeys(text), doubt: marked.length - text.length };
  });
  return forms.map((form) => ({ ...form, name: forms[0].text, field }));
}

let spellings;

/** Every spelling of every skill, as `{ text, keys, doubt, name, field }`. Read on first use, not at start-up. */
export const allSpellings = () =>
  (spellings ??= Object.entries(FIELDS).flatMap(([field, lines]) =>
    lines
      .trim()
      .split('\n')
      .flatMap((line) => spellingsOn(line, field)),
  ));
