export { FORWARD_STAGES, STAGES } from '../../supabase/functions/_shared/rules/stages';
