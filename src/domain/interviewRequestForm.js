import { array, object, string } from 'yup';
import { interviewRequestRules } from '../../supabase/functions/_shared/rules/stages';

export { defaultDueDate, INTERVIEW_REQUEST } from '../../supabase/functions/_shared/rules/stages';

export const interviewRequestSchema = interviewRequestRules({ array, object, string });
