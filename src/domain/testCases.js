export { formatArguments } from '../../supabase/functions/_shared/rules/functionName';
