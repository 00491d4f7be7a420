export { splitAtFillers } from '../../supabase/functions/_shared/rules/speech';
