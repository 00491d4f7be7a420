import { callers } from './callers.js';
import { readCall } from './requestBody.js';
import { AppError, serverFault } from './rules/appError.js';
import { INPUT_HEADER } from './rules/transport.js';

const DEFAULT_MAX_BYTES = 2 ** 20;
const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'POST',
  'access-control-allow-headers': `authorization, apikey, content-type, x-client-info, ${INPUT_HEADER}`,
  'access-control-max-age': '86400',
};

function checked(schema, input) {
  try {
    return schema.validateSync(input, { strict: true });
  } catch (error) {
    throw new AppError(
      'bad_input',
      error.type === 'typeError' ? `${error.path} has the wrong type.` : error.message,
    );
  }
}

async function runAction(request, actions, maxBytes) {
  if (request.method !== 'POST') throw new AppError('bad_method', 'Use POST.', 405);
  const { input, file } = await readCall(request, maxBytes);
  if (!Object.hasOwn(actions, input.action)) {
    throw new AppError('unknown_action', `The action must be one of: ${Object.keys(actions).join(', ')}`);
  }
  const action = actions[input.action];
  const user = await callers[action.caller](request);
  if (action.takesFile && !file?.length) throw new AppError('no_file', 'The file is empty.');
  return action.run({ input: checked(action.input, input), file, user });
}

/**
 * Serves a function's actions, each `{ caller, input, takesFile?, run({ input, file, user }) }`.
 * A call names one in its `action` field, and gets the result or `{ error: { code, message } }`.
 */
export function serveActions(actions, { maxBytes = DEFAULT_MAX_BYTES } = {}) {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response(null, { status: 204, headers: CORS });
    try {
      return Response.json((await runAction(request, actions, maxBytes)) ?? {}, { headers: CORS });
    } catch (error) {
      const isExpected = error instanceof AppError;
      // A database error's details can quote a row, so they stay out of the log.
      if (!isExpected) console.error(error.stack ?? `${error.code}: ${error.message}`);
      const { code, message, status } = isExpected ? error : serverFault();
      return Response.json({ error: { code, message } }, { status, headers: CORS });
    }
  });
}
