import { addressProblem } from '../../supabase/functions/_shared/rules/addresses';

const missing = (name) => `${name} is not set.`;
const urlProblem = (name, value) => (value ? addressProblem(name, value) : missing(name));

function keyProblem(name, key) {
  if (!key) return missing(name);
  return key.startsWith('sb_secret_')
    ? `${name} is a secret key. Use the publishable key, and replace the secret one.`
    : null;
}

/** One sentence for each setting that stops the app from starting. */
export const settingsProblems = ({ supabaseUrl, supabaseKey, webOrigin }) =>
  [
    urlProblem('EXPO_PUBLIC_SUPABASE_URL', supabaseUrl),
    keyProblem('EXPO_PUBLIC_SUPABASE_KEY', supabaseKey),
    urlProblem('EXPO_PUBLIC_WEB_ORIGIN', webOrigin),
  ].filter(Boolean);
