import { button, expect, field, shown } from './fixtures.js';

export const radio = (page, name) => page.getByRole('radio', { name });
export const questionBlock = (page, number) =>
  page.getByRole('group', { name: `Question ${number}`, exact: true });
export const rowOf = (page, name) => page.getByRole('button').filter({ hasText: name });

export async function nextStep(page, step) {
  await button(page, 'Next').click();
  await expect(page.getByRole('progressbar', { name: `Step ${step} of 4` })).toBeVisible();
}

export async function chooseFromMenu(page, action) {
  await button(page, 'More actions').click();
  await button(page.getByRole('dialog'), action).click();
}

export async function fillFields(page, texts) {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
}

export async function beginQuestion(page, kind) {
  if (await button(page, 'Write a question').isVisible()) await button(page, 'Write a question').click();
  await page.getByRole('button', { name: kind }).click();
}

export async function finishQuestion(page, texts) {
  await fillFields(page, texts);
  await button(page, 'Add question').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** On the second step, writes a question of each kind, worth 2, 10, 5 and 3 points. */
export async function writeFourKinds(page) {
  await beginQuestion(page, 'Multiple choice');
  await radio(page, 'Option 2 is correct').click();
  await finishQuestion(page, {
    Question: 'Which status means not found?',
    'Option 1': '301',
    'Option 2': '404',
    Points: '2',
  });

  await beginQuestion(page, 'Coding');
  await button(page, 'Add a test case').click();
  await finishQuestion(page, {
    Question: 'Write greet(name).',
    'Starter code': 'function greet(name) {}',
    'Function name': 'greet',
    'Case 1: arguments': '‘Mei’',
    'Case 1: result': '"Hi Mei"',
  });

  await beginQuestion(page, 'Written');
  await finishQuestion(page, {
    Question: 'A page is slow. What do you do?',
    'Key points': '- Measure first\n- Compress images',
  });

  await beginQuestion(page, 'Spoken');
  await finishQuestion(page, { Question: 'Tell us about a hard bug.', Points: '3' });
}

export async function readyLink(page) {
  await expect(shown(page, 'Your link is ready')).toBeVisible();
  await button(page, 'Copy link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function scoreAnswer(page, number, score) {
  await questionBlock(page, number)
    .getByRole('button', { name: /score, question/ })
    .click();
  await page.getByRole('textbox', { name: 'Points out of' }).fill(score);
  await button(page, 'Save score').click();
  await expect(questionBlock(page, number)).toContainText(/Scored .* by Rita Vance on /);
}
