import { planFill } from './jobFill';
import { BLANK_JOB, jobSchema } from './jobForm';

const READ = {
  title: 'Support Lead',
  description: 'Lead six people.',
  skills: ['Zendesk'],
  location: '',
  remote: false,
  educationLevel: null,
  salaryMin: 25,
  salaryMax: null,
  salaryPeriod: 'hour',
  currency: 'GBP',
};

test('a blank form takes what the document says, and nothing else', () => {
  const { typedOver, replacing } = planFill(BLANK_JOB, READ);
  expect(typedOver).toEqual([]);
  expect(replacing).toEqual({
    count: 4,
    values: { ...BLANK_JOB, ...READ, educationLevel: 'none', salaryMin: '25', salaryMax: '' },
  });
});

test('typed text is replaced only by choice, and typed skills never', () => {
  const typed = {
    ...BLANK_JOB,
    title: 'Team Lead',
    location: 'Leeds',
    skills: ['Coaching'],
    salaryMax: '60k',
  };
  const { typedOver, keeping, replacing } = planFill(typed, READ);
  const either = { location: 'Leeds', skills: ['Coaching', 'Zendesk'], description: READ.description };
  expect(typedOver).toEqual(['title', 'salary']);
  expect(keeping.values).toMatchObject({
    ...either,
    title: 'Team Lead',
    salaryMax: '60k',
    salaryPeriod: 'year',
  });
  expect(replacing.values).toMatchObject({
    ...either,
    title: READ.title,
    salaryMax: '',
    salaryPeriod: 'hour',
  });
});

test("a second document clears what the first one filled, but not the recruiter's edits", () => {
  const first = planFill(BLANK_JOB, READ);
  const edited = { ...first.replacing.values, location: 'York' };
  const other = { ...READ, title: 'Chef', skills: ['Cooking'], salaryMin: null, salaryPeriod: null };
  const { typedOver, replacing } = planFill(edited, other, first.fill);
  expect(typedOver).toEqual([]);
  expect(replacing.values).toMatchObject({
    title: 'Chef',
    skills: ['Cooking'],
    salaryMin: '',
    location: 'York',
  });
});

test('a typed title that one fill agreed with is still asked about by the next', () => {
  const first = planFill({ ...BLANK_JOB, title: READ.title }, READ);
  expect(planFill(first.replacing.values, { ...READ, title: 'Chef' }, first.fill).typedOver).toEqual([
    'title',
  ]);
});

test.each([
  [{ title: ' ab ' }, 'The title needs 3–120 characters.'],
  [{ status: 'open' }, 'Add at least 1 skill to publish.'],
  [{ salaryMin: '58k', salaryMax: '52,000' }, 'The maximum must be at least 58,000.'],
  [{ salaryMin: 'lots' }, 'Enter an amount like 50,000 or 50k.'],
  [{ currency: '' }, 'Enter the currency.'],
])('the form refuses %j', (values, message) =>
  expect(jobSchema.validate({ ...BLANK_JOB, title: 'Chef', ...values })).rejects.toThrow(message),
);
