const WEIGHTS = { skills: 60, years: 18, education: 8, topics: 10, mentionedSkills: 4 };
const YEARS_WHEN_NONE_ASKED = 5;
// Years and degrees in another line of work count this much; with all of the job's skills they count in full.
const UNRELATED_SHARE = 0.4;
const LOSS_PER_EDUCATION_LEVEL = 0.4;
// Even a close resume shares only a part of a posting's words, and a copy of the posting should earn no more.
const TOPIC_SHARE_FOR_FULL_MARKS = 0.35;

const shareOf = (count, wanted) => (wanted > 0 ? Math.min(1, count / wanted) : null);

/** From 0 to 100. A part that the job does not ask for is left out, so that it neither earns nor costs. */
export function fitScore(needs, found) {
  const skills = shareOf(found.matched.length, needs.required.length);
  const relevance = UNRELATED_SHARE + (1 - UNRELATED_SHARE) * (skills ?? 1);
  const education = Math.max(0, 1 - found.levelsShort * LOSS_PER_EDUCATION_LEVEL);
  const parts = Object.entries({
    skills,
    years: relevance * (shareOf(found.years, needs.years ?? YEARS_WHEN_NONE_ASKED) ?? 1),
    education: needs.educationLevel === 'none' ? null : relevance * education,
    topics: shareOf(found.topicCount, needs.topics.length * TOPIC_SHARE_FOR_FULL_MARKS),
    mentionedSkills: shareOf(found.extra.length, needs.mentioned.length),
  }).filter(([, share]) => share !== null);
  const earned = parts.reduce((sum, [name, share]) => sum + WEIGHTS[name] * share, 0);
  const possible = parts.reduce((sum, [name]) => sum + WEIGHTS[name], 0);
  return Math.round((100 * earned) / possible);
}
