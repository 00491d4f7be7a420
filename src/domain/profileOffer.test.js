import { profileChanges } from './profileOffer';

const profile = {
  headline: 'Nurse',
  skills: ['triage'],
  experience_years: 0,
  education_level: 'none',
  location: 'York',
};
const found = {
  headline: 'Charge Nurse',
  skills: ['Triage', 'CPR'],
  experienceYears: 5.8,
  educationLevel: null,
  location: '',
};

test('offers only what is new, says what it would replace, and keeps existing skills', () => {
  expect(profileChanges(profile, found)).toMatchObject([
    { column: 'headline', value: 'Charge Nurse', replaces: 'Nurse' },
    { column: 'skills', value: ['triage', 'CPR'], replaces: '' },
    { column: 'experience_years', value: 6, replaces: '' },
  ]);
});

test('adds no skill past the limit of a profile', () => {
  const full = { ...profile, skills: Array.from({ length: 30 }, (_, place) => `Skill ${place}`) };
  expect(profileChanges(full, found).map(({ column }) => column)).not.toContain('skills');
});
