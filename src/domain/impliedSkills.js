export { keysShowing } from '../../supabase/functions/_shared/rules/impliedSkills';
