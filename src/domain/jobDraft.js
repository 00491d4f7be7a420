import { object, string } from 'yup';
import { jobDraftRules } from '../../supabase/functions/_shared/rules/jobDraft';

export const jobDraftSchema = jobDraftRules({ object, string });
