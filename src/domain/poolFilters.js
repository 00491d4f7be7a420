import { STAGES } from './stages';

export const MAX_SEARCH_CHARS = 120;

// A skill can hold a comma, but never a line break.
const SKILL_SEPARATOR = '\n';

/** The pool's filters from its route's params. What makes no sense in a typed address is left out. */
export const filtersFromParams = ({ search, skills, minYears, jobId, stage }) => ({
  search: search?.trim().slice(0, MAX_SEARCH_CHARS) || undefined,
  skills: skills ? skills.split(SKILL_SEPARATOR) : undefined,
  minYears: Number(minYears) > 0 ? Number(minYears) : undefined,
  jobId: jobId || undefined,
  stage: STAGES.find((name) => name.toLowerCase() === stage?.toLowerCase()),
});

export const paramsFromFilters = ({ search, skills, minYears, jobId, stage }) => ({
  search: search || undefined,
  skills: skills?.join(SKILL_SEPARATOR) || undefined,
  minYears: minYears ? String(minYears) : undefined,
  jobId,
  stage,
});
