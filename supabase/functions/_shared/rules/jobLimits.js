/** The database holds jobs to the same limits. */
export const JOB_LIMITS = {
  minTitleChars: 3,
  maxTitleChars: 120,
  maxDescriptionChars: 20_000,
  maxLocationChars: 120,
  maxSkills: 30,
  maxSkillChars: 60,
  maxSalary: 1e10,
};

export const TITLE_LENGTH_MESSAGE = `The title needs ${JOB_LIMITS.minTitleChars}–${JOB_LIMITS.maxTitleChars} characters.`;
