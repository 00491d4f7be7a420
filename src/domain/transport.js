export { invokeOptions } from '../../supabase/functions/_shared/rules/transport';
