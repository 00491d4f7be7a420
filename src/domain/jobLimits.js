export { JOB_LIMITS } from '../../supabase/functions/_shared/rules/jobLimits';
