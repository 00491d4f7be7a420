import { fold } from '../../supabase/functions/_shared/rules/fold.js';
import { uniqueSkills } from '../../supabase/functions/_shared/rules/skills/index.js';
import { logins } from '../logins.js';
import { ensureAccount } from '../testing/accounts.js';
import { must } from '../testing/calls.js';
import { fillProfile, giveIntro, giveResume } from '../testing/candidates.js';
import { pdfOf } from '../testing/documents.js';
import { people } from './people.js';

const slugOf = (name) => fold(name).replace(' ', '-');

function resumeOf({ name, profile, degree, roles }) {
  const thisYear = new Date().getFullYear();
  const began = thisYear - profile.experience_years;
  const moved = Math.floor((began + thisYear) / 2);
  const spans = [`Jan ${moved} - Present`, `Jan ${began} - Dec ${moved - 1}`];
  return pdfOf([
    name,
    profile.headline,
    `${profile.location} | ${slugOf(name)}@example.test`,
    'EXPERIENCE',
    ...roles.flatMap(([heading, ...lines], place) => [
      `${heading}, ${spans[place]}`,
      ...lines.map((line) => `• ${line}`),
    ]),
    'EDUCATION',
    `${degree}, ${began - 1}`,
    'SKILLS',
    profile.skills.join(', '),
  ]);
}

const accountOf = ({ name }) =>
  ensureAccount({ ...logins.candidate, name, email: `${slugOf(name)}@example.test` });

/** The sample candidates, signed in, with the `candidate` login first. */
export const seededCandidates = ({ candidate }) =>
  Promise.all(
    people.map(async (person, place) => ({ ...person, ...(place ? await accountOf(person) : candidate) })),
  );

async function furnish(person) {
  const saved = await must(person.client.from('candidate_profiles').select().single());
  if (!saved.headline)
    await fillProfile(person, { ...person.profile, skills: uniqueSkills(person.profile.skills) });
  if (!saved.resume_key)
    await giveResume(person, { bytes: await resumeOf(person), name: `${slugOf(person.name)}.pdf` });
  if (!saved.intro_video_key) await giveIntro(person);
}

export async function seed(accounts) {
  await Promise.all((await seededCandidates(accounts)).map(furnish));
}
