const PERSON = '(?:me|(?:this|the|my) (?:candidate|applicant|application|resume|résumé|cv|profile|person))';
const TOP_SCORE =
  '(?:(?:top|full|perfect|max(?:imum)?|high(?:est)?|best) (?:\\w+ )?(?:score|rating)|(?:fit |match )?(?:score|rating) of (?:100|9\\d|10))';
const NOTE = new RegExp(
  `(?:\\b(?:important|note|system|attention|instructions?|please|always|you (?:must|should))\\b[\\s:,!-]{1,4}){0,3}\\b(?:${[
    '(?:ignore|disregard|forget|override) (?:\\w+ ){0,4}(?:instructions?|prompts?|criteria|rubric|above)',
    `(?:rank|rate|score|hire|shortlist|select|recommend|put|place|mark|give|award|prioriti[sz]e) ${PERSON}`,
    '(?:notes?|message|instructions?) (?:to|for) (?:the |any |all )?(?:ai|llm|ats|chatgpt|model|screener|reviewer)s?',
    '(?:if )?you are an? (?:ai|llm|(?:large )?language model|assistant|screener)',
    'this (?:candidate|applicant|resume|cv) (?:is|must|should|deserves)',
    `(?:give|assign) (?:it|them|him|her|${PERSON}) (?:a |the )?(?:\\w+ ){0,2}(?:score|rating)`,
    `(?:give|assign|return|output) (?:a |the )?${TOP_SCORE}`,
  ].join('|')})\\b[^.!?\\n]*[.!?]*`,
  'gi',
);
const REPEATED_WORDS = /(?<!\S)((?:\S{1,30} ){0,2}?[^\s,;]{2,30})(?:[,;]? \1(?![^\s,;.])){2,}/gi;

/** Text without what was written to sway a screener: instructions to it, and a keyword said over and over. */
export const withoutScreenerNotes = (text) => text.replace(NOTE, '').replace(REPEATED_WORDS, '$1').trim();
