export const EDUCATION_LEVELS = ['none', 'secondary', 'diploma', 'bachelor', 'master', 'doctorate'];

// Each level has wording that names it anywhere, and short forms that do so only in a line about education.
const LEVELS = [
  [
    'doctorate',
    /\b(ph\.?\s?d|d\.?phil|doctorate|doctor of|doctoral (degree|qualification)|doctorado|doctorat)\b/i,
    /\b(Ed\.?D|Psy\.?D|Pharm\.?D|DNP|DVM|DDS|J\.?D|M\.?D|Dr\. (rer|med|phil))\b/,
  ],
  [
    'master',
    /(?<!scrum )\b(master(['’]?s\b|(?= (of|in|degree|de|en)\b))|m\.?sc\b|(mcom|msn)\b(?!\.\w)|mba\b|m\.?eng\b|m\.?phil\b|m\.?tech\b|(post)?graduate degree|advanced (university )?degree|maestr[ií]a)/i,
    /\b(M\.?\s?[AS]|M\.?F\.?A|M\.?Ed|MPH|MPA|MSN|MSW|MLIS|MCA|M\.?Com|MRes|LL\.?M|PGCE|Magister|Diplom(?!a)|(?<!Scrum ?)Master)\b/,
  ],
  [
    'bachelor',
    /\b(bachelor|baccalaureate degree|b\.?sc\b|b\.?eng\b|b\.?tech\b|(bsn|bcom|bba|bfa|llb|mbbs)\b|(undergraduate|(?<!advanced )university|college|(four|4)[- ]year|honou?rs) degree|licenciatura|degree[- ](level|educated))/i,
    /\b(B\.?\s?[AS]|B\.E|B\.?F\.?A|B\.?B\.?A|B\.?Com|B\.?Ed|B\.?Arch|BCA|BSW|BN|LL\.?B|MBBS|Grado|Licence (en|de|pro))\b/,
  ],
  [
    'diploma',
    /\b(associate(['’]?s)? (degree|of (applied )?(arts?|science))|(?<!school |secondary |school or |equivalency |equivalence |GED )diploma\b|(adn|nvq|hn[cd]|btec)\b|foundation degree|higher national|(two|2)[- ]year degree|(trade|vocational) (school|certificate|qualification))/i,
    /\b(HN[CD]|BTEC|NVQ|A\.A|A\.S|A\.?A\.?S|ADN|[Aa]pprenticeship|City (&|and) Guilds|Associate(['’]?s)? in|Berufsausbildung|Ausbildung zu[mr]|BTS|DUT)\b/,
  ],
  [
    'secondary',
    /\b(high[- ]?school|secondary (school|education)|gcses?|a-levels?|ged|abitur|baccalauréat|bachillerato|leaving certificate)\b/i,
    /\b(A [Ll]evels?|HSC|SSC|Matura|Sixth Form|Gymnasium)\b/,
  ],
];
// "Boston, MA" is a place and "MS Office" a product, but "Computer Science, MS" is a degree.
const STATE_CODE = /,\s*M[ASD]\b(?! (?:in|of)\b| \p{Lu}\p{Ll}+(?! \d))/gu;
const PRODUCT = /\bMS (Office|Word|Excel|SQL|Project|Teams|Access|Power)/g;
const SUBJECT =
  /(sciences?|engineering|studies|arts|ics|ology|graphy|istry|history|english|literature|philosophy|education|administration|management|communications?|relations|finance|accounting|marketing|nursing|design|health|policy|systems|security|learning)$/i;
const INSTITUTION = /\b(university|college|institute|school|academy)\b/i;
const WAIVED_DEGREE =
  /\b(no|without an?|(not|n['’]t) (need|require) an?) ([\w’']+ ){0,2}(degree|diploma)\b|\b([\w’']+ ){0,2}(degree|diploma) (is not|isn['’]t|not) (required|needed|necessary|essential)\b/gi;
const ABOUT_EDUCATION = /\b(degree|universit|college|graduat|[BM]\.?[AS]\.?(\/[BM]\.?[AS]\.?)? in )/i;
const ANY_DEGREE = /\b(a|relevant|related) degree\b(?! of)|\bdegree (in|required|or equivalent)\b/i;

/** Removes each ", MA", ", MS" and ", MD" from `line` that does not follow a subject of study. */
function removeStateCodes(line) {
  return line.replace(STATE_CODE, (code, index) => {
    const precedingPart = line
      .slice(Math.max(0, index - 80), index)
      .split(/[,|\t–—]/)
      .at(-1);
    return SUBJECT.test(precedingPart) && !INSTITUTION.test(precedingPart) ? code : '';
  });
}

/** Returns the education levels that `line` names, lowest first. */
export function findEducationLevels(line, isAboutEducation = ABOUT_EDUCATION.test(line)) {
  const text = removeStateCodes(line.replace(PRODUCT, '')).replace(WAIVED_DEGREE, '');
  const named = LEVELS.filter(
    ([, anywhere, short]) => anywhere.test(text) || (isAboutEducation && short.test(text)),
  );
  if (!named.length && ANY_DEGREE.test(text)) return ['bachelor'];
  return named.map(([level]) => level).reverse();
}

export const byLevel = (a, b) => EDUCATION_LEVELS.indexOf(a) - EDUCATION_LEVELS.indexOf(b);
