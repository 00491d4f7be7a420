export { JOB_LIMITS, TITLE_LENGTH_MESSAGE } from '../../supabase/functions/_shared/rules/jobLimits';
