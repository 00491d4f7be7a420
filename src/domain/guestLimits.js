export { cleanText } from '../../supabase/functions/_shared/rules/cleanText';
export * from '../../supabase/functions/_shared/rules/guestLimits';
