import { readdirSync } from 'node:fs';

export const FUNCTION_SECRETS_FILE = 'supabase/functions/.env';

export const functionNames = () => readdirSync('supabase/functions').filter((name) => /^[a-z-]+$/.test(name));
