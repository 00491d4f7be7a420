export * from '../../supabase/functions/_shared/rules/skills';
