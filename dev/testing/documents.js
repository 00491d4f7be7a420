import { strToU8, zipSync } from 'fflate';
import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

const LINES_PER_PAGE = 44;
const A4 = [595, 842];
const OFFICE = 'http://schemas.openxmlformats.org';

/** A PDF of pages, each a list of `{ text, x, y, size? }` painted in that order. `y` runs down from the top. */
export async function pdfOfPages(pages, { isLocked } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const pieces of pages) {
    const page = pdf.addPage(A4);
    page.setFont(font);
    for (const { text, x, y, size = 10 } of pieces) page.drawText(text, { x, y: A4[1] - y, size });
  }
  if (isLocked) {
    // These hashes fit no password, the empty one included.
    const hash = PDFHexString.of('ab'.repeat(32));
    const lock = { Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 };
    Object.assign(pdf.context.trailerInfo, {
      Encrypt: pdf.context.register(pdf.context.obj(lock)),
      ID: pdf.context.obj([hash, hash]),
    });
  }
  return pdf.save({ useObjectStreams: false });
}

/** A one-column PDF, with the first line as its title. */
export function pdfOf(lines) {
  const pieces = lines.map((text, place) => ({
    text,
    x: 50,
    y: 60 + (place % LINES_PER_PAGE) * 17,
    size: place === 0 ? 16 : 10,
  }));
  return pdfOfPages(
    Array.from({ length: Math.ceil(lines.length / LINES_PER_PAGE) }, (_, page) =>
      pieces.slice(page * LINES_PER_PAGE, (page + 1) * LINES_PER_PAGE),
    ),
  );
}

export const wordParagraph = (text) =>
  `<w:p><w:r><w:t xml:space="preserve">${text.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</w:t></w:r></w:p>`;

const relationships = (links) =>
  `<Relationships xmlns="${OFFICE}/package/2006/relationships">${Object.entries(links)
    .map(
      ([type, target]) =>
        `<Relationship Id="${type}" Type="${OFFICE}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

/** A DOCX around the given body XML, perhaps with a page header. */
export function docxOfXml(body, { header, mainPart = 'document.xml' } = {}) {
  const namespace = `xmlns:w="${OFFICE}/wordprocessingml/2006/main"`;
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${OFFICE}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/word/${mainPart}" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    '_rels/.rels': relationships({ officeDocument: `word/${mainPart}` }),
    [`word/${mainPart}`]: `<w:document ${namespace}><w:body>${body}</w:body></w:document>`,
    ...(header && {
      [`word/_rels/${mainPart}.rels`]: relationships({ header: 'header1.xml' }),
      'word/header1.xml': `<w:hdr ${namespace}>${header}</w:hdr>`,
    }),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}

export const docxOf = (lines) => docxOfXml(lines.map(wordParagraph).join(''));

/** Lines as the readers give them, for engine tests that need no file. The first is set larger. */
export const asRead = (lines) =>
  lines.map((text, place) => ({
    text: text.replace(/^• /, ''),
    size: place ? 10 : 16,
    style: 'plain',
    isBullet: text.startsWith('• '),
  }));

export function resumeLines({
  name = 'Amara Okafor',
  title = 'Frontend Developer',
  skills = ['JavaScript', 'React', 'SQL', 'Git'],
  years = 6,
  degree = 'BSc Computer Science',
} = {}) {
  const end = new Date().getFullYear() - 1;
  const start = end - years + 1;
  return [
    name,
    title,
    '14 Alder Road, Leeds LS6 2AB | applicant@example.test | +44 7700 900123',
    'EXPERIENCE',
    `${title}, Harbour Group, Jan ${start} - Dec ${end}`,
    `• Cut turnaround time by 35% across 4 teams using ${skills[0]}.`,
    '• Trained 6 new colleagues, all of whom passed probation.',
    '• Responsible for the weekly update to the head of department.',
    ...(degree ? ['EDUCATION', `${degree}, University of Leeds, ${start - 1}`] : []),
    'SKILLS',
    ...Array.from({ length: Math.ceil(skills.length / 5) }, (_, row) =>
      skills.slice(row * 5, row * 5 + 5).join(', '),
    ),
  ];
}

export const jobLines = ({ title = 'Senior Data Analyst', skills = ['SQL', 'Python', 'Tableau'] } = {}) => [
  title,
  'Location: Leeds, United Kingdom',
  'Salary: £48,000 - £56,000 per year',
  'About the role',
  'You will join a team of five and turn what our customers tell us into decisions.',
  'Responsibilities',
  '• Own the weekly figures that the board reads.',
  '• Answer questions from across the company.',
  'Requirements',
  `• Experience with ${skills.join(', ')}.`,
  "• A bachelor's degree in any subject.",
];
