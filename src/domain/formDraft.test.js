import { applyFormDraft, createFormDraft } from './formDraft';

const profile = { headline: 'Nurse', skills: ['CPR'] };

test('a restored draft keeps a field that was saved after the draft', () => {
  const draft = createFormDraft({ ...profile, headline: 'Ward nurse' }, profile);

  const values = applyFormDraft(draft, { ...profile, skills: ['CPR', 'Triage'] });

  expect(values).toEqual({ headline: 'Ward nurse', skills: ['CPR', 'Triage'] });
});

test('a form whose only changes are its id and status has no draft', () => {
  expect(createFormDraft({ id: 'second', status: 'open' }, { id: 'first', status: 'draft' })).toBeNull();
});
