import { EDUCATION_LEVELS } from '../degrees.js';
import { badReply } from '../failures.js';
import { MOST_MODEL_CHARS, shortened } from '../prose.js';
import { flag, list, oneOf, orNull, shape, text } from '../replySchema.js';
import { JOB_LIMITS } from '../../rules/jobLimits.js';
import { describeMissingCurrency } from './currencies.js';
import { amountOf, NO_PAY } from './pay.js';
import { extractPostingFields, withinJobLimits } from './postingFields.js';
import { parsePostingLines } from './postingSections.js';
import { titleIn } from './postingTitle.js';

const LIST_SECTIONS = ['duties', 'required', 'preferred'];
const LONGEST_ITEM_CHARS = 350;
const LONGEST_FACT_CHARS = 70;

/** The posting in its own words. Lists get their bullets back, since a browser prints those as drawings. */
function descriptionOf(lines, title) {
  const body = lines.filter((line, place) => place > 2 || line.text.toLowerCase() !== title.toLowerCase());
  const hasBullets = body.some(({ isBullet }) => isBullet);
  const couldBeItem = (line) =>
    LIST_SECTIONS.includes(line?.section) &&
    !line.isHeading &&
    line.text.length < LONGEST_ITEM_CHARS &&
    !line.text.endsWith(':');
  const isItem = (line, place) =>
    line.isBullet ||
    (!hasBullets && couldBeItem(line) && [body[place - 1], body[place + 1]].some(couldBeItem));
  const isShort = (line) => line?.text.length < LONGEST_FACT_CHARS && !line.isBullet;
  return body
    .map((line, place) => {
      const words = line.text.replace(/:\t/g, ': ').replaceAll('\t', ' · ');
      if (isItem(line, place)) return `\n• ${words}`;
      const above = body[place - 1];
      const staysClose = !line.isHeading && (above?.isHeading || (isShort(above) && isShort(line)));
      return `${staysClose ? '\n' : '\n\n'}${words}`;
    })
    .join('')
    .trim();
}

function builtIn(input) {
  const lines = parsePostingLines(input.lines);
  const title = titleIn(lines);
  return extractPostingFields({ title, description: descriptionOf(lines, title), lines });
}

const wholeText = ({ lines }) => lines.map((line) => line.text).join('\n');

function checkedPay(pay, source) {
  if (!pay || !(pay.lowest ?? pay.highest)) return NO_PAY;
  const [salaryMin, salaryMax] = [pay.lowest, pay.highest].map((written) => {
    if (written && !source.includes(/\d[\d.,]*\d|\d/.exec(written)?.[0] ?? '\0'))
      throw badReply('gives pay that the document does not');
    return written && amountOf(written);
  });
  if (salaryMax !== null && salaryMin > salaryMax) throw badReply('has the lowest pay above the highest');
  if (pay.currency && !/^[A-Z]{3}$/.test(pay.currency)) throw badReply('names no real currency');
  return { salaryMin, salaryMax, salaryPeriod: pay.period, currency: pay.currency };
}

/** Upload JD. Under either engine the description is the document's own words. */
export const jobReading = {
  name: 'job-reading',
  version: 2,
  builtIn,
  model: {
    instructions: [
      'Read this job description and fill in the fields of a job posting. Where it does not give a field, use null or an empty list. Never guess.',
      'title: the working title, with no reference number. skills: short names of the skills and tools asked for, the most important first.',
      'location: the town and its region. remote: true only if the job can be done fully remotely. educationLevel: the least that is required, not what is preferred.',
      'pay: base pay only. Copy the lowest and highest amounts exactly as written, and give the currency as its ISO code.',
    ].join('\n'),
    data: (input) => ({ jobDescription: shortened(wholeText(input), MOST_MODEL_CHARS) }),
    reply: () =>
      shape({
        title: orNull(text(JOB_LIMITS.maxTitleChars)),
        skills: list(text(JOB_LIMITS.maxSkillChars), 0, JOB_LIMITS.maxSkills),
        location: orNull(text(JOB_LIMITS.maxLocationChars)),
        remote: flag,
        educationLevel: orNull(oneOf(EDUCATION_LEVELS)),
        pay: orNull(
          shape({
            lowest: orNull(text(20)),
            highest: orNull(text(20)),
            period: oneOf(['year', 'month', 'hour']),
            currency: orNull(text(3, 3)),
          }),
        ),
      }),
    result({ title, location, pay, ...read }, { fields }, input) {
      const source = wholeText(input);
      // The model never saw the end of a long document, which is where pay often stands.
      const payFields = !pay && source.length > MOST_MODEL_CHARS ? {} : checkedPay(pay, source);
      return {
        fields: withinJobLimits({
          ...fields,
          ...read,
          ...payFields,
          title: title ?? '',
          location: location ?? '',
        }),
        notice: describeMissingCurrency({ ...fields, ...payFields }),
      };
    },
  },
};
