import { fold } from '../../rules/fold.js';
import { plainText } from './plainText.js';

const LONGEST_HEADING_CHARS = 70;

// Matched against the letters alone, so that "W O R K  H I S T O R Y" and "Work history:" are one heading.
const whole = (...patterns) => new RegExp(`^(?:${patterns.join('|').replaceAll(' ', '')})$`);

const QUALIFIER =
  '(my|key|core|top|main|relevant|related|selected|recent|other|additional|professional|personal|technical|work|working|career|academic|and)*';

const MAIN = {
  experience: whole(
    `${QUALIFIER}(clinical|industry|research|teaching|employment|internship)?(experiences?|employment)(history|summary|record)?`,
    '(work|career|job|professional)(history|background)|positions held|internships',
    'berufs?erfahrung(en)?|(beruflicher)?werdegang|(arbeits)?erfahrung|werkervaring',
    'experiences? professionnelles?|experiencia(laboral|profess?ional|profissional)?|esperienz[ae](lavorativ.|professional.)?',
  ),
  education: whole(
    `${QUALIFIER}education(al)?(background|history|details|qualifications?|(and)?(training|certifications?|qualifications|credentials|honou?rs))?`,
    '(academic|scholastic)(s|background|history|qualifications?|record|profile|details|credentials)',
    '(aus|schul)?bildung|studium|opleiding(en)?|formations?|formac(ion|ao)(academica)?|educacion|istruzione',
  ),
  skills: whole(
    `${QUALIFIER}(computer|it|digital|soft|hard|clinical|software)?(skills?|skill sets?|competenc(ies|es)|proficiencies|expertise)(summary|highlights|and[a-z]{3,16})?`,
    'areas of (expertise|strength)|summary of skills|tech(nology|nical)? stack|(tools|languages) and (technologies|tools|skills)',
    '(fach|edv|it)?(kenntnisse|fahigkeiten|kompetenzen|fertigkeiten)(und[a-z]+)?|qualifikationen|vaardigheden|habilidades|competencias|competenze',
  ),
  summary: whole(
    `${QUALIFIER}(executive)?(summary|profile|objective|statement)(summary|of qualifications)?|about me`,
    'zusammenfassung|(kurz)?profil|uber mich|resumen|perfil(profesional)?|sobre mi',
  ),
  certifications: whole(
    `${QUALIFIER}((certifications?|certificates|licen[cs]es|licensure)(and)?(training|courses)?){1,2}`,
    'zertifi(kate|zierungen)|certificaciones',
  ),
  contact: whole(
    'contacts?(me|details|info|information)?|personal(details?|info|information|data|dossier|particulars)',
    'kontakt(daten|informationen)?|personliche(daten|angaben)|datos personales|contacto|coordonnees',
  ),
};

// These also appear inside a section, so they head one only where they look like the main headings.
const MINOR = {
  experience: whole('work|career|appointments|(?!user|customer)[a-z]{3,30} experience'),
  education: whole('qualifications'),
  skills: whole('tools|technologies|software|programming(languages)?|specialt?i?ties|[a-z]{3,24} skills'),
  summary: whole('about|overview|introduction|(career)?highlights'),
  projects: whole(
    `${QUALIFIER}(side|open source)?projects?|projekte|projets|proyectos`,
    `${QUALIFIER}(achievements|accomplishments)`,
  ),
  languages: whole('(foreign|spoken)?languages?|sprachen|sprachkenntnisse|langues|idiomas'),
  certifications: whole('training|courses|professional development'),
  contact: whole('profiles|links|social|details|references?|referees|referenzen|declaration'),
  interests: whole(`${QUALIFIER}((interests|hobbies|interessen|hobbys)(and|und)?){1,2}`),
  other: whole(
    `${QUALIFIER}((awards|honou?rs|publications|activities|memberships|affiliations|patents)(and)?){1,2}`,
    'volunteering|volunteer work|veroffentlichungen|publikationen',
  ),
};

function kindIn(headings, text) {
  if (text.length > LONGEST_HEADING_CHARS || /\d{3}|[a-z]\.$/.test(text)) return undefined;
  const letters = fold(plainText(text))
    .replace(/[&/]/g, 'and')
    .replace(/\(?continued\)?$|[^a-z]/g, '');
  return Object.keys(headings).find((kind) => headings[kind].test(letters));
}

/** The kind of resume section that this text heads wherever it stands alone, or undefined. */
export const mainHeadingKind = (text) => kindIn(MAIN, text);
export const minorHeadingKind = (text) => kindIn(MINOR, text);
export const isMainHeading = (text) => Boolean(mainHeadingKind(text));
