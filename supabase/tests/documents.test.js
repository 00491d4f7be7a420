import { strToU8, zipSync } from 'fflate';
import { publicClient } from '../../dev/localSupabase.js';
import { newCandidate, newRecruiter } from '../../dev/testing/accounts.js';
import { invoke, must } from '../../dev/testing/calls.js';
import { applyTo, giveResume, newApplicant } from '../../dev/testing/candidates.js';
import { sql } from '../../dev/testing/database.js';
import {
  docxOf,
  docxOfXml,
  jobLines,
  pdfOf,
  pdfOfPages,
  resumeLines,
  wordParagraph,
} from '../../dev/testing/documents.js';
import { newJob } from '../../dev/testing/jobs.js';
import { workUntil } from '../../dev/testing/worker.js';

let recruiter;
beforeAll(async () => {
  recruiter = await newRecruiter();
});

const ask = ({ client }, action, bytes) =>
  invoke(client, 'documents', { action }, bytes && new Blob([bytes]));

const row = (...cells) =>
  `<w:tr>${cells.map((text) => `<w:tc>${wordParagraph(text)}</w:tc>`).join('')}</w:tr>`;

const readingOf = (key) =>
  workUntil(
    async () =>
      (
        await sql(`select * from private.resume_readings where resume_key = $1 and status <> 'pending'`, [
          key,
        ])
      )[0],
  );

test('a PDF and a DOCX with the same words give the same result', async () => {
  for (const [action, lines] of Object.entries({ resumeInsights: resumeLines(), readJob: jobLines() })) {
    const fromPdf = await ask(recruiter, action, await pdfOf(lines));
    expect(fromPdf.engine).toBe('built-in');
    expect(await ask(recruiter, action, docxOf(lines))).toEqual(fromPdf);
  }
});

test('a Word file gives its header, text boxes, line breaks and tables once each, and nothing hidden', async () => {
  const box = `<w:txbxContent>${wordParagraph('In a text box')}</w:txbxContent>`;

  const body = [
    `<w:p><w:r><mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent></w:r></w:p>`,
    '<w:p><w:r><w:t>Sp</w:t></w:r><w:r><w:t>lit &amp; joined</w:t><w:br/><w:t>Next line</w:t></w:r>',
    '<w:del><w:r><w:delText>Deleted</w:delText></w:r></w:del><w:r><w:rPr><w:vanish/></w:rPr><w:t>Hidden</w:t></w:r></w:p>',
    `<w:tbl>${row('Salary:', '$20 an hour')}</w:tbl>`,
  ].join('');
  const { fields } = await ask(
    recruiter,
    'readJob',
    docxOfXml(body, { header: wordParagraph('Night Porter'), mainPart: 'document2.xml' }),
  );
  expect(fields).toMatchObject({
    title: 'Night Porter',
    salaryMin: 20,
    description: 'In a text box\nSplit & joined\nNext line\nSalary: $20 an hour',
  });
});

test('sections side by side in a Word table each keep their own lines', async () => {
  const table = `<w:tbl>${row('Skills', 'Experience')}${row('Thatching, Roofing', 'Roofer, Oak Homes, 2015 - 2019')}</w:tbl>`;
  expect(await ask(recruiter, 'resumeInsights', docxOfXml(table))).toMatchObject({
    skills: ['Thatching', 'Roofing'],
    experienceYears: 4,
  });
});

test('a page with no text is named, not passed over', async () => {
  const text = jobLines().map((line, place) => ({ text: line, x: 50, y: 100 + place * 17 }));
  expect((await ask(recruiter, 'readJob', await pdfOfPages([[], text]))).notice).toContain('page 1');
});

test.each([
  ['file_scanned', () => pdfOfPages([[]])],
  ['file_locked', () => pdfOfPages([[]], { isLocked: true })],
  ['file_damaged', async () => (await pdfOf(resumeLines())).slice(0, 300)],
  ['file_damaged', () => docxOf(resumeLines()).slice(0, 600)],
  ['file_too_long', () => pdfOfPages(Array(31).fill([]))],
  ['file_too_long', () => docxOfXml(' '.repeat(7_000_000))],
  ['file_blank', () => docxOf(['Resume'])],
  ['file_wrong_type', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['file_wrong_type', () => strToU8('Plain text')],
  [
    'not_a_resume',
    () => docxOf(['Beat the eggs with the sugar, then fold in the flour and bake until golden.']),
  ],
])('a bad file is refused as %s', async (code, make) => {
  await expect(ask(recruiter, 'resumeInsights', await make())).rejects.toMatchObject({ code, status: 422 });
});

test('feedback is kept on the profile until the resume changes', async () => {
  const candidate = await newCandidate();
  const kept = async () =>
    (await must(candidate.client.from('candidate_profiles').select().single())).resume_feedback;
  await expect(ask(candidate, 'resumeFeedback')).rejects.toMatchObject({ code: 'no_resume' });
  await giveResume(candidate);
  const feedback = await ask(candidate, 'resumeFeedback');
  expect(feedback.profile).toMatchObject({
    headline: 'Frontend Developer',
    experienceYears: 6,
    educationLevel: 'bachelor',
  });
  expect(await kept()).toEqual(feedback);
  await giveResume(candidate);
  expect(await kept()).toBeNull();
});

test('each resume is read at upload, and its reading lasts while a profile or an application has it', async () => {
  const candidate = await newApplicant();
  const reading = await readingOf(candidate.resumeKey);
  expect(reading).toMatchObject({
    status: 'done',
    skills: ['JavaScript', 'React', 'SQL', 'Git'],
    experience_years: '6',
    education_level: 'bachelor',
  });
  expect(reading.text).not.toMatch(/Amara|Okafor|Alder|example|7700/);

  await applyTo(candidate, (await newJob(recruiter)).id);
  const scanKey = await giveResume(candidate, { bytes: await pdfOfPages([[]]) });
  expect(await readingOf(scanKey)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('scan'),
  });
  const latestKey = await giveResume(candidate);
  const left = await sql('select resume_key from private.resume_readings where owner_id = $1', [
    candidate.id,
  ]);
  expect(left.map((row) => row.resume_key).sort()).toEqual([candidate.resumeKey, latestKey].sort());
});

test('a draft needs a title and key points within their limits', async () => {
  const draft = (title, keyPoints) =>
    invoke(recruiter.client, 'documents', { action: 'draftJob', title, keyPoints });
  expect((await draft('Welder\0', 'mig welding\ud800')).fields).toMatchObject({
    title: 'Welder',
    skills: ['MIG welding'],
  });
  await expect(draft('QA', 'testing')).rejects.toThrow('3–120');
  await expect(draft('Welder', 'x'.repeat(4001))).rejects.toThrow('4000');
});

test('each action is only for its own kind of caller', async () => {
  const candidate = await newCandidate();
  const file = docxOf(resumeLines());
  for (const action of ['resumeInsights', 'readJob', 'draftJob']) {
    await expect(ask(candidate, action, file)).rejects.toMatchObject({ status: 403 });
    await expect(ask({ client: publicClient() }, action, file)).rejects.toMatchObject({ status: 401 });
  }
  await expect(ask(recruiter, 'resumeFeedback')).rejects.toMatchObject({ status: 403 });
  await expect(ask(candidate, 'readResume')).rejects.toMatchObject({ code: 'not_worker' });
});
