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
