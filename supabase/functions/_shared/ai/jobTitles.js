import { capitalised, isInCapitals } from './prose.js';

const anyOf = (words) => words.trim().split(/\s+/).join('|');

const TITLE_NOUNS = anyOf(`
  accountant actuary administrator advis[eo]r advocate agent aide ambassador analyst animator apprentice architect
  archivist artist assembler assistant associate attendant attorney auditor baker banker barber barista bartender
  bdr bookkeeper bricklayer broker builder butcher buyer caregiver carer caretaker carpenter cashier ceo cfo chef chemist
  chief cleaner clerk coach concierge consultant contractor controller coo cook coordinator copywriter counsel
  counsell?or courier cto curator custodian dean dentist designer developer dietitian director dispatcher doctor
  driver economist editor educator engineer estimator executive fabricator facilitator fellow firefighter fitter
  foreman founder freelancer? gardener generalist guard guide handler head host housekeeper hygienist illustrator
  inspector installer instructor intern interpreter investigator janitor joiner journalist labou?rer lawyer lead leader
  lecturer librarian machinist manager marketer master mechanic member merchandiser midwife nanny nurse officer operative
  operator owner packer painter paralegal paramedic partner pharmacist phlebotomist photographer picker pilot planner
  plumber porter postdoc practitioner preparator president principal producer professor programmer receptionist recruiter
  registrar rep reporter representative researcher rn roofer salesperson scientist sdr secretary server solicitor
  specialist strategist stylist superintendent supervisor surgeon surveyor teacher teller tester therapist trainee
  trainer translator treasurer tutor underwriter veterinarian volunteer vp waiter waitress welder worker writer
  \\p{L}{2,}(?:ologist|ician) self[-\\s]employed
  \\p{L}*(?:entwickler|leiter|berater|ingenieur|mitarbeiter|praktikant|assistent|techniker|pfleger|referent)(?:in)?
  ingénieure? développeu(?:r|se) responsable stagiaire ingenier[oa] desarrolladora? gerente analista
`);
const TITLE_NOUN = new RegExp(`(?<!\\p{L})(?:${TITLE_NOUNS})(?![\\p{L}'’])`, 'iu');
const LONGEST_TITLE_CHARS = 140;
const SMALL_WORD = /^(of|and|the|for|in|to|at)$/i;
const SHORT_WORD =
  /^(lead|head|data|web|chef|cook|aide|care|site|shop|tax|lab|art|team|unit|help|desk|end|back|full|part|time|bar|bus|van|day|home|line|area|key|risk|test|case|loan|bank|user|life)$/i;

export const namesAJob = (text) => text.length <= LONGEST_TITLE_CHARS && TITLE_NOUN.test(text);

/** "SENIOR QA ENGINEER" becomes "Senior QA Engineer". Anything not all in capitals stays as it is. */
export function withoutShouting(title) {
  if (!isInCapitals(title)) return title;
  return title.replace(/\p{L}+/gu, (word) => {
    if (SMALL_WORD.test(word)) return word.toLowerCase();
    return word.length > 4 || SHORT_WORD.test(word) ? capitalised(word.toLowerCase()) : word;
  });
}
