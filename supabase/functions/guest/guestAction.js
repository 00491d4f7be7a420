import { cleanText } from '../_shared/rules/cleanText.js';
import { callSql } from '../_shared/supabase.js';
import { number, object, string } from '../_shared/yup.js';

const MAX_SQL_INTEGER = 2 ** 31 - 1;

const counter = number().integer().min(1).max(MAX_SQL_INTEGER).required();

export const fields = {
  key: string()
    .matches(/^[0-9a-f]{32,128}$/i, 'key must be 32 to 128 hex digits.')
    .required(),
  writer: counter,
  revision: counter,
  questionId: string()
    .matches(/^[\w-]{1,64}$/, 'questionId is not the id of a question.')
    .required(),
  audioHash: string().matches(/^[0-9a-f]{64}$/, 'audioHash must be a SHA-256 in lower-case hex.'),
  durationSec: number().min(0).max(MAX_SQL_INTEGER).nullable(),
};

/** An action for a link's holder. `run` also gets `sql`, which adds their token and key to a call. */
export const guestAction = ({ input: shape, run, ...options }) => ({
  ...options,
  caller: 'guest',
  input: object({ token: string().max(128).required(), ...shape }),
  run: ({ input, file }) =>
    run({
      input,
      file,
      sql: (name, args) =>
        callSql(name, { p_token: cleanText(input.token), p_key: shape?.key && input.key, ...args }),
    }),
});
