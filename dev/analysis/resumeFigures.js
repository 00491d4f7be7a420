import { existsSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { skillKey } from '../../supabase/functions/_shared/rules/skills/index.js';
import { analyseResume } from './documents.js';
import { analyseFolder, outOf } from './samples.js';

const WANTED_SHARE = 0.9;

/** The skills in a resume's truth file: a plain list, or the Reactive Resume or RenderCV source of the resume. */
function listedSkills(stem) {
  if (existsSync(`${stem}.truth.json`)) {
    const { skills, sections } = JSON.parse(readFileSync(`${stem}.truth.json`, 'utf8'));
    return (skills ?? sections?.skills?.items ?? []).flatMap((skill) =>
      skill.keywords?.length ? skill.keywords : (skill.name ?? skill),
    );
  }
  if (!existsSync(`${stem}.truth.yaml`)) return [];
  const section =
    /^( +)skills:\n((?:\1[ -].*\n?)+)/m.exec(readFileSync(`${stem}.truth.yaml`, 'utf8'))?.[2] ?? '';
  return [...section.matchAll(/details: (.+)/g)].flatMap(([, details]) => details.split(', '));
}

export async function evaluateResumes(samples) {
  const folder = join(samples, 'resumes');
  const { read, row } = await analyseFolder(folder, analyseResume);
  const listed = read.flatMap(({ file, result }) => {
    const found = new Set(result.skills.map(skillKey));
    const isFound = (skill) => found.has(skillKey(skill));
    return listedSkills(join(folder, parse(file).name)).map((skill) => ({
      label: `${file}: ${skill}`,
      isFound: isFound(skill) || skill.split('/').every(isFound),
    }));
  });
  const misses = listed.filter(({ isFound }) => !isFound).map(({ label }) => label);
  const questionSets = new Set(read.map(({ result }) => result.questions.toSorted().join())).size;
  return [
    row,
    {
      name: 'Listed skills found',
      figure: outOf(listed.length - misses.length, listed.length),
      target: `${WANTED_SHARE * 100}%`,
      met: listed.length - misses.length >= listed.length * WANTED_SHARE,
      misses,
    },
    {
      name: 'Resumes with 8 questions of their own',
      figure: outOf(questionSets, read.length),
      target: 'all',
      met: questionSets === read.length,
    },
  ];
}
