import { withoutBullet } from '../utils/bullets';
import { JOB_LIMITS } from './jobLimits';
import { skillField, uniqueSkills } from './skills';

const SEPARATOR = /[,;|\n\r\t•·，、]/;

export const endsASkill = (text) => SEPARATOR.test(text);

/** Splits "HTML/CSS" into its known skills, but not a single skill such as "CI/CD". */
function splitSlashedSkills(text) {
  const parts = text.split('/');
  return !skillField(text) && parts.every(skillField) ? parts : [text];
}

/** Adds a typed or pasted list to `skills`. What does not fit comes back as `rest`, with the `problem`. */
export function addSkills(skills, text, max) {
  const typed = text.split(SEPARATOR).flatMap((part) => splitSlashedSkills(withoutBullet(part)));
  const all = uniqueSkills([...skills, ...typed]);
  const kept = all.filter((name) => name.length <= JOB_LIMITS.maxSkillChars).slice(0, max);
  const rest = all.filter((name) => !kept.includes(name)).join(', ');
  const problem =
    kept.length === max
      ? `You can list at most ${max} skills.`
      : `A skill can have at most ${JOB_LIMITS.maxSkillChars} characters. Put commas between skills.`;
  return { skills: kept, rest, problem: rest ? problem : null };
}
